import {DEVICE_ALERTS} from '@porchlight/core/schemas/alert';
import {deviceSchema, MAX_DEVICE_NAME_LENGTH} from '@porchlight/core/schemas/device';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  runTransaction,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import {createSignedInClient, createSignedOutClient} from '../../dev/testing/clients';
import {createTestDependencies} from '../../dev/testing/dependencies';
import {markAccountDeleted} from '../src/account/deletion';
import {endSession} from '../src/auth/endSession';

const dependencies = createTestDependencies();

const DEVICE = {
  platform: 'android',
  name: 'Pixel 9',
  push_token: null,
  safe_mode_on: false,
  adult_filter_on: false,
  vpn_region: null,
  last_contact_at: 1,
};

const FAMILY_LINK = {
  id: 'item',
  user_id: 'owner',
  role: 'protected',
  other_user_id: 'helper',
  other_email: null,
  state: 'pending',
  created_at: 1,
  summary: null,
};

/** For each collection that the owner reads: a document, and a change that the owner may make. */
const OWNER_COLLECTIONS = [
  {
    name: 'devices',
    data: DEVICE,
    change: {
      name: 'Pixel',
      push_token: 'token',
      safe_mode_on: true,
      adult_filter_on: true,
      vpn_region: 'uk',
      last_contact_at: 2,
    },
  },
  {name: 'alerts', data: {read: false, title: 'Title'}, change: {read: true}},
  {
    name: 'mailboxes',
    data: {status: 'connected', last_scanned_at: null},
    change: {status: 'expired', last_scanned_at: 5},
  },
  {name: 'email_findings', data: {user_verdict: 'none'}, change: {user_verdict: 'safe'}},
  {name: 'breaches', data: {resolved: false}, change: {resolved: true}},
  {name: 'aliases', data: {state: 'paused'}},
  {name: 'monitored_emails', data: {verified: false}},
  {name: 'vpn_peers', data: {address: '10.0.0.2'}},
  {name: 'family_links', data: FAMILY_LINK},
];

let owner;
const nonOwners = {};

async function createAccountWithDocuments() {
  const client = await createSignedInClient();
  const batch = dependencies.firestore.batch();
  for (const {name, data} of OWNER_COLLECTIONS) {
    batch.set(dependencies.firestore.doc(`users/${client.userId}/${name}/item`), data);
  }
  await batch.commit();
  return client;
}

async function expectDenied(...operations) {
  const results = await Promise.allSettled(operations);
  expect(results.map(result => result.reason?.code)).toEqual(
    operations.map(() => 'permission-denied'),
  );
}

function getOwnerDocument(path) {
  return doc(owner.firestore, `users/${owner.userId}/${path}`);
}

function createAlert({userId, deviceId}, id, overrides = {}) {
  const fields = {id, user_id: userId, device_id: deviceId, ref_id: 'event', read: false, at: 1};
  return {...fields, ...DEVICE_ALERTS.phishingBlocked, ...overrides};
}

beforeAll(async () => {
  owner = await createAccountWithDocuments();
  const {userId, email} = owner;
  const revoked = await createSignedInClient({email});
  await endSession(dependencies, revoked);
  const device = {id: 'reused-phone', platform: 'ios', name: 'iPhone'};
  const replaced = await createSignedInClient({email, device});
  await createSignedInClient({email, device});
  const withoutClaims = createSignedOutClient();
  await withoutClaims.signIn(await dependencies.auth.createCustomToken(userId));
  const deleted = await createAccountWithDocuments();
  await markAccountDeleted(dependencies, deleted.userId);

  Object.assign(nonOwners, {
    'another user': {...(await createSignedInClient()), userId},
    'a signed-out client': {...createSignedOutClient(), userId, deviceId: 'none'},
    'a revoked session': revoked,
    'a session replaced by a later sign-in': replaced,
    'a token without session claims': {...withoutClaims, userId, deviceId: 'none'},
    'a session of a deleted account': deleted,
  });
});

describe.each([
  'another user',
  'a signed-out client',
  'a revoked session',
  'a session replaced by a later sign-in',
  'a token without session claims',
  'a session of a deleted account',
])('%s', nonOwnerName => {
  it.each(OWNER_COLLECTIONS)('can neither read nor write $name', async ({name, data, change}) => {
    const nonOwner = nonOwners[nonOwnerName];
    const documents = collection(nonOwner.firestore, 'users', nonOwner.userId, name);

    await expectDenied(
      getDoc(doc(documents, 'item')),
      getDocs(documents),
      updateDoc(doc(documents, 'item'), change ?? data),
      setDoc(doc(documents, 'new'), name === 'alerts' ? createAlert(nonOwner, 'new') : data),
    );
  });

  it('can neither read nor write the user', async () => {
    const {firestore, userId} = nonOwners[nonOwnerName];
    const user = doc(firestore, 'users', userId);

    await expectDenied(getDoc(user), updateDoc(user, {plan_status: 'active'}));
  });
});

describe('the owner', () => {
  it('reads the user', async () => {
    const user = await getDoc(doc(owner.firestore, 'users', owner.userId));

    expect(user.get('email')).toBe(owner.email);
  });

  it.each([{plan_status: 'active'}, {deletion_requested_at: 1}, {email: 'other@mail.example'}])(
    'cannot write %j to the user',
    change => expectDenied(updateDoc(doc(owner.firestore, 'users', owner.userId), change)),
  );

  it('cannot delete the user', () =>
    expectDenied(deleteDoc(doc(owner.firestore, 'users', owner.userId))));

  // A device that the server cannot read would stop the summary that a helper sees.
  it('cannot store a device name that deviceSchema refuses', async () => {
    const name = '📱'.repeat(MAX_DEVICE_NAME_LENGTH);
    const reference = getOwnerDocument(`devices/${owner.deviceId}`);

    await Promise.allSettled([updateDoc(reference, {name})]);

    expect(deviceSchema.safeParse((await getDoc(reference)).data()).error).toBeUndefined();
  });

  it.each(OWNER_COLLECTIONS)('lists $name', async ({name}) => {
    const {docs} = await getDocs(collection(owner.firestore, 'users', owner.userId, name));

    expect(docs.map(snapshot => snapshot.id)).toContain('item');
  });

  it.each(OWNER_COLLECTIONS)('cannot add to or delete from $name', ({name, data}) =>
    expectDenied(
      setDoc(getOwnerDocument(`${name}/new`), data),
      deleteDoc(getOwnerDocument(`${name}/item`)),
    ),
  );

  it.each(OWNER_COLLECTIONS.filter(({change}) => change))(
    'updates the open fields of $name',
    async ({name, change}) => {
      await updateDoc(getOwnerDocument(`${name}/item`), change);

      expect((await getDoc(getOwnerDocument(`${name}/item`))).data()).toMatchObject(change);
    },
  );

  it.each([
    ['devices', {platform: 'ios'}],
    ['devices', {name: ''}],
    ['devices', {name: 'x'.repeat(81)}],
    ['devices', {safe_mode_on: 'yes'}],
    ['devices', {last_contact_at: 1.5}],
    ['devices', {last_contact_at: -1}],
    ['devices', {last_contact_at: 9e15}],
    ['devices', {adult_filter_on: 'yes'}],
    ['devices', {push_token: ''}],
    ['devices', {push_token: 5}],
    ['devices', {vpn_region: 'uk/leases'}],
    ['devices', {extra: true}],
    ['alerts', {title: 'Other'}],
    ['alerts', {read: 1}],
    ['mailboxes', {status: 'other'}],
    ['mailboxes', {last_scanned_at: 'now'}],
    ['mailboxes', {address: 'other@mail.example'}],
    ['email_findings', {user_verdict: 'other'}],
    ['email_findings', {risk: 'low'}],
    ['breaches', {resolved: 'yes'}],
    ['breaches', {name: 'Other'}],
    ['aliases', {state: 'active'}],
    ['monitored_emails', {verified: true}],
    ['vpn_peers', {address: '10.0.0.3'}],
    ['family_links', {role: 'helper'}],
  ])('cannot update %s with %j', (name, change) =>
    expectDenied(updateDoc(getOwnerDocument(`${name}/item`), change)),
  );

  it.each([
    'sessions',
    'idempotency_keys',
    'alias_contacts',
    'alias_settings',
    'alias_slots',
    'family_reports',
  ])('has no access to their own %s', name => {
    const document = getOwnerDocument(`${name}/${owner.deviceId}`);
    return expectDenied(getDoc(document), setDoc(document, {session_id: 'chosen'}));
  });

  it.each([
    'users',
    'account_index',
    'verification_codes',
    'rate_limits',
    'deletion_jobs',
    'breach_catalog',
    'breached_addresses',
    'alias_routes',
    'alias_numbers',
    'family_invitations',
    'app_threat_lists',
    'vpn_regions',
    'vpn_regions/uk/leases',
    'blocklist',
    'blocklist/feeds/statuses',
    'blocklist_files',
    'blocklist_files/file/chunks',
    'any_other_collection',
  ])('has no access to the collection %s', name => {
    const documents = collection(owner.firestore, name);
    return expectDenied(getDocs(documents), getDoc(doc(documents)), setDoc(doc(documents), {}));
  });

  it('cannot query across accounts', () =>
    expectDenied(getDocs(collectionGroup(owner.firestore, 'alerts'))));
});

describe('an alert that a phone creates', () => {
  it.each(Object.keys(DEVICE_ALERTS))('may be %s, in a transaction', async kind => {
    const reference = getOwnerDocument(`alerts/${kind}`);

    await runTransaction(owner.firestore, async transaction => {
      await transaction.get(reference);
      transaction.set(reference, createAlert(owner, kind, DEVICE_ALERTS[kind]));
    });

    expect((await getDoc(reference)).get('title')).toBe(DEVICE_ALERTS[kind].title);
  });

  it.each([
    {title: 'bad.test was blocked'},
    {severity: 'critical'},
    {source: 'breach'},
    {ref_id: 'bad.test'},
    {device_id: 'another-phone'},
    {device_id: null},
    {user_id: 'another-user'},
    {id: 'another-id'},
    {read: 'no'},
    {at: 'now'},
    {domain: 'bad.test'},
  ])('is refused with %j', overrides =>
    expectDenied(setDoc(getOwnerDocument('alerts/new'), createAlert(owner, 'new', overrides))),
  );

  it('is refused under an id that could hold a domain', () =>
    expectDenied(setDoc(getOwnerDocument('alerts/bad.test'), createAlert(owner, 'bad.test'))));
});
