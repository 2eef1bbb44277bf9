import {MINUTE_MS} from '@porchlight/core/time';
import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {isSwitchedOn} from '../../../services/tunnel/tunnelView';
import {Card} from '../../../shared/components/Card';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {formatCount} from '../../../shared/format/count';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {LinkCheckCard} from '../../scam-check/components/LinkCheckCard';
import {getBlockEvents} from '../blockEvents';
import {countBlocksByDay} from '../blockHistory';
import {BlockRow} from '../components/BlockRow';
import {ListStatusRow} from '../components/ListStatusRow';
import {SafeModeSwitches} from '../components/SafeModeSwitches';
import {WeekCard} from '../components/WeekCard';
import {listActiveOverrides} from '../overrides';
import {synchronizeTunnel} from '../tunnelReports';

const RECENT_EVENT_COUNT = 5;

export function SafeModeScreen({navigation, route}: ScreenProps<'SafeMode'>): ReactElement {
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const {safeMode, intent, status} = useStore(getTunnelManager(session));
  const events = useStore(getBlockEvents(session));
  const days = useMemo(() => countBlocksByDay(events, nowMs), [events, nowMs]);
  const allowedCount = listActiveOverrides(intent.overrides, nowMs).length;
  const uncheckedCount = status?.unchecked_count ?? 0;
  const turnOnAction = {
    label: 'Turn it on',
    onPress: () => navigation.setParams({shouldTurnOn: true}),
  };

  return (
    <Screen title="Safe Mode" onRefresh={() => synchronizeTunnel(session)}>
      <SafeModeSwitches
        shouldTurnOn={route.params?.shouldTurnOn}
        onTurnOnRequested={() => navigation.setParams({shouldTurnOn: false})}
      />
      <WeekCard days={days} />
      <LinkCheckCard isAdultFilterOn={intent.adult_filter_on} />

      <SectionLabel>Recent blocks</SectionLabel>
      {events.length === 0 ? (
        <Card>
          <StateView
            isCompact
            icon="shield-check-outline"
            title="Nothing blocked yet"
            message="Websites that Safe Mode stops appear here."
            action={isSwitchedOn(safeMode) ? undefined : turnOnAction}
          />
        </Card>
      ) : (
        <ListGroup>
          {events.slice(0, RECENT_EVENT_COUNT).map(event => (
            <BlockRow key={event.id} event={event} nowMs={nowMs} />
          ))}
          {events.length > RECENT_EVENT_COUNT && (
            <ListRow
              title="See the last 30 days"
              onPress={() => navigation.navigate('BlockHistory')}
            />
          )}
        </ListGroup>
      )}

      <SectionLabel>More</SectionLabel>
      <ListGroup>
        <ListStatusRow builtAt={status?.list_built_at ?? null} nowMs={nowMs} />
        <ListRow
          title="Websites you allowed"
          subtitle={allowedCount === 0 ? 'None' : formatCount(allowedCount, 'website')}
          icon="lock-open-variant"
          onPress={() => navigation.navigate('AllowedSites')}
        />
      </ListGroup>
      {uncheckedCount > 0 && (
        <Text variant="secondary">
          {`${formatCount(uncheckedCount, 'website')} opened unchecked because our online check was slow. We used only the list on this phone.`}
        </Text>
      )}
      <Text variant="secondary">
        Leave your browser’s “secure DNS” setting on automatic, or it may go around Safe Mode.
      </Text>
    </Screen>
  );
}
