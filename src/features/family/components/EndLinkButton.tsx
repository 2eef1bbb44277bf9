import type {FamilyLink} from '@porchlight/core/schemas/familyLink';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {describeError} from '../../../shared/format/errors';
import {useEndLink} from '../hooks/useEndLink';

export function EndLinkButton({link}: {link: FamilyLink}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const end = useEndLink(link.id, error => setErrorMessage(describeError(error)));
  const isProtected = link.role === 'protected';

  function openDialog(): void {
    setErrorMessage(null);
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="outlined"
        tone="danger"
        icon="link-off"
        label="End this link"
        onPress={openDialog}
      />
      <Dialog
        isVisible={isConfirming}
        icon="link-off"
        tone="warning"
        title="End this link?"
        message={`We will tell ${link.other_email}. After that, ${isProtected ? 'they see nothing about you' : 'you see nothing about them'}.`}
        actions={[
          {label: 'Yes, end the link', tone: 'danger', onPress: end.run, isLoading: end.isPending},
        ]}
        dismissLabel="Keep the link"
        onDismiss={() => setIsConfirming(false)}>
        {isProtected && (
          <Notice
            tone="warning"
            message="If a caller told you to do this, hang up. It is a scam."
          />
        )}
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
      </Dialog>
    </>
  );
}
