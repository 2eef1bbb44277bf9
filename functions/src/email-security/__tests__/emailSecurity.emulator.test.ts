import {scanMailboxCallable} from '@porchlight/core/api/emailSecurity';
import {DAY_MS, HOUR_MS} from '@porchlight/core/time';
import {deleteDoc, doc, getDoc, setDoc, updateDoc} from 'firebase/firestore/lite';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {endSession} from '../../auth/endSession';
import {getUserCollection} from '../../shared/documents';
import {deleteMailbox, saveMailbox} from '../mailboxes';
import {recordScan} from '../recordScan';

const GMAIL = {provider: 'gmail', address: 'ruth@gmail.example'};

let dependencies;
let user;
let mailbox;

async function addMailboxFor(caller) {
  dependencies = createTestDependencies();
  user = caller;
  ({mailbox} = await saveMailbox(dependencies, user, GMAIL));
}

function createFinding(messageRef, overrides = {}) {
  return {
    message_ref: messageRef,
    sender: 'billing@renew-desk.example',
    sender_name: 'Billing',
    subject: 'Your plan has renewed',
    reasons: ['fake_invoice', 'suspicious_sender'],
    signals: ['callback_number', 'brand_name_mismatch'],
    risk: 'high',
    partly_checked: false,
    at: dependencies.clock.now(),
    ...overrides,
  };
}

const createOldFinding = (messageRef, overrides) =>
  createFinding(messageRef, {at: dependencies.clock.now() - DAY_MS, ...overrides});

const report = (findings, status = 'in_progress', caller = user) =>
  recordScan(dependencies, caller, {mailbox_id: mailbox.id, findings, scan_status: status});

const getCollection = name => getUserCollection(dependencies.firestore, user.userId, name);

async function readCollection(name) {
  return (await getCollection(name).get()).docs.map(snapshot => snapshot.data());
}

describe('handlers', () => {
  beforeEach(async () => addMailboxFor(await createTestUser()));

  it('raises one summary alert for the first pass', async () => {
    await report([createOldFinding('a'), createOldFinding('b', {risk: 'medium'})]);
    await report([createOldFinding('c', {risk: 'low'})], 'completed');
    await report([], 'completed');

    expect(await readCollection('alerts')).toMatchObject([
      {severity: 'critical', title: '2 suspicious emails found in your inbox', ref_id: mailbox.id},
    ]);
  });

  it('raises an info summary for a clean mailbox, and records the scan time', async () => {
    await report([], 'completed');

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
    await report([createFinding('a', {risk})]);

    expect(await readCollection('alerts')).toMatchObject(expected);
  });

  it('stores a message once when reports repeat or overlap', async () => {
    const finding = createFinding('a');

    await Promise.all([report([finding, finding]), report([finding])]);

    expect(await readCollection('email_findings')).toHaveLength(1);
    expect(await readCollection('alerts')).toHaveLength(1);
  });

  it("keeps the user's verdict when a message is reported again", async () => {
    const {findings} = await report([createFinding('a')]);
    await getCollection('email_findings').doc(findings[0].id).update({user_verdict: 'safe'});

    const response = await report([createFinding('a')]);

    expect(response.findings).toMatchObject([{user_verdict: 'safe'}]);
  });

  it('mails at most one notice in 6 hours', async () => {
    await report([createFinding('a')]);
    await report([createFinding('b')]);
    dependencies.clock.advance(6 * HOUR_MS);
    await report([createFinding('c')]);

    expect(dependencies.sentMail).toMatchObject([{to: user.email}, {to: user.email}]);
  });

  it('sets expired with one info alert', async () => {
    await report([], 'access_expired');
    dependencies.clock.advance(HOUR_MS);
    await report([], 'access_expired');

    expect(await readCollection('mailboxes')).toMatchObject([{status: 'expired'}]);
    expect(await readCollection('alerts')).toMatchObject([
      {severity: 'info', at: dependencies.clock.now() - HOUR_MS},
    ]);
  });

  it('reconnects the same mailbox and marks its expiry alert read', async () => {
    await report([], 'access_expired');

    await saveMailbox(dependencies, user, GMAIL);

    expect(await readCollection('mailboxes')).toMatchObject([
      {id: mailbox.id, status: 'connected'},
    ]);
    expect(await readCollection('alerts')).toMatchObject([{read: true}]);
  });

  it('refuses a report from a phone whose mailbox has moved to another', async () => {
    await saveMailbox(dependencies, await createTestUser({email: user.email}), GMAIL);

    await expect(report([], 'access_expired')).rejects.toMatchObject({
      details: {reason: 'mailbox_on_other_device'},
    });
  });

  it("refuses a report for another user's mailbox", async () => {
    await expect(report([], 'completed', await createTestUser())).rejects.toMatchObject({
      details: {reason: 'mailbox_not_found'},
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
    await report([createFinding('a'), createOldFinding('b')], 'completed');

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
});

describe('clients', () => {
  let findingPath;

  beforeAll(async () => {
    await addMailboxFor(await createSignedInClient());
    const {findings} = await report([createFinding('a')]);
    findingPath = `users/${user.userId}/email_findings/${findings[0].id}`;
  });

  it.each([
    ['the request', {body: 'text'}, {}],
    ['a finding', {}, {body: 'text'}],
    ['the signals', {}, {signals: ['text']}],
  ])('cannot pass body text to scanMailbox in %s', async (_name, requestFields, findingFields) => {
    const findings = [createFinding('b', findingFields)];
    const request = {mailbox_id: mailbox.id, scan_status: 'completed', findings, ...requestFields};

    await expect(user.call(scanMailboxCallable, request)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  it('lets the owner set user_verdict', async () => {
    await updateDoc(doc(user.firestore, findingPath), {user_verdict: 'scam'});

    expect((await getDoc(doc(user.firestore, findingPath))).get('user_verdict')).toBe('scam');
  });

  it.each([
    ['change the risk', reference => updateDoc(reference, {risk: 'low'})],
    ['set an unknown verdict', reference => updateDoc(reference, {user_verdict: 'unsure'})],
    ['create a finding', reference => setDoc(doc(reference.parent, 'new'), createFinding('c'))],
    ['delete a finding', reference => deleteDoc(reference)],
  ])('does not let the owner %s', async (_name, write) => {
    await expect(write(doc(user.firestore, findingPath))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it.each([
    ['read a finding', reference => getDoc(reference)],
    ['set user_verdict', reference => updateDoc(reference, {user_verdict: 'safe'})],
  ])('does not let another user %s', async (_name, access) => {
    const {firestore} = await createSignedInClient();

    await expect(access(doc(firestore, findingPath))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
