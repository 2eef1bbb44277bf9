import {
  breachSchema,
  monitoredEmailSchema,
  type Breach,
  type MonitoredEmail,
} from '@porchlight/core/schemas/breach';
import {defineCachedQuery} from '../../services/cachedQuery';

export const getMonitoredEmailsQuery = defineCachedQuery<MonitoredEmail>({
  key: 'monitored_emails',
  collection: 'monitored_emails',
  schema: monitoredEmailSchema,
});

export const getBreachesQuery = defineCachedQuery<Breach>({
  key: 'breaches',
  collection: 'breaches',
  schema: breachSchema,
});
