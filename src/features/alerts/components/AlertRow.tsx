import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {getDevicesQuery} from '../../../services/devices';
import {ListGroupItem} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {formatClockTime, formatDay} from '../../../shared/format/time';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {createStylesHook} from '../../../shared/theme/theme';
import {
  findOtherDeviceName,
  getAlertPresentation,
  openAlert,
  SEVERITY_TONES,
} from '../alertPresentation';
import type {InboxEntry} from '../inboxEntries';

export function AlertRow({entry, nowMs}: {entry: InboxEntry; nowMs: number}): ReactElement {
  const {alert, isFirstOfDay, isLastOfDay} = entry;
  const styles = useStyles();
  const session = useSession();
  const deviceName = useStore(getDevicesQuery(session), () => findOtherDeviceName(session, alert));
  const open = useAsyncAction(() => openAlert(session, alert));
  const {label, icon} = getAlertPresentation(session, alert);
  const subtitle = [`${label} · ${formatClockTime(alert.at)}`].concat(
    deviceName ? `On ${deviceName}` : [],
  );
  return (
    <View style={isLastOfDay && styles.lastOfDay}>
      {isFirstOfDay && (
        <View style={styles.dayLabel}>
          <SectionLabel>{formatDay(alert.at, nowMs)}</SectionLabel>
        </View>
      )}
      <ListGroupItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          title={alert.title}
          subtitle={subtitle}
          icon={icon}
          tone={SEVERITY_TONES[alert.severity]}
          isMuted={alert.read}
          aria-label={[alert.title, ...subtitle].concat(alert.read ? [] : 'Unread').join(', ')}
          trailing={alert.read ? undefined : <View style={styles.unreadDot} />}
          onPress={open.run}
        />
      </ListGroupItem>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  dayLabel: {marginBottom: SPACING.md},
  lastOfDay: {paddingBottom: SPACING.md},
  unreadDot: {
    width: 10,
    height: 10,
    margin: 7,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tones.primary.color,
  },
}));
