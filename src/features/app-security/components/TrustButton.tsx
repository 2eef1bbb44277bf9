import type {AppFinding} from '@porchlight/core/schemas/appFinding';
import {useState, type ReactElement} from 'react';
import {Button} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {setTrust} from '../findingStore';

/** Trusting a high-risk app needs a confirmation, because a scammer may be dictating the taps. */
export function TrustButton({finding}: {finding: AppFinding}): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const isTrusted = finding.trust !== null;
  const toggleTrust = useAsyncAction(() => {
    setIsConfirming(false);
    return setTrust(session, finding.id, !isTrusted);
  });
  const needsConfirmation = !isTrusted && finding.risk === 'high';
  return (
    <>
      <Button
        label={isTrusted ? 'Stop trusting this app' : 'I trust this app'}
        variant="outlined"
        onPress={needsConfirmation ? () => setIsConfirming(true) : toggleTrust.run}
      />
      <Dialog
        isVisible={isConfirming}
        icon="phone-alert"
        tone="danger"
        title={`Trust ${finding.app_name}?`}
        message="If someone is telling you to ignore this warning, it is a scam. Hang up."
        actions={[
          {label: 'Keep the warning', onPress: () => setIsConfirming(false)},
          {label: 'Trust it anyway', variant: 'text', tone: 'danger', onPress: toggleTrust.run},
        ]}
        dismissLabel={null}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
