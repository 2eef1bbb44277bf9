import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useCallback, useEffect, type ReactElement, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {runDetached} from '../../../services/log';
import {Screen} from '../../../shared/components/Screen';
import {Skeleton} from '../../../shared/components/Skeleton';
import {StateView} from '../../../shared/components/StateView';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useIsScreenActive} from '../../../shared/hooks/useIsScreenActive';
import {useServices} from '../../../shared/hooks/useRuntime';
import {getVault} from '../vault';
import {AUTHENTICATION_FAILURES} from '../wording';
import {UnreadableVault} from './UnreadableVault';

interface VaultGateProps {
  /** The title bar and the header of the screen that replaces the children while locked. */
  title?: string;
  header?: ReactNode;
  children: (accounts: AuthAccount[]) => ReactElement;
}

function ScreenLockGuide({onReturn}: {onReturn: () => void}): ReactElement {
  const {secureStore} = useServices();
  const openSettings = useAsyncAction(async () => {
    await secureStore.openScreenLockSettings();
    onReturn();
  });
  return (
    <StateView
      icon="cellphone-lock"
      tone="warning"
      title="Set a screen lock first"
      message="It keeps your codes safe. In your phone’s settings, look for “Screen lock” or “Passcode”."
      action={{label: 'Open settings', onPress: openSettings.run}}
    />
  );
}

/** Renders its children only while the vault is unlocked, and prompts when the screen appears. */
export function VaultGate({title, header, children}: VaultGateProps): ReactElement {
  const vault = getVault(useServices());
  const state = useStore(vault);
  const shouldPrompt = useIsScreenActive() && state.status === 'locked' && state.failure === null;
  // The vault's state shows every failure of `unlock`.
  const unlockVault = useCallback(
    () => runDetached('vault_unlock_failed', vault.unlock()),
    [vault],
  );

  useEffect(() => {
    if (shouldPrompt) {
      unlockVault();
    }
  }, [shouldPrompt, unlockVault]);

  if (state.status === 'unlocked') {
    return children(state.accounts);
  }
  const isLoading = shouldPrompt || state.status === 'unlocking';
  return (
    <Screen title={title}>
      {header}
      {isLoading && <Skeleton />}
      {!isLoading && state.status === 'locked' && (
        <StateView
          icon="lock-outline"
          title="Your codes are locked"
          message={AUTHENTICATION_FAILURES[state.failure ?? 'cancelled']}
          action={{label: 'Unlock', icon: 'fingerprint', onPress: unlockVault}}
        />
      )}
      {state.status === 'no_screen_lock' && <ScreenLockGuide onReturn={unlockVault} />}
      {state.status === 'unreadable' && <UnreadableVault onRetry={unlockVault} />}
    </Screen>
  );
}
