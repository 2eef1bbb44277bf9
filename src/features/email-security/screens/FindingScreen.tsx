import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {AskSomeone} from '../../../shared/components/AskSomeone';
import {Card} from '../../../shared/components/Card';
import {Notice} from '../../../shared/components/Notice';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Steps} from '../../../shared/components/Steps';
import {useSession} from '../../../shared/hooks/useSession';
import type {ScreenProps} from '../../../shared/navigation/routes';
import {useTheme} from '../../../shared/theme/theme';
import {FindingSummary} from '../components/FindingSummary';
import {VerdictActions} from '../components/VerdictActions';
import {useMailboxes} from '../hooks/useMailboxes';
import {useMarkWarningsRead} from '../hooks/useMarkWarningsRead';
import {getFindingsQuery} from '../queries';
import {getHeaderTexts, listAdvice} from '../wording/findingWording';

const TITLE = 'Flagged message';

export function FindingScreen({route, navigation}: ScreenProps<'EmailFinding'>): ReactElement {
  const {findingId} = route.params;
  const {isStacked} = useTheme();
  const findings = getLoadedItems(useStore(getFindingsQuery(useSession())));
  const finding = findings.find(({id}) => id === findingId);
  const mailbox = useMailboxes().find(({id}) => id === finding?.mailbox_id);
  useMarkWarningsRead([findingId]);

  if (!finding || !mailbox) {
    return (
      <Screen title={TITLE}>
        <StateView
          icon="email-remove"
          title="This message is no longer listed"
          message="Its mailbox was disconnected, or the warning is too old to keep."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      </Screen>
    );
  }

  const {name, address, subject} = getHeaderTexts(finding);
  // At large text sizes a fixed footer would leave no room to read the warning.
  const actions = <VerdictActions finding={finding} mailbox={mailbox} />;
  return (
    <Screen title={TITLE} footer={isStacked ? undefined : actions}>
      <FindingSummary finding={finding} mailbox={mailbox} />
      {finding.partly_checked && (
        <Notice
          tone="warning"
          title="Only partly checked"
          message="We couldn’t read all of it, so it may hold other dangers."
        />
      )}
      <SectionLabel>What to do</SectionLabel>
      <Card>
        <Steps steps={listAdvice(finding)} />
      </Card>
      <AskSomeone
        variant="tonal"
        question="I got this email. Do you think it is a scam?"
        quotedText={`From: ${address ?? name}\nSubject: ${subject}`}
      />
      {isStacked && actions}
    </Screen>
  );
}
