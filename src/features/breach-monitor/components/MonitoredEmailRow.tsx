import {removeMonitoredEmailCallable} from '@porchlight/core/api/breaches';
import type {MonitoredEmail} from '@porchlight/core/schemas/breach';
import {useState, type ReactElement} from 'react';
import type {ButtonProps} from '../../../shared/components/Button';
import {Dialog} from '../../../shared/components/Dialog';
import {ListRow} from '../../../shared/components/ListRow';
import {Notice} from '../../../shared/components/Notice';
import {insertLineBreakPoints} from '../../../shared/format/lineBreaks';
import {formatTimeAgo} from '../../../shared/format/time';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {useStartMonitoring} from '../hooks/useStartMonitoring';
import {describeBreachError} from '../wording';

function describeLastCheck({verified, last_checked_at}: MonitoredEmail, nowMs: number): string {
  if (!verified) {
    return 'Tap to confirm';
  }
  return last_checked_at === null
    ? 'Not checked yet'
    : `Checked ${formatTimeAgo(last_checked_at, nowMs)}`;
}

interface MonitoredEmailRowProps {
  email: MonitoredEmail;
  nowMs: number;
}

export function MonitoredEmailRow({email, nowMs}: MonitoredEmailRowProps): ReactElement {
  const session = useSession();
  const startMonitoring = useStartMonitoring();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void => setErrorMessage(describeBreachError(error));

  function closeDialog(): void {
    setIsDialogOpen(false);
    setErrorMessage(null);
  }

  const remove = useAsyncAction(async () => {
    await session.call(removeMonitoredEmailCallable, {monitored_email_id: email.id});
    closeDialog();
  }, showError);
  const confirm = useAsyncAction(async () => {
    await startMonitoring(email.address);
    closeDialog();
  }, showError);

  const confirmAction: ButtonProps = {
    label: 'Email me a code',
    onPress: confirm.run,
    isLoading: confirm.isPending,
  };
  const removeAction: ButtonProps = {
    label: 'Remove this address',
    variant: 'tonal',
    tone: 'danger',
    icon: 'trash-can-outline',
    onPress: remove.run,
    isLoading: remove.isPending,
  };
  const statusLabel = email.verified ? 'Verified' : 'Not verified';
  const lastCheck = describeLastCheck(email, nowMs);
  const icon = email.verified ? 'email-check' : 'email-alert';
  return (
    <>
      <ListRow
        icon={icon}
        tone={email.verified ? 'primary' : 'warning'}
        // The chip leaves less width than `Text` assumes, so even a short address can need to wrap.
        title={insertLineBreakPoints(email.address, 0)}
        subtitle={lastCheck}
        aria-label={`${email.address}, ${statusLabel}, ${lastCheck}`}
        chip={{label: statusLabel, tone: email.verified ? 'success' : 'warning'}}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isVisible={isDialogOpen}
        icon={icon}
        title={email.address}
        message={
          email.verified
            ? 'We check it every day. Removing it also removes its leaks from this list.'
            : 'We can’t check it until you confirm that it is yours.'
        }
        actions={email.verified ? [removeAction] : [confirmAction, removeAction]}
        onDismiss={closeDialog}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
      </Dialog>
    </>
  );
}
