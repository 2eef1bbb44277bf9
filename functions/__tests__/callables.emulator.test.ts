import {randomBytes} from 'node:crypto';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {createTestAlias} from '../../dev/testing/aliases';
import {createSignedInClient} from '../../dev/testing/clients';
import {createTestDependencies, isolateDatabase} from '../../dev/testing/dependencies';
import {createTestUser} from '../../dev/testing/users';
import {erasureQueue} from '../src/account/deleteMyData';
import {signOutQueue} from '../src/auth/signOut';
import {publishBreach} from '../src/breaches/__tests__/fixtures';
import {breachCheckQueue} from '../src/breaches/dailyCheck';
import {addAddress} from '../src/breaches/monitoredEmails';
import {saveMailbox} from '../src/email-security/mailboxes';
import {recordScan} from '../src/email-security/recordScan';
import {requestLink} from '../src/family/__tests__/fixtures';
import {contactCheckQueue} from '../src/family/contactCheck';
import * as entryPoints from '../src/index';
import {getUserReference} from '../src/shared/documents';
import {noticeQueue} from '../src/shared/notices';
import {saveRegion} from '../src/vpn/regions';
import {registerPeer} from '../src/vpn/registerPeer';
import {createReportedFinding, readUserCollection} from './fixtures';
import {runCallable} from './runCallable';

isolateDatabase();
const dependencies = createTestDependencies();
const createKey = () => randomBytes(32).toString('base64');

const PUBLIC_NAMES = ['requestCode', 'verifyCode'];
const API_DIRECTORY = path.join(__dirname, '../../core/api');
const CONTRACTS = readdirSync(API_DIRECTORY)
  .flatMap(fileName => Object.values(jest.requireActual(path.join(API_DIRECTORY, fileName))))
  .filter(value => value.requestSchema);

/** Read from the deployed exports, so that a new callable fails here until it has a request below. */
const CALLABLE_NAMES = Object.keys(entryPoints).filter(
  name => entryPoints[name].__endpoint?.callableTrigger,
);

/** A valid request for each callable. The tests of ownership replace each id with another user's. */
const REQUESTS = {
  requestCode: {email: 'ann@mail.example'},
  verifyCode: {
    email: 'ann@mail.example',
    code: '123456',
    device: {id: 'id', platform: 'ios', name: 'iPhone'},
  },
  signOutDevice: {device_id: 'id'},
  exportMyData: {},
  markAlertsRead: {ids: ['id'], notices_until: 0},
  deleteMyData: {confirmation: 'DELETE'},
  addMonitoredEmail: {address: 'ann@mail.example'},
  verifyMonitoredEmail: {address: 'ann@mail.example', code: '123456'},
  removeMonitoredEmail: {monitored_email_id: 'id'},
  checkMyBreaches: {},
  getAppThreatList: {known_version: ''},
  listVpnRegions: {},
  registerVpnPeer: {device_id: 'id', region_id: 'uk', public_key: createKey()},
  removeVpnPeer: {device_id: 'id'},
  addMailbox: {provider: 'gmail', address: 'ann@mail.example'},
  removeMailbox: {mailbox_id: 'id'},
  scanMailbox: {mailbox_id: 'id', findings: [createReportedFinding()], scan_status: 'completed'},
  createFamilyInvitation: {},
  acceptFamilyInvitation: {code: '7KQ4M2XD'},
  confirmFamilyLink: {link_id: 'id'},
  endFamilyLink: {link_id: 'id'},
  reportFamilyStatus: {status: 'protected', protections: {vpn: true}},
  createAlias: {alias_id: 'id', type: 'email', label: 'Shop'},
  updateAlias: {alias_id: 'id', state: 'deleted', label: 'Shop'},
  requestForwardingCode: {number: '+12025550142'},
  verifyForwardingNumber: {number: '+12025550142', code: '123456'},
};

/** Returns copies of `value` that each have one malformed or unknown field, at any depth. */
function listMalformedVariants(value) {
  if (typeof value !== 'object') {
    const outOfRange = typeof value === 'number' ? [-1, 9e15] : ['a/'.repeat(300)];
    return [{}, ...outOfRange, ...(value === 'id' ? ['', '..', 'id/alerts/id'] : [])];
  }
  const replaceField = (key, field) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: field});
  return [
    null,
    Array.isArray(value) ? {} : replaceField('user_id', 'id'),
    ...Object.entries(value).flatMap(([key, field]) =>
      listMalformedVariants(field).map(variant => replaceField(key, variant)),
    ),
  ];
}

let client;

beforeAll(async () => {
  client = await createSignedInClient();
});

describe.each(CALLABLE_NAMES)('%s', name => {
  const runRequest = request => runCallable(entryPoints[name], client, request);

  it('has a contract of its name, which accepts its sample request', () => {
    const {requestSchema} = CONTRACTS.find(contract => contract.name === name);

    expect(requestSchema.safeParse(REQUESTS[name]).error).toBeUndefined();
  });

  it('refuses an oversize request', async () => {
    await expect(runRequest({padding: 'a'.repeat(128 * 1024)})).rejects.toMatchObject({
      details: {reason: 'request_too_large'},
    });
  });

  it('refuses each malformed or unknown field', async () => {
    const requests = [['text'], ...listMalformedVariants(REQUESTS[name])];

    const results = await Promise.allSettled(requests.map(runRequest));

    const isRefused = index => results[index].reason?.details?.reason === 'invalid_request';
    expect(requests.filter((_request, index) => !isRefused(index))).toEqual([]);
  });
});

it.each(CALLABLE_NAMES.filter(name => !PUBLIC_NAMES.includes(name)))(
  '%s refuses a caller who is not signed in',
  async name => {
    await expect(runCallable(entryPoints[name], null, REQUESTS[name])).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

it.each([noticeQueue, signOutQueue, erasureQueue, breachCheckQueue, contactCheckQueue])(
  'deploys a task function named $name',
  ({name}) => {
    expect(entryPoints[name].__endpoint.taskQueueTrigger).toBeDefined();
  },
);

describe('another user’s id', () => {
  let owner, ownerIds;

  async function readOwnerDocuments() {
    const {firestore} = dependencies;
    const collections = await getUserReference(firestore, owner.userId).listCollections();
    const queries = [...collections, firestore.collectionGroup('leases')];
    const snapshots = await Promise.all(queries.map(query => query.get()));
    return snapshots.flatMap(({docs}) => docs.map(({ref, updateTime}) => [ref.path, updateTime]));
  }

  beforeAll(async () => {
    owner = await createTestUser();
    const region = {id: 'uk', name: 'UK', country_code: 'GB', endpoint: '203.0.113.2:51820'};
    await saveRegion(dependencies, {...region, server_public_key: createKey()});
    const peer = {device_id: owner.deviceId, region_id: 'uk', public_key: createKey()};
    await registerPeer(dependencies, owner, peer);
    await publishBreach(dependencies, [owner.email]);
    await addAddress(dependencies, owner, {address: owner.email});
    const [monitoredEmail] = await readUserCollection(dependencies, owner, 'monitored_emails');
    const {mailbox} = await saveMailbox(dependencies, owner, REQUESTS.addMailbox);
    await recordScan(dependencies, owner, {...REQUESTS.scanMailbox, mailbox_id: mailbox.id});
    ownerIds = {
      ...(await requestLink(dependencies, owner, await createTestUser())),
      device_id: owner.deviceId,
      monitored_email_id: monitoredEmail.id,
      mailbox_id: mailbox.id,
      alias_id: (await createTestAlias(owner)).id,
    };
  });

  it.each(
    Object.entries(REQUESTS).flatMap(([name, request]) =>
      Object.keys(request).flatMap(field => (request[field] === 'id' ? [[name, field]] : [])),
    ),
  )('neither changes nor reveals anything of theirs as %s’s %s', async (name, field) => {
    const documents = await readOwnerDocuments();
    const request = {...REQUESTS[name], [field]: ownerIds[field]};

    const outcome = await runCallable(entryPoints[name], client, request).catch(
      error => error.details.reason,
    );

    expect(outcome).not.toBe('invalid_request');
    expect(JSON.stringify(outcome)).not.toContain(owner.userId);
    expect(await readOwnerDocuments()).toEqual(documents);
  });

  it('does not replay their response as an idempotency key', async () => {
    const request = {idempotency_key: 'key'};
    await runCallable(entryPoints.exportMyData, await createSignedInClient(), request);

    const {user} = await runCallable(entryPoints.exportMyData, client, request);

    expect(user.id).toBe(client.userId);
  });
});
