import type {FamilyLink} from '@porchlight/core/schemas/familyLink';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {Notice} from '../../../shared/components/Notice';
import {describeError} from '../../../shared/format/errors';
import {useEndLink} from '../hooks/useEndLink';

/** The word “link” is avoided, because elsewhere in the app it means a web address. */
const TEXTS = {
  protected: {
    label: 'Remove this helper',
    question: 'Remove this helper?',
    confirmLabel: 'Yes, remove them',
    consequence: 'They will no longer see anything about you.',
  },
  helper: {
    label: 'Stop helping',
    question: 'Stop helping this person?',
    confirmLabel: 'Yes, stop helping',
    consequence: 'You will no longer see anything about them.',
  },
};

export function EndLinkButton({link}: {link: FamilyLink}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const end = useEndLink(link.id, error => setErrorMessage(describeError(error)));
  const isProtected = link.role === 'protected';
  const {label, question, confirmLabel, consequence} = TEXTS[link.role];

  function openDialog(): void {
    setErrorMessage(null);
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="outlined"
        tone="danger"
        icon="account-remove"
        label={label}
        onPress={openDialog}
      />
      <Dialog
        isVisible={isConfirming}
        icon="account-remove"
        tone="warning"
        title={question}
        message={`We will tell ${link.other_email}. ${consequence}`}
        actions={[
          {label: confirmLabel, tone: 'danger', onPress: end.run, isLoading: end.isPending},
        ]}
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
