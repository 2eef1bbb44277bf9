import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {getNotificationPermission} from '../../../services/notificationPermission';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {isSwitchedOn, type SafeModeView} from '../../../services/tunnel/tunnelView';
import {Dialog} from '../../../shared/components/Dialog';
import {ListGroup} from '../../../shared/components/ListGroup';
import {IconLines} from '../../../shared/components/Steps';
import {SwitchRow} from '../../../shared/components/SwitchRow';
import {runUserAction} from '../../../shared/hooks/useAsyncAction';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useSession} from '../../../shared/hooks/useSession';
import {DISCLOSURE_LINES} from '../wording';
import {SafeModeNotices} from './SafeModeNotices';
import {TurnOffDialog} from './TurnOffDialog';

const SWITCH_APPEARANCES = {
  unknown: {title: 'Safe Mode', subtitle: 'Checking', icon: 'shield-sync', tone: 'neutral'},
  off: {
    title: 'Safe Mode is off',
    subtitle: 'Scam websites can still open',
    icon: 'shield-off',
    tone: 'warning',
  },
  starting: {
    title: 'Turning on',
    subtitle: 'This takes a moment',
    icon: 'shield-sync',
    tone: 'primary',
  },
  filtering: {
    title: 'Safe Mode is on',
    subtitle: 'Blocks scam websites in every app',
    icon: 'shield-check',
    tone: 'success',
  },
  bypassed: {
    title: 'Safe Mode is not working',
    subtitle: 'Scam websites can still open',
    icon: 'shield-alert',
    tone: 'warning',
  },
} as const satisfies Record<SafeModeView['state'], object>;

interface SafeModeSwitchesProps {
  shouldTurnOn?: boolean;
  onTurnOnRequested: () => void;
}

export function SafeModeSwitches({
  shouldTurnOn,
  onTurnOnRequested,
}: SafeModeSwitchesProps): ReactElement {
  const session = useSession();
  const manager = getTunnelManager(session);
  const {safeMode, intent} = useStore(manager);
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);

  async function turnOn(): Promise<void> {
    await manager.enableSafeMode();
    const permission = await session.services.notifications.getPermission();
    if (isSwitchedOn(manager.getState().safeMode) && permission === 'requestable') {
      await getNotificationPermission(session).request();
    }
  }

  const disclosure = useDisclosure({
    name: 'safe_mode',
    action: turnOn,
    shouldRequest: shouldTurnOn,
    onRequested: onTurnOnRequested,
  });

  const adultState = isSwitchedOn(safeMode) ? 'Blocked' : 'Blocked while Safe Mode is on';
  return (
    <>
      <ListGroup>
        <SwitchRow
          {...SWITCH_APPEARANCES[safeMode.state]}
          label="Safe Mode"
          isOn={isSwitchedOn(safeMode)}
          onChange={isOn => (isOn ? disclosure.request() : setIsConfirmingOff(true))}
        />
        <SwitchRow
          title="Adult & illegal content"
          subtitle={intent.adult_filter_on ? adultState : 'Not blocked'}
          icon="eye-off"
          tone={intent.adult_filter_on ? 'success' : 'neutral'}
          isOn={intent.adult_filter_on}
          onChange={isOn =>
            runUserAction(() => manager.dispatch({type: 'adult_filter_changed', isOn}))
          }
        />
      </ListGroup>
      <SafeModeNotices onRetry={disclosure.request} />
      <Dialog
        isVisible={disclosure.isVisible}
        icon="shield-check"
        tone="success"
        title="Your phone will ask for permission"
        actions={[{label: 'Continue', onPress: disclosure.accept}]}
        dismissLabel="Not now"
        onDismiss={disclosure.dismiss}>
        <IconLines lines={DISCLOSURE_LINES} />
      </Dialog>
      <TurnOffDialog isVisible={isConfirmingOff} onDismiss={() => setIsConfirmingOff(false)} />
    </>
  );
}
