import {checkMyBreachesCallable} from '@porchlight/core/api/breaches';
import {type Breach, type MonitoredEmail} from '@porchlight/core/schemas/breach';
import {MINUTE_MS} from '@porchlight/core/time';
import {useState, type ReactElement} from 'react';
import {showBanner} from '../../../shared/components/Banner';
import {Button} from '../../../shared/components/Button';
import {ListGroup} from '../../../shared/components/ListGroup';
import {ListRow} from '../../../shared/components/ListRow';
import {ListScreen} from '../../../shared/components/ListScreen';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useNow} from '../../../shared/hooks/useNow';
import {useSession} from '../../../shared/hooks/useSession';
import {useAppNavigation} from '../../../shared/navigation/routes';
import {BreachCard} from './BreachCard';
import {CheckSummary} from './CheckSummary';
import {sortBreaches} from '../exposure';
import {MonitoredEmailRow} from './MonitoredEmailRow';
import {getMonitorStatus} from '../monitorStatus';
import {describeBreachDate, describeBreachError} from '../wording';
import {AddEmailButton} from './AddEmailButton';

/** These rows are in the list's footer, which is not virtualized. */
const RESOLVED_PAGE_SIZE = 10;

function ResolvedBreaches({breaches}: {breaches: Breach[]}): ReactElement {
  const navigation = useAppNavigation();
  const [shownCount, setShownCount] = useState(RESOLVED_PAGE_SIZE);
  return (
    <>
      <SectionLabel>Resolved</SectionLabel>
      <ListGroup>
        {breaches.slice(0, shownCount).map(breach => (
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
      {breaches.length > shownCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setShownCount(shownCount + RESOLVED_PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface MonitorListProps {
  title: string;
  emails: MonitoredEmail[];
  breaches: Breach[];
  onRefresh: () => Promise<unknown>;
}

export function MonitorList({title, emails, breaches, onRefresh}: MonitorListProps): ReactElement {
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
      title={title}
      onRefresh={onRefresh}
      items={sortedBreaches.filter(breach => !breach.resolved)}
      keyExtractor={breach => breach.id}
      renderItem={({item}) => <BreachCard breach={item} />}
      hasItemGap
      placeholder={null}
      listHeader={
        <>
          <CheckSummary status={status} failureMessage={failureMessage} nowMs={nowMs} />
          <ListGroup>
            {sortedEmails.map(email => (
              <MonitoredEmailRow key={email.id} email={email} nowMs={nowMs} />
            ))}
          </ListGroup>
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
