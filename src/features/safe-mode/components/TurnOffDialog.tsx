import type {ReactElement} from 'react';
import {getTunnelManager} from '../../../services/tunnel/tunnelManager';
import {Dialog} from '../../../shared/components/Dialog';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {openRoute} from '../../../shared/navigation/openRoute';

interface TurnOffDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function TurnOffDialog({isVisible, onDismiss}: TurnOffDialogProps): ReactElement {
  const manager = getTunnelManager(useSession());
  const turnOff = useAsyncAction(() => {
    onDismiss();
    return manager.disableSafeMode();
  });

  function warnAboutCaller(): void {
    onDismiss();
    openRoute({name: 'RequestAdvice', params: {sign: 'protection_off'}});
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon="phone-alert"
      tone="warning"
      title="Is someone telling you to turn this off?"
      message="No real bank, company or government office will ever ask you to."
      actions={[
        {label: 'Yes, someone is', onPress: warnAboutCaller},
        {label: 'No, turn it off', variant: 'outlined', tone: 'danger', onPress: turnOff.run},
      ]}
      dismissLabel="Keep it on"
      onDismiss={onDismiss}
    />
  );
}
