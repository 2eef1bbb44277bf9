import {confirmFamilyLinkCallable} from '@porchlight/core/api/family';
import type {FamilyLink} from '@porchlight/core/schemas/familyLink';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getUser} from '../../../services/user';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {Heading} from '../../../shared/components/Heading';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useEndLink} from '../hooks/useEndLink';
import {describeFamilyError} from '../wording';
import {CallerWarning} from './CallerWarning';
import {SharingRules} from './SharingRules';

/** The protected user's side. The buttons follow the warning, so that it cannot be scrolled past unseen. */
export function HelperRequest({link}: {link: FamilyLink}): ReactElement {
  const session = useSession();
  const decline = useEndLink(link.id);
  const confirm = useAsyncAction(
    () => session.call(confirmFamilyLinkCallable, {link_id: link.id}),
    error => showBanner({title: describeFamilyError(error), tone: 'danger'}),
  );
  return (
    <Screen title="Confirm your helper">
      <Card tone="primary">
        <Text isCentered>Your code was entered by</Text>
        <Heading isCentered>{link.other_email}</Heading>
        <Text isCentered>Check every letter. Is this the person you invited?</Text>
      </Card>
      <CallerWarning />
      <Button
        label="Yes, I know this person"
        onPress={confirm.run}
        isLoading={confirm.isPending}
        isDisabled={decline.isPending}
      />
      <Button
        variant="outlined"
        tone="danger"
        label="No, don’t add them"
        onPress={decline.run}
        isLoading={decline.isPending}
        isDisabled={confirm.isPending}
      />
      <SharingRules />
    </Screen>
  );
}

/** The helper's side. */
export function AwaitedConfirmation({link}: {link: FamilyLink}): ReactElement {
  const email = useStore(getUser(useSession()))?.email ?? 'your email address';
  const cancel = useEndLink(link.id);
  return (
    <Screen title="Help a relative">
      <StateView
        icon="timer-sand"
        title="Waiting for your relative"
        message={`They have one day to confirm you on their phone. They will see\n${email}`}
        action={{
          variant: 'outlined',
          label: 'Cancel my request',
          onPress: cancel.run,
          isLoading: cancel.isPending,
        }}
      />
    </Screen>
  );
}
