import {DELETE_CONFIRMATION, deleteMyDataCallable} from '@porchlight/core/api/account';
import {MINUTE_MS} from '@porchlight/core/time';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {endRevokedSession} from '../../../services/runtime';
import {showBanner} from '../../../shared/components/Banner';
import {Dialog} from '../../../shared/components/Dialog';
import {FormField} from '../../../shared/components/FormField';
import {describeError} from '../../../shared/format/errors';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';

interface DeleteDataDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
}

/** Deletion is never queued: the user must see whether it happened. */
export function DeleteDataDialog({isVisible, onDismiss}: DeleteDataDialogProps): ReactElement {
  const session = useSession();
  const {control, handleSubmit, setError, reset} = useForm({defaultValues: {confirmation: ''}});
  const deleteData = useAsyncAction(
    handleSubmit(async ({confirmation}) => {
      if (confirmation.trim().toUpperCase() !== DELETE_CONFIRMATION) {
        setError('confirmation', {message: `Type the word ${DELETE_CONFIRMATION} to go on.`});
        return;
      }
      const request = {confirmation: DELETE_CONFIRMATION} as const;
      await session.call(deleteMyDataCallable, request, {timeoutMs: MINUTE_MS});
      endRevokedSession(session);
      showBanner({
        title: 'Your data is being deleted',
        message: 'You are signed out on every phone.',
        tone: 'success',
      });
    }),
    error => setError('confirmation', {message: describeError(error)}),
  );

  return (
    <Dialog
      isVisible={isVisible}
      icon="trash-can-outline"
      tone="danger"
      title="Delete everything?"
      message="This can’t be undone."
      actions={[
        {
          label: 'Delete for good',
          tone: 'danger',
          onPress: deleteData.run,
          isLoading: deleteData.isPending,
        },
      ]}
      dismissLabel="Keep my data"
      onDismiss={() => {
        reset();
        onDismiss();
      }}>
      <FormField
        control={control}
        name="confirmation"
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Dialog>
  );
}
