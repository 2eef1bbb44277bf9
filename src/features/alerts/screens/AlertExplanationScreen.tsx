import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {formatClockTime, formatDay} from '../../../shared/format/time';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {findOtherDeviceName, getAlertPresentation, SEVERITY_TONES} from '../alertPresentation';

/** Opens in place of an alert's item that is on another phone, or gone. */
export function AlertExplanationScreen({
  navigation,
  route,
}: ScreenProps<'AlertExplanation'>): ReactElement {
  const {alert} = route.params;
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const {label, icon} = getAlertPresentation(session, alert);
  const deviceName = findOtherDeviceName(session, alert);
  return (
    <Screen title="Alert">
      <StateView
        icon={icon}
        tone={SEVERITY_TONES[alert.severity]}
        title={alert.title}
        message={
          deviceName
            ? `This happened on ${deviceName}. Open Porchlight there to see more.`
            : 'The details were removed, or are over 30 days old.'
        }
        action={{label: 'OK', onPress: () => navigation.goBack()}}>
        <Text variant="secondary" isCentered>
          {`${label} · ${formatDay(alert.at, nowMs)}, ${formatClockTime(alert.at)}`}
        </Text>
      </StateView>
    </Screen>
  );
}
