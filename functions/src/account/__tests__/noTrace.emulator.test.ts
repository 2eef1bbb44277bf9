import {randomBytes} from 'node:crypto';
import {HOUR_MS} from '@porchlight/core/time';
import {DEV_PORTS, DEV_PROJECT_ID} from '../../../../dev/ports';
import {createTestAlias, readTextedCode} from '../../../../dev/testing/aliases';
import {createSignedOutClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {DEV_SERVER_URL} from '../../../../dev/testing/mail';
import {createDeviceIdentity, createUniqueEmail} from '../../../../dev/testing/users';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import indexes from '../../../../firestore.indexes.json';
import {createReportedFinding} from '../../../__tests__/fixtures';
import {createMessage, deliverMessage} from '../../aliases/__tests__/mailFixtures';
import {sendForwardingCode, verifyNumber} from '../../aliases/sms/forwardingNumber';
import {forwardSms} from '../../aliases/sms/forwardSms';
import {sendSignInCode} from '../../auth/signIn';
import {addAddress} from '../../breaches/monitoredEmails';
import {saveMailbox} from '../../email-security/mailboxes';
import {recordScan} from '../../email-security/recordScan';
import {createInvitation} from '../../family/invitations';
import {getDependencies} from '../../shared/dependencies';
import {applyOnce} from '../../shared/idempotency';
import {verifySession} from '../../shared/sessions';
import {registerPeer} from '../../vpn/registerPeer';
import {enqueueErasures, erasureQueue, requestDeletion} from '../deleteMyData';
import {getDeletionJobs} from '../deletion';
import {exportAccount} from '../exportMyData';

const dependencies = createTestDependencies();

const DATABASE_NAME = `projects/${DEV_PROJECT_ID}/databases/(default)`;

/** Returns every document of every collection, in the format of the REST API. */
async function readAllDocuments() {
  const url = `http://127.0.0.1:${DEV_PORTS.firestore}/v1/${DATABASE_NAME}/documents:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {Authorization: 'Bearer owner'},
    body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
  });
  return (await response.json()).flatMap(({document}) => document ?? []);
}

const getCollectionName = ({name}) => name.split('/').at(-2);

function filterDocumentsContaining(documents, texts) {
  return documents.filter(document => {
    const json = JSON.stringify(document);
    return texts.some(text => json.includes(text));
  });
}

/** The sample account holds the data of every feature that seeds any. */
async function signInToSampleAccount(email) {
  const response = await fetch(`${DEV_SERVER_URL}/sample-account`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, device: createDeviceIdentity()}),
  });
  const client = createSignedOutClient();
  await client.signIn((await response.json()).custom_token);
  return verifySession(dependencies, await client.getIdToken());
}

async function connectMailboxWithFinding(caller, address) {
  const {mailbox} = await saveMailbox(dependencies, caller, {provider: 'gmail', address});
  const finding = createReportedFinding({subject: `Invoice for ${address}`});
  const report = {mailbox_id: mailbox.id, findings: [finding], scan_status: 'completed'};
  await recordScan(dependencies, caller, report);
}

/** Returns the real number, the email alias and the address that wrote to it. */
async function useAliases(caller) {
  const [number, contactAddress] = ['+12135550142', createUniqueEmail()];
  await sendForwardingCode(dependencies, caller, {number});
  await verifyNumber(dependencies, caller, {number, code: await readTextedCode(number)});
  const emailAlias = await createTestAlias(caller, 'email');
  const phoneAlias = await createTestAlias(caller, 'phone');
  await deliverMessage(createMessage({from: contactAddress, to: emailAlias.value}));
  await forwardSms(dependencies, {
    id: 'text',
    from: '+12135550143',
    to: phoneAlias.value,
    text: 'Hello',
  });
  return [number, emailAlias.value, contactAddress];
}

/** Returns the caller, and everything that identifies them. */
async function useEveryFeature() {
  const [email, monitoredAddress, mailboxAddress] = Array.from({length: 3}, createUniqueEmail);
  const publicKey = randomBytes(32).toString('base64');
  const caller = await signInToSampleAccount(email);
  await sendSignInCode(dependencies, {ipAddress: '192.0.2.44'}, {email});
  await addAddress(dependencies, caller, {address: monitoredAddress});
  await connectMailboxWithFinding(caller, mailboxAddress);
  await registerPeer(dependencies, caller, {
    device_id: caller.deviceId,
    region_id: 'uk',
    public_key: publicKey,
  });
  await createInvitation(dependencies, caller);
  await applyOnce(dependencies, {userId: caller.userId, key: 'queued'}, async () => ({email}));
  await exportAccount(dependencies, caller);
  const addresses = [email, monitoredAddress, mailboxAddress, ...(await useAliases(caller))];
  return {caller, identifiers: [caller.userId, caller.deviceId, publicKey, ...addresses]};
}

let caller, identifiers, documentsInUse;

beforeAll(async () => {
  ({caller, identifiers} = await useEveryFeature());
  documentsInUse = await readAllDocuments();
});

it('has a TTL policy for exactly the collections whose documents expire', () => {
  const expiringDocuments = documentsInUse.filter(({fields}) => fields?.expires_at);
  const ttlPolicies = indexes.fieldOverrides.filter(({ttl}) => ttl);

  expect(new Set(expiringDocuments.map(getCollectionName))).toEqual(
    new Set(ttlPolicies.map(({collectionGroup}) => collectionGroup)),
  );
});

it('leaves no trace of an account that used every feature', async () => {
  const collectionNames = filterDocumentsContaining(documentsInUse, identifiers).map(
    getCollectionName,
  );
  expect(collectionNames).toEqual(
    expect.arrayContaining([
      'family_invitations',
      'family_links',
      'account_index',
      'alias_contacts',
      'alias_routes',
      'breaches',
      'email_findings',
      'leases',
    ]),
  );

  await requestDeletion(dependencies, caller);
  dependencies.clock.advance(HOUR_MS);
  await enqueueErasures(dependencies);
  const task = dependencies.enqueuedTasks.find(({payload}) => payload.user_id === caller.userId);
  await getDependencies().tasks.enqueue(erasureQueue, task.payload);
  const job = getDeletionJobs(dependencies.firestore).doc(caller.userId);
  await waitUntil(async () => !(await job.get()).exists);

  expect(filterDocumentsContaining(await readAllDocuments(), identifiers)).toEqual([]);
  await expect(dependencies.auth.getUser(caller.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});
