import type {EmailFinding, UserVerdict} from '@porchlight/core/schemas/emailFinding';
import type {Mailbox} from '@porchlight/core/schemas/mailbox';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../../shared/components/Button';
import {Columns} from '../../../shared/components/Columns';
import {Notice} from '../../../shared/components/Notice';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useSession} from '../../../shared/hooks/useSession';
import {SCAM_LABEL_NAME} from '../providers/mailClient';
import {hasMarkChanges} from '../scanning/messageMarks';
import {setVerdict} from '../actions';
import {getMarkRecords} from '../localState';
import {PROVIDER_TEXTS} from '../wording/mailboxWording';

interface VerdictActionsProps {
  finding: EmailFinding;
  mailbox: Mailbox;
}

/** Says what has happened in the user's own mailbox, or what still will. */
function useVerdictEffectText({finding, mailbox}: VerdictActionsProps): string {
  const session = useSession();
  const {isOnline} = useStore(session.services.connectivity);
  const appliedMarks = useStore(
    getMarkRecords(session),
    records => records[finding.id]?.appliedMarks,
  );
  const {name, junkName} = PROVIDER_TEXTS[mailbox.provider];
  const isScam = finding.user_verdict === 'scam';

  if (!hasMarkChanges(finding, appliedMarks)) {
    if (isScam) {
      return `We moved it to ${junkName} in ${name}.`;
    }
    return finding.risk === 'high'
      ? `We removed the “${SCAM_LABEL_NAME}” label in ${name}.`
      : 'It stays in your inbox.';
  }
  const effect = isScam ? `It will move to ${junkName}` : 'Its warning label will be removed';
  if (mailbox.status !== 'connected') {
    return `${effect} when you reconnect the mailbox.`;
  }
  if (mailbox.device_id !== session.device.id) {
    return `The phone that checks this mailbox ${isScam ? `moves it to ${junkName}` : 'removes its warning label'}.`;
  }
  return isOnline ? `${effect} shortly.` : `${effect} when this phone is back online.`;
}

export function VerdictActions({finding, mailbox}: VerdictActionsProps): ReactElement {
  const session = useSession();
  const effectText = useVerdictEffectText({finding, mailbox});
  const verdictChange = useAsyncAction(async (verdict: UserVerdict) => {
    session.services.haptics.play('selection');
    await setVerdict(session, finding, verdict);
  });

  if (finding.user_verdict !== 'none') {
    return (
      <Notice
        tone="success"
        title={finding.user_verdict === 'scam' ? 'Reported as a scam' : 'You marked this safe'}
        message={effectText}
        action={{
          label: 'Undo',
          icon: 'undo',
          variant: 'outlined',
          onPress: () => verdictChange.run('none'),
        }}
      />
    );
  }
  return (
    <Columns>
      <Button label="Mark safe" variant="outlined" onPress={() => verdictChange.run('safe')} />
      <Button label="Report scam" tone="danger" onPress={() => verdictChange.run('scam')} />
    </Columns>
  );
}
