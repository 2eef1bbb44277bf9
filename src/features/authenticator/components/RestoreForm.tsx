import {decryptBackup, type BackupFile} from '@porchlight/core/otp/backup';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useServices} from '../../../shared/hooks/useRuntime';
import {describeVaultError} from '../wording';
import {PasswordVisibilityButton} from './PasswordVisibilityButton';

interface RestoreFormProps {
  backup: BackupFile;
  onDecrypted: (accounts: AuthAccount[]) => void;
}

export function RestoreForm({backup, onDecrypted}: RestoreFormProps): ReactElement {
  const {crypto} = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const {control, handleSubmit, setError} = useForm({defaultValues: {password: ''}});
  const submit = useAsyncAction(
    handleSubmit(async ({password}) => onDecrypted(await decryptBackup(crypto, backup, password))),
    error => setError('password', {message: describeVaultError(error)}),
  );

  return (
    <Screen
      title="Restore a backup"
      footer={<Button label="Open backup" onPress={submit.run} isLoading={submit.isPending} />}>
      <Text>Enter the password you chose for this backup.</Text>
      <FormField
        control={control}
        name="password"
        label="Backup password"
        secureTextEntry={!isVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
      <PasswordVisibilityButton isVisible={isVisible} onChange={setIsVisible} />
    </Screen>
  );
}
