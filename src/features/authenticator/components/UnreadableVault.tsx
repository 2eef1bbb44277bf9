import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {StateView} from '../../../shared/components/StateView';
import {useServices} from '../../../shared/hooks/useRuntime';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {useVaultAction} from '../hooks/useVaultAction';
import {getVault} from '../vault';

export function UnreadableVault({onRetry}: {onRetry: () => void}): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const startNewList = useVaultAction(async (shouldRestore: boolean) => {
    setIsConfirming(false);
    await getVault(services).archiveUnreadable();
    if (shouldRestore) {
      navigation.navigate('CodesImport');
    }
  });

  return (
    <StateView
      icon="lock-alert-outline"
      tone="warning"
      title="Your codes can’t be opened"
      message="Your screen lock was turned off, or the list is damaged. We haven’t deleted anything."
      action={{label: 'Try again', onPress: onRetry}}>
      <Button variant="text" label="Restore or start again" onPress={() => setIsConfirming(true)} />
      <Dialog
        isVisible={isConfirming}
        icon="backup-restore"
        title="Start a new list?"
        message="We keep the old list, so you can try it again later. No backup? Each website can help you set up a new code."
        actions={[
          {label: 'Restore a backup', onPress: () => startNewList.run(true)},
          {label: 'Start an empty list', variant: 'tonal', onPress: () => startNewList.run(false)},
        ]}
        onDismiss={() => setIsConfirming(false)}
      />
    </StateView>
  );
}
