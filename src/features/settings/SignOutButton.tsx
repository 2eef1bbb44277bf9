import {useState, type ReactElement} from 'react';
import {signOutDevice} from '../../services/runtime';
import {Button} from '../../shared/components/Button';
import {Dialog} from '../../shared/components/Dialog';
import {Notice} from '../../shared/components/Notice';
import {describeError} from '../../shared/format/errors';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useSession} from '../../shared/hooks/useSession';

export function SignOutButton(): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signOut = useAsyncAction(
    () => signOutDevice(session),
    error => setErrorMessage(describeError(error)),
  );

  function dismissDialog(): void {
    setIsConfirming(false);
    setErrorMessage(null);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="logout"
        tone="warning"
        title="Sign out of this phone?"
        message="Porchlight will stop protecting this phone until you sign in again."
        actions={[
          {
            label: 'Yes, sign out',
            tone: 'danger',
            onPress: signOut.run,
            isLoading: signOut.isPending,
          },
        ]}
        dismissLabel="Stay signed in"
        onDismiss={dismissDialog}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
      </Dialog>
    </>
  );
}
