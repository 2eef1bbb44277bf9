import {randomUUID} from 'node:crypto';
import {createFictionalNumber} from '../../../../dev/aliases/settings';
import {createTestAlias, createUserWithNumber, readAlias} from '../../../../dev/testing/aliases';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {
  createConcurrentFirestore,
  createTestDependencies,
} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {runCallable} from '../../../__tests__/runCallable';
import {markAccountDeleted} from '../../account/deletion';
import {exportAccount} from '../../account/exportMyData';
import {addAlias} from '../createAlias';
import {findAlias, getAliases, getRouteId, getRouteReference} from '../documents';
import {createAlias} from '../entryPoints';
import * as addresses from '../generateAddress';
import {addPoolNumbers, QUARANTINE_MS, removePoolNumber} from '../sms/numberPool';
import {changeAlias} from '../updateAlias';

jest.mock('../generateAddress', () => ({
  generateAddress: jest.fn(jest.requireActual('../generateAddress').generateAddress),
}));

const dependencies = createTestDependencies();
const {firestore} = dependencies;
const LIMIT_ERROR = {details: {reason: 'alias_limit'}};

const setState = (user, alias, state) =>
  changeAlias(dependencies, user, {alias_id: alias.id, state});

async function createConcurrently(user, type, count, overrides = {}) {
  const results = await Promise.allSettled(
    Array.from({length: count}, () =>
      addAlias({...dependencies, ...overrides}, user, {alias_id: randomUUID(), type, label: null}),
    ),
  );
  return {
    aliases: results.flatMap(({value}) => value?.alias ?? []),
    reasons: results.flatMap(({reason}) => (reason ? (reason.details?.reason ?? reason) : [])),
  };
}

it('creates an active alias with a clean label', async () => {
  const client = await createSignedInClient();

  const request = {alias_id: randomUUID(), type: 'email', label: '  Garden\n shop '};
  const {alias} = await runCallable(createAlias, client, request);

  expect(alias).toMatchObject({label: 'Garden shop', forward_to: client.email, state: 'active'});
  expect(alias.value).toMatch(/^[a-z]+\.[a-z]+\.[a-z]+[2-9]{3}@alias\.example$/);
});

describe('the email limit', () => {
  let user;
  let result;

  beforeAll(async () => {
    user = await createTestUser();
    result = await createConcurrently(user, 'email', 30, {firestore: createConcurrentFirestore()});
  });

  it('admits exactly 10 of 30 concurrent requests', async () => {
    expect(result.reasons).toEqual(Array(20).fill('alias_limit'));
    expect((await getAliases(firestore, user.userId).get()).size).toBe(10);
  });

  it('answers a repeated request with the same alias', async () => {
    const [alias] = result.aliases;

    const response = await addAlias(dependencies, user, {
      alias_id: alias.id,
      type: 'email',
      label: null,
    });

    expect(response.alias).toEqual(alias);
  });

  it('counts only active aliases, and so refuses to resume at the limit', async () => {
    const [alias] = result.aliases;
    await setState(user, alias, 'paused');
    const replacement = await createTestAlias(user);

    await expect(setState(user, alias, 'active')).rejects.toMatchObject(LIMIT_ERROR);
    await setState(user, replacement, 'deleted');
    await setState(user, alias, 'active');
    await expect(createTestAlias(user)).rejects.toMatchObject(LIMIT_ERROR);
  });
});

it('relabels without changing the state', async () => {
  const user = await createTestUser();
  const alias = await createTestAlias(user);
  await setState(user, alias, 'paused');

  await changeAlias(dependencies, user, {alias_id: alias.id, label: 'Bank'});

  expect(await readAlias(alias)).toMatchObject({label: 'Bank', state: 'paused'});
});

it('never restores or reissues a deleted address, whose tombstone has no owner', async () => {
  const user = await createTestUser();
  const alias = await createTestAlias(user);

  await setState(user, alias, 'deleted');

  const tombstone = await getRouteReference(firestore, getRouteId(alias.value)).get();
  expect(tombstone.data()).toEqual({owner: null});
  await expect(setState(user, alias, 'active')).rejects.toMatchObject({
    details: {reason: 'alias_not_found'},
  });
  addresses.generateAddress.mockReturnValueOnce(alias.value);
  expect((await createTestAlias(user)).value).not.toBe(alias.value);
});

it('stops routing as soon as the account is marked as deleted', async () => {
  const user = await createTestUser();
  const alias = await createTestAlias(user);

  await markAccountDeleted(dependencies, user.userId);

  expect(await findAlias(dependencies, getRouteId(alias.value))).toBeNull();
});

describe('phone aliases', () => {
  const REAL_NUMBER = createFictionalNumber(617, 0);

  it('need a verified number', async () => {
    await expect(createTestAlias(await createTestUser(), 'phone')).rejects.toMatchObject({
      details: {reason: 'forwarding_number_required'},
    });
  });

  it('are limited to 2 under concurrent requests, paused ones included', async () => {
    const user = await createUserWithNumber(REAL_NUMBER);

    const {aliases, reasons} = await createConcurrently(user, 'phone', 3);
    await setState(user, aliases[0], 'paused');

    expect(reasons).toEqual(['alias_limit']);
    expect(aliases[0].value).not.toBe(aliases[1].value);
    await expect(createTestAlias(user, 'phone')).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('reuse a number only after its quarantine, which no operator command shortens', async () => {
    const poolEntry = {number: createFictionalNumber(416, 0), country: 'CA'};
    const user = await createUserWithNumber(createFictionalNumber(416, 1), 'CA');
    await addPoolNumbers(dependencies, [poolEntry]);
    await setState(user, await createTestAlias(user, 'phone'), 'deleted');

    expect(await addPoolNumbers(dependencies, [poolEntry])).toBe(0);
    await expect(removePoolNumber(dependencies, poolEntry.number)).rejects.toThrow(/quarantined/);
    await expect(createTestAlias(user, 'phone')).rejects.toMatchObject({
      details: {reason: 'number_pool_empty'},
    });
    const later = createTestDependencies();
    later.clock.advance(QUARANTINE_MS);
    expect((await createTestAlias(user, 'phone', later)).value).toBe(poolEntry.number);
  });

  it('put the verified number in the export', async () => {
    const user = await createUserWithNumber(REAL_NUMBER);

    expect(await exportAccount(dependencies, user)).toMatchObject({
      forwarding_number: {number: REAL_NUMBER},
      alias_contacts: [],
    });
  });
});
