import type {EmailFinding} from '@porchlight/core/schemas/emailFinding';
import {MAX_MAILBOX_COUNT, type Mailbox} from '@porchlight/core/schemas/mailbox';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {getLoadedItems} from '../../../services/cachedQuery';
import {Button} from '../../../shared/components/Button';
import {ListScreen} from '../../../shared/components/ListScreen';
import {NotificationPermissionNotice} from '../../../shared/components/NotificationPermissionNotice';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {FindingCard} from '../components/FindingCard';
import {MailboxCard} from '../components/MailboxCard';
import {useMailboxes} from '../hooks/useMailboxes';
import {useMarkWarningsRead} from '../hooks/useMarkWarningsRead';
import {getFindingsQuery, getMailboxesQuery} from '../queries';
import {refreshEmailSecurity} from '../scanning/scanSchedule';
import {LIMIT_MESSAGE} from '../wording/mailboxWording';

const TITLE = 'Email Security';
const REVIEWED_LABEL = 'Dealt with';

type ListItem = EmailFinding | typeof REVIEWED_LABEL;

/** Findings that await the user come first. */
function listItems(findings: EmailFinding[]): ListItem[] {
  const openFindings = findings.filter(finding => finding.user_verdict === 'none');
  const reviewedFindings = findings.filter(finding => finding.user_verdict !== 'none');
  return openFindings.length > 0 && reviewedFindings.length > 0
    ? [...openFindings, REVIEWED_LABEL, ...reviewedFindings]
    : findings;
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return item === REVIEWED_LABEL ? (
    <SectionLabel>{item}</SectionLabel>
  ) : (
    <FindingCard finding={item} />
  );
}

function NoFindings({mailboxes}: {mailboxes: Mailbox[]}): ReactElement {
  const hasCompleteScan = mailboxes.every(
    mailbox => mailbox.status === 'connected' && mailbox.last_scanned_at !== null,
  );
  return (
    <StateView
      isCompact
      icon={hasCompleteScan ? 'email-check' : 'email-search'}
      tone={hasCompleteScan ? 'success' : 'primary'}
      title={hasCompleteScan ? 'No scams found' : 'Nothing flagged so far'}
      message="When an email looks dangerous, we warn you and list it here."
    />
  );
}

function FindingList({mailboxes}: {mailboxes: Mailbox[]}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const findingsQuery = getFindingsQuery(session);
  const state = useStore(findingsQuery);
  const mailboxIds = mailboxes.map(({id}) => id);
  const findings = getLoadedItems(state).filter(finding => mailboxIds.includes(finding.mailbox_id));
  useMarkWarningsRead(mailboxIds);

  return (
    <ListScreen
      title={TITLE}
      items={listItems(findings)}
      renderItem={renderItem}
      keyExtractor={item => (item === REVIEWED_LABEL ? item : item.id)}
      getItemType={item => typeof item}
      hasItemGap
      onEndReached={findingsQuery.loadMore}
      onRefresh={() => refreshEmailSecurity(session)}
      listHeader={
        <>
          {mailboxes.map(mailbox => (
            <MailboxCard
              key={mailbox.id}
              mailbox={mailbox}
              onPress={() => navigation.navigate('Mailbox', {mailboxId: mailbox.id})}
            />
          ))}
          {mailboxes.length < MAX_MAILBOX_COUNT ? (
            <Button
              label="Connect mailbox"
              icon="plus"
              variant="tonal"
              onPress={() => navigation.navigate('ConnectMailbox')}
            />
          ) : (
            <Text variant="secondary" isCentered>
              {LIMIT_MESSAGE}
            </Text>
          )}
          <SectionLabel>Flagged messages</SectionLabel>
        </>
      }
      placeholder={
        state.status === 'ready' ? (
          <NoFindings mailboxes={mailboxes} />
        ) : (
          <QueryPlaceholder
            status={state.status}
            subject="your flagged messages"
            onRetry={findingsQuery.refresh}
          />
        )
      }
      listFooter={
        <>
          <NotificationPermissionNotice message="We can’t warn you about a scam email while the app is closed." />
          <Text variant="secondary" isCentered>
            We check when you open Porchlight, and from time to time while it is closed.
          </Text>
        </>
      }
    />
  );
}

export function EmailSecurityScreen(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const {status} = useStore(getMailboxesQuery(session));
  const mailboxes = useMailboxes();

  if (mailboxes.length > 0) {
    return <FindingList mailboxes={mailboxes} />;
  }
  return (
    <Screen title={TITLE}>
      {status === 'ready' ? (
        <StateView
          icon="email-search"
          title="No mailbox yet"
          message="Connect your email, and we’ll warn you about scams before you open them."
          action={{label: 'Connect mailbox', onPress: () => navigation.navigate('ConnectMailbox')}}
        />
      ) : (
        <QueryPlaceholder
          status={status}
          subject="your mailboxes"
          onRetry={() => refreshEmailSecurity(session)}
        />
      )}
    </Screen>
  );
}
