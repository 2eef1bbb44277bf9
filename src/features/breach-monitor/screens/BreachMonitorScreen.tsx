import {checkMyBreachesCallable} from '@porchlight/core/api/breaches';
import {
  MAX_MONITORED_EMAILS,
  type Breach,
  type MonitoredEmail,
} from '@porchlight/core/schemas/breach';
import {MINUTE_MS} from '@porchlight/core/time';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {StateView} from '../../../shared/components/StateView';
import {Text} from '../../../shared/components/Text';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {BreachCard} from '../components/BreachCard';
import {CheckSummary} from '../components/CheckSummary';
import {sortBreaches} from '../exposure';
import {MonitoredEmailRow} from '../components/MonitoredEmailRow';
import {getMonitorStatus} from '../monitorStatus';
import {getBreachesQuery, getMonitoredEmailsQuery} from '../queries';
import {SignInAddressOffer} from '../components/SignInAddressOffer';
import {describeBreachDate, describeBreachError, LIMIT_MESSAGE} from '../wording';

const TITLE = 'Breach Monitor';

function AddEmailButton({emailCount}: {emailCount: number}): ReactElement {
  const navigation = useAppNavigation();
  return emailCount < MAX_MONITORED_EMAILS ? (
    <Button
      variant="tonal"
      icon="plus"
      label="Add email"
      onPress={() => navigation.navigate('AddMonitoredEmail')}
    />
  ) : (
    <Text variant="secondary" isCentered>
      {LIMIT_MESSAGE}
    </Text>
  );
}

function ResolvedBreaches({breaches}: {breaches: Breach[]}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel>Resolved</SectionLabel>
      <ListGroup>
        {breaches.map(breach => (
          <ListRow
            key={breach.id}
            icon="database-check"
            tone="success"
            title={breach.name}
            subtitle={describeBreachDate(breach)}
            onPress={() => navigation.navigate('Breach', {breachId: breach.id})}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface MonitorListProps {
  emails: MonitoredEmail[];
  breaches: Breach[];
  onRefresh: () => Promise<unknown>;
}

function MonitorList({emails, breaches, onRefresh}: MonitorListProps): ReactElement {
  const session = useSession();
  const nowMs = useNow(MINUTE_MS);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const check = useAsyncAction(
    async () => {
      const {new_breach_count} = await session.call(checkMyBreachesCallable, {});
      setFailureMessage(null);
      if (new_breach_count === 0) {
        showBanner({title: 'Checked. Nothing new was found.', tone: 'success'});
      }
    },
    error => {
      setFailureMessage(describeBreachError(error));
      // The notice can be a long scroll above the button.
      showBanner({title: 'The check didn’t finish', tone: 'danger'});
    },
  );

  const status = getMonitorStatus(emails, breaches, nowMs);
  const sortedBreaches = sortBreaches(breaches);
  const resolvedBreaches = sortedBreaches.filter(breach => breach.resolved);
  const sortedEmails = [...emails].sort((first, second) => first.created_at - second.created_at);
  return (
    <ListScreen
      title={TITLE}
      onRefresh={onRefresh}
      items={sortedBreaches.filter(breach => !breach.resolved)}
      keyExtractor={breach => breach.id}
      renderItem={({item}) => <BreachCard breach={item} />}
      hasItemGap
      placeholder={null}
      listHeader={
        <>
          <ListGroup>
            {sortedEmails.map(email => (
              <MonitoredEmailRow key={email.id} email={email} nowMs={nowMs} />
            ))}
          </ListGroup>
          <CheckSummary status={status} failureMessage={failureMessage} nowMs={nowMs} />
          {status.state === 'breached' && <SectionLabel>Needs your attention</SectionLabel>}
        </>
      }
      listFooter={
        <>
          <AddEmailButton emailCount={emails.length} />
          {emails.some(email => email.verified) && (
            <Button
              variant={status.state === 'unchecked' ? 'filled' : 'outlined'}
              icon="refresh"
              label="Check now"
              isLoading={check.isPending}
              onPress={check.run}
            />
          )}
          {resolvedBreaches.length > 0 && <ResolvedBreaches breaches={resolvedBreaches} />}
        </>
      }
    />
  );
}

export function BreachMonitorScreen(): ReactElement {
  const session = useSession();
  const emailsQuery = getMonitoredEmailsQuery(session);
  const breachesQuery = getBreachesQuery(session);
  const emails = useStore(emailsQuery);
  const breaches = useStore(breachesQuery);
  const refresh = (): Promise<unknown> =>
    Promise.all([emailsQuery.refresh(), breachesQuery.refresh()]);

  if (emails.status !== 'ready' || breaches.status !== 'ready') {
    const status = [emails.status, breaches.status].includes('error') ? 'error' : 'loading';
    return (
      <Screen title={TITLE}>
        <QueryPlaceholder status={status} subject="your leak checks" onRetry={refresh} />
      </Screen>
    );
  }
  if (emails.items.length === 0) {
    return (
      <Screen title={TITLE} onRefresh={refresh}>
        <StateView
          icon="database-search"
          title="No emails watched yet"
          message="When a company loses its customers’ details, we tell you if yours were among them."
        />
        <SignInAddressOffer />
        <AddEmailButton emailCount={0} />
      </Screen>
    );
  }
  return <MonitorList emails={emails.items} breaches={breaches.items} onRefresh={refresh} />;
}
