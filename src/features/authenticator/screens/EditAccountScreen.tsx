import {zodResolver} from '@hookform/resolvers/zod';
import {getNameKey} from '@porchlight/core/otp/accountName';
import type {AccountName, AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useState, type ReactElement} from 'react';
import {FormProvider, useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useStore} from 'zustand';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useServices} from '../../../shared/hooks/useRuntime';
import {useAppNavigation, type ScreenProps} from '../../../shared/navigation/routes';
import {deleteAccount, renameAccount} from '../accountChanges';
import {DiscardGuard} from '../components/DiscardGuard';
import {NameFields} from '../components/NameFields';
import {VaultGate} from '../components/VaultGate';
import {nameFormSchema} from '../forms';
import {useScreenPrivacy} from '../hooks/useScreenPrivacy';
import {useVaultAction} from '../hooks/useVaultAction';
import {getVault} from '../vault';
import {formatAccountName, getAccountTitle} from '../wording';

const TITLE = 'Edit account';

interface EditFormProps {
  form: UseFormReturn<AccountName>;
  account: AuthAccount;
  otherAccounts: AuthAccount[];
}

function EditForm({form, account, otherAccounts}: EditFormProps): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const typedName = nameFormSchema.safeParse(useWatch({control: form.control})).data;
  const typedNameKey = typedName && getNameKey(typedName);

  const save = useVaultAction(
    form.handleSubmit(async name => {
      await renameAccount(services, account.id, name);
      showBanner({title: 'Name saved', tone: 'success'});
      navigation.popTo('CodesManage');
    }),
  );
  const remove = useVaultAction(async () => {
    setIsConfirming(false);
    await deleteAccount(services, account.id);
    showBanner({title: `${getAccountTitle(account)} deleted`, tone: 'success'});
    navigation.popTo(otherAccounts.length > 0 ? 'CodesManage' : 'Codes');
  });

  return (
    <Screen title={TITLE}>
      <Text>A new name doesn’t change the codes.</Text>
      <FormProvider {...form}>
        <NameFields onSubmit={save.run} />
      </FormProvider>
      {otherAccounts.some(other => getNameKey(other) === typedNameKey) && (
        <Notice tone="warning" message="Another account has this same name." />
      )}
      <Button label="Save name" onPress={save.run} isLoading={save.isPending} />
      <Button
        variant="outlined"
        tone="danger"
        icon="trash-can-outline"
        label="Delete this code"
        onPress={() => setIsConfirming(true)}
        isLoading={remove.isPending}
      />
      <Dialog
        isVisible={isConfirming}
        icon="trash-can-outline"
        tone="danger"
        title="Delete this code?"
        actions={[{label: 'Delete', tone: 'danger', onPress: remove.run}]}
        dismissLabel="Keep it"
        onDismiss={() => setIsConfirming(false)}>
        <Text variant="strong">{formatAccountName(account)}</Text>
        <Text>You could be locked out. First turn off two-step verification on that website.</Text>
      </Dialog>
    </Screen>
  );
}

/** The form's state is outside `VaultGate`, so that a typed name survives a relock. */
export function EditAccountScreen({route}: ScreenProps<'CodesEdit'>): ReactElement {
  useScreenPrivacy();
  const account = useStore(getVault(useServices()), state =>
    state.status === 'unlocked'
      ? state.accounts.find(({id}) => id === route.params.accountId)
      : undefined,
  );
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    values: account && {issuer: account.issuer, account: account.account},
    resetOptions: {keepDirtyValues: true},
  });
  return (
    <>
      <VaultGate title={TITLE}>
        {accounts =>
          account ? (
            <EditForm
              form={form}
              account={account}
              otherAccounts={accounts.filter(other => other !== account)}
            />
          ) : (
            <Screen title={TITLE}>
              <Text>This code was deleted.</Text>
            </Screen>
          )
        }
      </VaultGate>
      <DiscardGuard hasInput={form.formState.isDirty} />
    </>
  );
}
