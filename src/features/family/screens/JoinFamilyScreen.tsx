import {zodResolver} from '@hookform/resolvers/zod';
import {acceptFamilyInvitationCallable} from '@porchlight/core/api/family';
import {invitationCodeSchema} from '@porchlight/core/family/invitationCode';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {logFailure} from '../../../services/log';
import {Button} from '../../../shared/components/Button';
import {FormField} from '../../../shared/components/FormField';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {getFamilyLinksQuery} from '../familyLinks';
import {describeFamilyError} from '../wording';

const formSchema = z.object({code: invitationCodeSchema});

/** A scanned or opened code only fills the field, so that no link can start without a tap. */
export function JoinFamilyScreen({navigation, route}: ScreenProps<'JoinFamily'>): ReactElement {
  const session = useSession();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(formSchema),
    values: {code: route.params?.code ?? ''},
  });

  async function acceptInvitation(request: {code: string}): Promise<void> {
    const {link_id: linkId} = await session.call(acceptFamilyInvitationCallable, request);
    // The listener can be slower than the reply, and a missing link reads as ended.
    await getFamilyLinksQuery(session)
      .refresh()
      .catch((error: unknown) => logFailure('family_refresh_failed', error));
    navigation.replace('FamilyLink', {linkId});
  }
  const accept = useAsyncAction(handleSubmit(acceptInvitation), error =>
    setError('code', {message: describeFamilyError(error)}),
  );

  return (
    <Screen title="Help a relative">
      <Text>
        Open Porchlight on their phone. Tap “Settings”, “Family helpers”, then “Invite a helper”.
      </Text>
      <Button
        variant="tonal"
        icon="qrcode-scan"
        label="Scan their code"
        onPress={() => navigation.navigate('ScanInvitation')}
      />
      <FormField
        control={control}
        name="code"
        label="Invitation code"
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => accept.run()}
      />
      <Button label="Ask to be their helper" onPress={accept.run} isLoading={accept.isPending} />
      <Notice message="They will see your email address, and nothing else about you." />
    </Screen>
  );
}
