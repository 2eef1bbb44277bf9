import type {Feature} from '../../services/feature';
import {getEmailSummary} from './protection';
import {ConnectMailboxScreen} from './screens/ConnectMailboxScreen';
import {EmailSecurityScreen} from './screens/EmailSecurityScreen';
import {FindingScreen} from './screens/FindingScreen';
import {MailboxScreen} from './screens/MailboxScreen';
import {MailConsentScreen} from './screens/MailConsentScreen';
import {OtherProviderScreen} from './screens/OtherProviderScreen';
import {clearMailCredentials, disconnectionHandler} from './actions';
import {
  getFindingsQuery,
  getMailboxesQuery,
  listFindings,
  listMailboxes,
  loadFinding,
} from './queries';
import {getScanner} from './scanning/scanner';
import {runBackgroundScan, startScanSchedule} from './scanning/scanSchedule';

declare global {
  interface AppRoutes {
    EmailSecurity: undefined;
    EmailFinding: {findingId: string};
    Mailbox: {mailboxId: string};
    ConnectMailbox: undefined;
    OtherMailProvider: undefined;
    MailConsent: undefined;
  }
}

export const emailSecurityFeature: Feature = {
  screens: [
    {name: 'EmailSecurity', component: EmailSecurityScreen, path: 'email-security'},
    {name: 'EmailFinding', component: FindingScreen},
    {name: 'Mailbox', component: MailboxScreen},
    {name: 'ConnectMailbox', component: ConnectMailboxScreen},
    {name: 'OtherMailProvider', component: OtherProviderScreen},
    {name: 'MailConsent', component: MailConsentScreen, isFullScreen: true},
  ],
  protection: {
    title: 'Email Security',
    icon: 'email-check',
    route: {name: 'EmailSecurity'},
    getStores: session => [
      getMailboxesQuery(session),
      getFindingsQuery(session),
      getScanner(session).activities,
    ],
    getSummary(session) {
      if (getMailboxesQuery(session).getState().status !== 'ready') {
        return null;
      }
      return getEmailSummary({
        mailboxes: listMailboxes(session),
        findings: listFindings(session),
        activities: getScanner(session).activities.getState(),
        deviceId: session.device.id,
        nowMs: session.services.getNowMs(),
      });
    },
  },
  alerts: {
    source: 'email',
    label: 'Email Security',
    icon: 'email-alert',
    async findRoute(session, {ref_id: refId}) {
      if (refId.startsWith('mailbox-')) {
        return {name: 'EmailSecurity'};
      }
      const isStored = await loadFinding(session, refId);
      return isStored ? {name: 'EmailFinding', params: {findingId: refId}} : null;
    },
  },
  actions: [disconnectionHandler],
  start: startScanSchedule,
  runBackgroundTask: runBackgroundScan,
  clearUserData: clearMailCredentials,
};
