import {useEffect, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {Screen} from '../../../shared/components/Screen';
import {Skeleton} from '../../../shared/components/Skeleton';
import {StateView} from '../../../shared/components/StateView';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {WifiReport} from '../components/WifiReport';
import {getNetworkMonitor} from '../networkMonitor';

const STATES_WITHOUT_WIFI = {
  cellular: {
    icon: 'signal',
    tone: 'success',
    title: 'You are on mobile data',
    message: 'We’ll check the next Wi-Fi you join.',
  },
  other: {
    icon: 'ethernet',
    tone: 'primary',
    title: 'You are not on Wi-Fi',
    message: 'We can’t check a cable or Bluetooth connection.',
  },
  none: {
    icon: 'wifi-off',
    tone: 'neutral',
    title: 'You are offline',
    message: 'We’ll check the next Wi-Fi you join.',
  },
  failed: {
    icon: 'wifi-alert',
    tone: 'warning',
    title: 'We couldn’t check this network',
    message: 'Your phone did not tell us about its connection.',
  },
} as const;

export function NetworkSecurityScreen(): ReactElement {
  const monitor = getNetworkMonitor(useSession());
  const state = useStore(monitor.state);
  const {run, isPending} = useAsyncAction(monitor.checkNetwork);
  useEffect(() => runDetached('network_check_failed', monitor.checkNetwork()), [monitor]);

  return (
    <Screen title="Network Security" onRefresh={monitor.checkNetwork}>
      {state.type === 'loading' && <Skeleton rowCount={4} />}
      {state.type === 'wifi' && (
        <WifiReport check={state.check} locationAccess={state.locationAccess} />
      )}
      {state.type !== 'loading' && state.type !== 'wifi' && (
        <StateView
          {...STATES_WITHOUT_WIFI[state.type]}
          action={{
            label: state.type === 'failed' ? 'Retry' : 'Check again',
            isLoading: isPending,
            onPress: run,
          }}
        />
      )}
    </Screen>
  );
}
