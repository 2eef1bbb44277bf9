import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {createTestDependencies, isolateDatabase} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {createReportedFinding, readUserCollection} from '../../../__tests__/fixtures';
import {endSession} from '../../auth/endSession';
import {getUserCollection} from '../../shared/documents';
import {deleteMailbox, saveMailbox} from '../mailboxes';
import {recordScan} from '../recordScan';

isolateDatabase();

const GMAIL = {provider: 'gmail', address: 'ruth@gmail.example'};

let dependencies;
let user;
let mailbox;

beforeEach(async () => {
  dependencies = createTestDependencies();
  user = await createTestUser();
  ({mailbox} = await saveMailbox(dependencies, user, GMAIL));
});

const createFinding = (messageRef, overrides) =>
  createReportedFinding({message_ref: messageRef, at: dependencies.clock.now(), ...overrides});

const createOldFinding = (messageRef, overrides) =>
  createFinding(messageRef, {at: dependencies.clock.now() - DAY_MS, ...overrides});

const reportScan = (findings, status = 'in_progress') =>
  recordScan(dependencies, user, {mailbox_id: mailbox.id, findings, scan_status: status});

const getCollection = name => getUserCollection(dependencies.firestore, user.userId, name);

const readCollection = name => readUserCollection(dependencies, user, name);

it('raises one summary alert for the first pass', async () => {
  await reportScan([createOldFinding('a'), createOldFinding('b', {risk: 'medium'})]);
  await reportScan([createOldFinding('c', {risk: 'low'})], 'completed');
  await reportScan([], 'completed');

  expect(await readCollection('alerts')).toMatchObject([
    {severity: 'critical', title: '2 suspicious emails found in your inbox', ref_id: mailbox.id},
  ]);
});

it('raises an info summary for a clean mailbox, and records the scan time', async () => {
  await reportScan([], 'completed');

  expect(await readCollection('alerts')).toMatchObject([{severity: 'info'}]);
  expect(await readCollection('mailboxes')).toMatchObject([
    {last_scanned_at: dependencies.clock.now()},
  ]);
});

it.each([
  ['high', [{severity: 'critical', source: 'email', title: 'A fake invoice arrived'}]],
  ['medium', [{severity: 'warn'}]],
  ['low', []],
])('alerts at once on new %s-risk mail, also during the first pass', async (risk, expected) => {
  await reportScan([createFinding('a', {risk})]);

  expect(await readCollection('alerts')).toMatchObject(expected);
});

it('stores a message once when reports repeat or overlap', async () => {
  const finding = createFinding('a');

  await Promise.all([reportScan([finding, finding]), reportScan([finding])]);

  expect(await readCollection('email_findings')).toHaveLength(1);
  expect(await readCollection('alerts')).toHaveLength(1);
});

it("keeps the user's verdict when a message is reported again", async () => {
  const {findings} = await reportScan([createFinding('a')]);
  await getCollection('email_findings').doc(findings[0].id).update({user_verdict: 'safe'});

  const response = await reportScan([createFinding('a')]);

  expect(response.findings).toMatchObject([{user_verdict: 'safe'}]);
});

it('mails at most one notice in 6 hours', async () => {
  await reportScan([createFinding('a')]);
  await reportScan([createFinding('b')]);
  dependencies.clock.advance(6 * HOUR_MS);
  await reportScan([createFinding('c')]);

  expect(dependencies.sentMail).toMatchObject([{to: user.email}, {to: user.email}]);
});

it('sets expired with one info alert', async () => {
  await reportScan([], 'access_expired');
  dependencies.clock.advance(HOUR_MS);
  await reportScan([], 'access_expired');

  expect(await readCollection('mailboxes')).toMatchObject([{status: 'expired'}]);
  expect(await readCollection('alerts')).toMatchObject([
    {severity: 'info', at: dependencies.clock.now() - HOUR_MS},
  ]);
});

it('reconnects the same mailbox and marks its expiry alert read', async () => {
  await reportScan([], 'access_expired');

  await saveMailbox(dependencies, user, GMAIL);

  expect(await readCollection('mailboxes')).toMatchObject([{id: mailbox.id, status: 'connected'}]);
  expect(await readCollection('alerts')).toMatchObject([{read: true}]);
});

it('refuses a report from a phone whose mailbox has moved to another', async () => {
  await saveMailbox(dependencies, await createTestUser({email: user.email}), GMAIL);

  await expect(reportScan([], 'access_expired')).rejects.toMatchObject({
    details: {reason: 'mailbox_on_other_device'},
  });
});

it('refuses a sixth mailbox', async () => {
  const addMailbox = address => saveMailbox(dependencies, user, {...GMAIL, address});
  for (const address of ['b', 'c', 'd', 'e']) {
    await addMailbox(address);
  }

  await expect(addMailbox('f')).rejects.toMatchObject({details: {reason: 'mailbox_limit'}});
});

it('removes a mailbox with its findings and alerts', async () => {
  await reportScan([createFinding('a'), createOldFinding('b')], 'completed');

  await deleteMailbox(dependencies, user, {mailbox_id: mailbox.id});

  const collections = await Promise.all(
    ['mailboxes', 'email_findings', 'alerts'].map(readCollection),
  );
  expect(collections).toEqual([[], [], []]);
});

it('sets revoked when the phone that scans signs out', async () => {
  await endSession(dependencies, user);

  expect(await readCollection('mailboxes')).toMatchObject([{status: 'revoked'}]);
});
