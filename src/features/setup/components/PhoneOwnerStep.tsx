import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {signOutDevice} from '../../../services/runtime';
import {getUser} from '../../../services/user';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {RadioGroup} from '../../../shared/components/RadioGroup';
import {IconLines} from '../../../shared/components/Steps';
import {describeError} from '../../../shared/format/errors';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {StepLayout} from './StepLayout';
import {useSetup} from '../hooks/useSetup';

const OWNER_OPTIONS = [
  {value: 'self', title: 'It’s my phone', icon: 'account'},
  {value: 'relative', title: 'It’s a relative’s phone', icon: 'hand-heart'},
] as const;

const ACCOUNT_LINES = [
  {
    icon: 'eye-outline',
    tone: 'warning',
    text: 'On one account, you both see each other’s alerts, flagged emails, leaks, aliases and helpers. Either of you can delete it all.',
  },
  {
    icon: 'link-variant',
    tone: 'success',
    text: 'With two, those stay private. The last step links you as their helper.',
  },
  {
    icon: 'logout',
    tone: 'neutral',
    text: 'Signing out stops protection until someone signs in. Helpers are told.',
  },
] as const;

export function PhoneOwnerStep(): ReactElement {
  const session = useSession();
  const email = useStore(getUser(session))?.email ?? 'your account';
  const {progress, updateProgress} = useSetup();
  const [isExplaining, setIsExplaining] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signOut = useAsyncAction(
    () => signOutDevice(session),
    error => setErrorMessage(describeError(error)),
  );

  function selectOwner(owner: 'self' | 'relative'): void {
    if (owner === 'self') {
      updateProgress({phone_owner: owner});
    } else {
      setErrorMessage(null);
      setIsExplaining(true);
    }
  }

  function keepAccount(): void {
    setIsExplaining(false);
    updateProgress({phone_owner: 'relative'});
  }

  return (
    <StepLayout step="phone_owner">
      <RadioGroup
        label="Whose phone is this?"
        options={OWNER_OPTIONS}
        value={progress.phone_owner}
        onChange={selectOwner}
      />
      <Dialog
        isVisible={isExplaining}
        icon="account-multiple"
        title="We recommend two accounts"
        message={`This phone uses ${email}. If that is your address, use theirs instead.`}
        actions={[
          {label: 'Sign out and use theirs', onPress: signOut.run, isLoading: signOut.isPending},
          {label: 'Keep this account', variant: 'outlined', onPress: keepAccount},
        ]}
        dismissLabel={null}
        onDismiss={() => setIsExplaining(false)}>
        <IconLines lines={ACCOUNT_LINES} />
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
      </Dialog>
    </StepLayout>
  );
}
