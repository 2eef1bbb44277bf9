import type {AliasType} from '@porchlight/core/schemas/alias';
import {useState, type ReactElement} from 'react';
import {getErrorDetails} from '../../../services/backendErrors';
import {Button} from '../../../shared/components/Button';
import {Notice} from '../../../shared/components/Notice';
import {RadioGroup, type RadioOption} from '../../../shared/components/RadioGroup';
import {Screen} from '../../../shared/components/Screen';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {createAndOpenAlias} from '../actions';
import {LabelField, useLabelForm} from '../components/LabelField';
import {describeAliasError, TYPE_WORDING} from '../wording';

const TYPE_OPTIONS: RadioOption<AliasType>[] = [
  {
    value: 'email',
    icon: TYPE_WORDING.email.icon,
    title: 'Email address',
    subtitle: 'Mail goes to your inbox',
  },
  {
    value: 'phone',
    icon: TYPE_WORDING.phone.icon,
    title: 'Phone number',
    subtitle: 'Texts go to your phone',
  },
];

function CreationFailure({type, error}: {type: AliasType; error: unknown}): ReactElement {
  const {limitTitle, limitMessage} = TYPE_WORDING[type];
  return getErrorDetails(error)?.reason === 'alias_limit' ? (
    <Notice tone="danger" title={limitTitle} message={limitMessage} />
  ) : (
    <Notice
      tone="danger"
      title="We couldn’t create the alias"
      message={describeAliasError(error)}
    />
  );
}

export function NewAliasScreen({route, navigation}: ScreenProps<'NewAlias'>): ReactElement {
  const session = useSession();
  const [type, setType] = useState(route.params.type);
  const [requestId] = useState(() => session.services.crypto.randomUUID());
  const [error, setError] = useState<unknown>(null);
  const form = useLabelForm(null);

  const create = useAsyncAction(
    form.handleSubmit(async ({label}) => {
      setError(null);
      const request = {alias_id: `${type}-${requestId}`, type, label};
      try {
        await createAndOpenAlias(session, navigation, request);
      } catch (failure) {
        if (getErrorDetails(failure)?.reason !== 'forwarding_number_required') {
          throw failure;
        }
        navigation.navigate('ForwardingNumber', {pendingAlias: request});
      }
    }),
    setError,
  );

  function selectType(value: AliasType): void {
    setType(value);
    setError(null);
  }

  return (
    <Screen title="New alias">
      <RadioGroup label="Kind of alias" options={TYPE_OPTIONS} value={type} onChange={selectType} />
      <LabelField form={form} onSubmit={create.run} />
      {error === null ? (
        <Notice message={TYPE_WORDING[type].refusalWarning} />
      ) : (
        <CreationFailure type={type} error={error} />
      )}
      <Button label="Create alias" isLoading={create.isPending} onPress={create.run} />
    </Screen>
  );
}
