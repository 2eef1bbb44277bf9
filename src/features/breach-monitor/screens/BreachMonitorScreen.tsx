import {type ReactElement} from 'react';
import {useStore} from 'zustand';
import {QueryPlaceholder} from '../../../shared/components/QueryPlaceholder';
import {Screen} from '../../../shared/components/Screen';
import {StateView} from '../../../shared/components/StateView';
import {useSession} from '../../../shared/hooks/useSession';
import {getBreachesQuery, getMonitoredEmailsQuery} from '../queries';
import {SignInAddressOffer} from '../components/SignInAddressOffer';
import {AddEmailButton} from '../components/AddEmailButton';
import {MonitorList} from '../components/MonitorList';

const TITLE = 'Breach Monitor';

export function BreachMonitorScreen(): ReactElement {
  const session = useSession();
  const emailsQuery = getMonitoredEmailsQuery(session);
  const breachesQuery = getBreachesQuery(session);
  const emails = useStore(emailsQuery);
  const breaches = useStore(breachesQuery);
  const refreshQueries = (): Promise<unknown> =>
    Promise.all([emailsQuery.refresh(), breachesQuery.refresh()]);

  if (emails.status !== 'ready' || breaches.status !== 'ready') {
    const status = [emails.status, breaches.status].includes('error') ? 'error' : 'loading';
    return (
      <Screen title={TITLE}>
        <QueryPlaceholder status={status} subject="your leak checks" onRetry={refreshQueries} />
      </Screen>
    );
  }
  if (emails.items.length === 0) {
    return (
      <Screen title={TITLE} onRefresh={refreshQueries}>
        <StateView
          icon="database-search"
          title="No addresses yet"
          message="We tell you when a company leaks your details."
        />
        <SignInAddressOffer />
        <AddEmailButton emailCount={0} />
      </Screen>
    );
  }
  return (
    <MonitorList
      title={TITLE}
      emails={emails.items}
      breaches={breaches.items}
      onRefresh={refreshQueries}
    />
  );
}
