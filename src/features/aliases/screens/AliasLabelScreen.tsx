import type {ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Screen} from '../../../shared/components/Screen';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {queueAliasChange} from '../actions';
import {LabelField, useLabelForm} from '../components/LabelField';

export function AliasLabelScreen({route, navigation}: ScreenProps<'AliasLabel'>): ReactElement {
  const {alias} = route.params;
  const session = useSession();
  const form = useLabelForm(alias.label);
  const save = useAsyncAction(
    form.handleSubmit(async ({label}) => {
      await queueAliasChange(session, alias, {label});
      navigation.goBack();
    }),
  );
  return (
    <Screen title="Change label">
      <LabelField form={form} onSubmit={save.run} />
      <Button label="Save" isLoading={save.isPending} onPress={save.run} />
    </Screen>
  );
}
