import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {shareBackup} from '../backups';
import {PasswordVisibilityButton} from '../components/PasswordVisibilityButton';
import {backupFormSchema} from '../forms';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {useVaultAction} from '../hooks/useVaultAction';

const TITLE = 'Save a backup';

export function BackupScreen({navigation}: ScreenProps<'CodesBackup'>): ReactElement {
  useScreenPrivacy();
  const runtime = useRuntime();
  const [isVisible, setIsVisible] = useState(false);
  const [isShared, setIsShared] = useState(false);
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(backupFormSchema),
    defaultValues: {password: '', confirmation: ''},
  });
  const submit = useVaultAction(
    handleSubmit(async ({password}) => {
      if ((await shareBackup(runtime, password)) === 'shared') {
        setIsShared(true);
      } else {
        showBanner({title: 'The backup was not saved', tone: 'warning'});
      }
    }),
  );

  if (isShared) {
    return (
      <Screen title={TITLE}>
        <StateView
          icon="shield-check-outline"
          tone="success"
          title="Backup made"
          message="Check that the file arrived. Save a new one after you add an account."
          action={{label: 'Done', onPress: () => navigation.popTo('Codes')}}
        />
      </Screen>
    );
  }
  const passwordProps = {
    control,
    secureTextEntry: !isVisible,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Choose where to save" onPress={submit.run} isLoading={submit.isPending} />
      }>
      <Text>
        We put your codes in a file, locked with a password. Keep a copy somewhere other than this
        phone.
      </Text>
      <FormField
        {...passwordProps}
        name="password"
        label="Backup password"
        hint="Choose four words and write them down. Nobody can reset it."
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormField
        {...passwordProps}
        name="confirmation"
        label="Type it again"
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
      <PasswordVisibilityButton isVisible={isVisible} onChange={setIsVisible} />
      <Notice tone="warning" message="Only a scammer would ask for this file or its password." />
    </Screen>
  );
}
