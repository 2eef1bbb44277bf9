import type {ProtectionModule, ProtectionSummary} from '../../services/feature';
import {formatCount} from '../../shared/format/count';
import {getMonitorStatus, type MonitorStatus} from './monitorStatus';
import {getBreachesQuery, getMonitoredEmailsQuery} from './queries';

const ROUTE = {name: 'BreachMonitor'} as const;

function summarizeStatus(status: MonitorStatus): ProtectionSummary {
  switch (status.state) {
    case 'empty':
      return {isOn: false, label: 'Not set up', tone: 'neutral', concerns: []};
    case 'unverified':
      return {isOn: false, label: 'Code needed', tone: 'warning', concerns: []};
    case 'unchecked':
      return {isOn: true, label: 'Not checked', tone: 'warning', concerns: []};
    case 'clear':
      return {isOn: true, label: 'On', tone: 'success', concerns: []};
    case 'breached': {
      const count = status.unresolvedCount;
      const reason = `Your email was in ${count === 1 ? 'a data leak' : `${count} data leaks`}.`;
      return {
        isOn: true,
        label: `${formatCount(count, 'leak')} to fix`,
        tone: 'danger',
        concerns: [{level: 'at_risk', reason, actionLabel: 'See what to do', route: ROUTE}],
      };
    }
  }
}

export const breachProtection: ProtectionModule = {
  title: 'Breach Monitor',
  icon: 'database-alert',
  route: ROUTE,
  getStores: session => [getMonitoredEmailsQuery(session), getBreachesQuery(session)],
  getSummary(session) {
    const emails = getMonitoredEmailsQuery(session).getState();
    const breaches = getBreachesQuery(session).getState();
    return emails.status === 'ready' && breaches.status === 'ready'
      ? summarizeStatus(getMonitorStatus(emails.items, breaches.items, session.services.getNowMs()))
      : null;
  },
};
