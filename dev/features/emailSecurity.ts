import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@porchlight/core/time';
import {Router} from 'express';
import {createSummaryAlert} from '../../functions/src/email-security/alerts';
import {getMailboxes} from '../../functions/src/email-security/documents';
import {saveMailbox} from '../../functions/src/email-security/mailboxes';
import {recordScan} from '../../functions/src/email-security/recordScan';
import {getAlertReference} from '../../functions/src/shared/alerts';
import type {Dependencies} from '../../functions/src/shared/dependencies';
import {createFinding} from '../../src/features/email-security/scanning/createFinding';
import {fillSampleInbox, MailStore} from '../mail-providers/mailStore';
import {createMailProvidersRouter} from '../mail-providers/router';
import {MAIL_PROVIDERS_PATH} from '../mail-providers/settings';
import type {DevFeature, SampleAccount} from './devFeature';

const LAST_SCAN_AGE_MS = 4 * MINUTE_MS;

const store = new MailStore();

/** Gives the sample account an Outlook mailbox that the real analysis has already scanned. */
async function seedSampleAccount(dependencies: Dependencies, user: SampleAccount): Promise<void> {
  const {firestore, clock} = dependencies;
  const account = store.getAccount('outlook', user.email);
  account.messages = [];
  account.changes = [];
  account.fault = null;
  fillSampleInbox(account);
  store.revokeGrants(account);
  store.refreshTokens.set(randomUUID(), {account, scope: 'Mail.ReadWrite offline_access'});

  const {analyzeEmail} = await import('@porchlight/core/email/analyzeEmail');
  const findings = [];
  for (const {id, rawMessage, receivedAt} of account.messages) {
    const verdict = await analyzeEmail(rawMessage, {authservId: 'mx.microsoft.com'});
    findings.push(createFinding(verdict, id, receivedAt));
  }

  const backdatedDependencies = {
    ...dependencies,
    clock: {now: () => clock.now() - LAST_SCAN_AGE_MS},
  };
  const {mailbox} = await saveMailbox(backdatedDependencies, user, account);
  await recordScan(backdatedDependencies, user, {
    mailbox_id: mailbox.id,
    findings: findings.filter(finding => finding !== null),
    scan_status: 'completed',
  });
  await getAlertReference(firestore, createSummaryAlert(mailbox, [])).update({read: true});
  // The phone's seeder sets `connected` once it has stored the token.
  await getMailboxes(firestore, user.userId).doc(mailbox.id).update({status: 'revoked'});
}

export const emailSecurityFeature: DevFeature = {
  createRouter: () => Router().use(MAIL_PROVIDERS_PATH, createMailProvidersRouter(store)),
  seedSampleAccount,
};
