import {createFamilyInvitationCallable} from '@porchlight/core/api/family';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {CallerWarning} from '../components/CallerWarning';
import {InvitationCard, type Invitation} from '../components/InvitationCard';
import {SharingRules} from '../components/SharingRules';
import {isHelperRequest, useFamilyLinks} from '../familyLinks';
import {describeFamilyError} from '../wording';

const TITLE = 'Invite a helper';

export function InviteHelperScreen({navigation}: ScreenProps<'InviteHelper'>): ReactElement {
  const session = useSession();
  const isFocused = useIsFocused();
  const requestIds = useFamilyLinks()
    .filter(isHelperRequest)
    .map(({id}) => id);
  const [earlierRequestIds] = useState(requestIds);
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const create = useAsyncAction(
    async () => {
      setErrorMessage(null);
      const requestedAtMs = session.services.getNowMs();
      const {code} = await session.call(createFamilyInvitationCallable, {});
      setInvitation({code, requestedAtMs});
    },
    error => setErrorMessage(describeFamilyError(error)),
  );

  const newRequestId = requestIds.find(id => !earlierRequestIds.includes(id));
  useEffect(() => {
    if (newRequestId && isFocused) {
      navigation.replace('FamilyLink', {linkId: newRequestId});
    }
  }, [isFocused, navigation, newRequestId]);

  const createButton = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={invitation ? 'tonal' : 'filled'}
        label={invitation ? 'Make a new code' : 'Make an invitation'}
        onPress={create.run}
        isLoading={create.isPending}
      />
    </>
  );
  return invitation ? (
    // The code is at the top, so the earlier scroll position must not carry over.
    <Screen key={invitation.code} title={TITLE}>
      <InvitationCard {...invitation} />
      {createButton}
    </Screen>
  ) : (
    <Screen title={TITLE} footer={createButton}>
      <CallerWarning />
      <SharingRules />
    </Screen>
  );
}
