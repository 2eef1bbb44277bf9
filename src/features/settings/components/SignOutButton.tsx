import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {describeError} from '../../../shared/format/errors';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';

interface SignOutButtonProps {
  label: string;
  question: string;
  consequence: string;
  onConfirm: () => Promise<unknown>;
}

/** Asks before it signs out, and keeps a failure in the dialog so that it can be retried. */
export function SignOutButton({
  label,
  question,
  consequence,
  onConfirm,
}: SignOutButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function dismissDialog(): void {
    setIsConfirming(false);
    setErrorMessage(null);
  }

  const signOut = useAsyncAction(
    () => onConfirm().then(dismissDialog),
    error => setErrorMessage(describeError(error)),
  );

  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="logout"
        tone="warning"
        title={question}
        message={consequence}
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
