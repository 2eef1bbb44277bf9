import {HOUR_MS} from '@porchlight/core/time';
import {doc, getDoc} from 'firebase/firestore/lite';
import {createSignedInClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {readUserCollection} from '../../../__tests__/fixtures';
import {runCallable} from '../../../__tests__/runCallable';
import {publishBreach} from '../../breaches/__tests__/fixtures';
import {addAddress} from '../../breaches/monitoredEmails';
import {getUserReference} from '../../shared/documents';
import {enqueueErasures, requestDeletion} from '../deleteMyData';
import {eraseAccount} from '../deletion';
import {deleteMyData, exportMyData} from '../entryPoints';
import {exportAccount} from '../exportMyData';

jest.mock('firebase-functions/logger');

let dependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

const readUser = async ({userId}) =>
  (await getUserReference(dependencies.firestore, userId).get()).data();

async function isErasureEnqueued({userId}) {
  dependencies.enqueuedTasks.length = 0;
  await enqueueErasures(dependencies);
  return dependencies.enqueuedTasks.some(task => task.payload.user_id === userId);
}

describe('deleteMyData', () => {
  it('makes functions and rules refuse a second phone straight away', async () => {
    const client = await createSignedInClient();
    const secondPhone = await createSignedInClient({email: client.email});

    await runCallable(deleteMyData, client, {confirmation: 'DELETE'});

    await expect(runCallable(exportMyData, secondPhone, {})).rejects.toMatchObject({
      details: {reason: 'session_revoked'},
    });
    await expect(getDoc(doc(secondPhone.firestore, 'users', client.userId))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('changes nothing without the confirmation', async () => {
    const client = await createSignedInClient();

    await expect(runCallable(deleteMyData, client, {confirmation: 'yes'})).rejects.toThrow();

    expect((await readUser(client)).deletion_requested_at).toBeNull();
  });

  it('sets deletion_requested_at, and stops phones and breach checks at once', async () => {
    const user = await createTestUser();
    await addAddress(dependencies, user, {address: user.email});

    await requestDeletion(dependencies, user);

    expect((await readUser(user)).deletion_requested_at).toBe(dependencies.clock.now());
    expect(await readUserCollection(dependencies, user, 'devices')).toEqual([]);
    expect(await readUserCollection(dependencies, user, 'monitored_emails')).toEqual([]);
  });

  it('hands a failed stop to the retrying task', async () => {
    const user = await createTestUser();
    const auth = {revokeRefreshTokens: () => Promise.reject(new Error())};

    await requestDeletion({...dependencies, auth}, user);

    expect(dependencies.enqueuedTasks).toMatchObject([{payload: {user_id: user.userId}}]);
  });
});

describe('the erasure job', () => {
  it('is enqueued from an hour after the request until it succeeds', async () => {
    const user = await createTestUser();
    await requestDeletion(dependencies, user);
    expect(await isErasureEnqueued(user)).toBe(false);
    dependencies.clock.advance(HOUR_MS);
    const auth = {
      revokeRefreshTokens: async () => {},
      deleteUser: () => Promise.reject(new Error()),
    };

    await expect(eraseAccount({...dependencies, auth}, user.userId)).rejects.toThrow();
    expect(await isErasureEnqueued(user)).toBe(true);

    await eraseAccount(dependencies, user.userId);
    expect(await isErasureEnqueued(user)).toBe(false);
  });

  it('leaves an account that asked for no deletion', async () => {
    const user = await createTestUser();

    await eraseAccount(dependencies, user.userId);

    expect(await readUser(user)).toBeDefined();
  });

  it('leaves the new, empty account of someone who signed in again before it ran', async () => {
    const oldUser = await createTestUser();
    await publishBreach(dependencies, [oldUser.email]);
    await addAddress(dependencies, oldUser, {address: oldUser.email});
    await requestDeletion(dependencies, oldUser);

    const newUser = await createTestUser({email: oldUser.email});
    await eraseAccount(dependencies, oldUser.userId);

    expect(await readUser(oldUser)).toBeUndefined();
    expect(await exportAccount(dependencies, newUser)).toMatchObject({
      user: {email: oldUser.email, deletion_requested_at: null},
      breaches: [],
    });
    expect((await createTestUser({email: oldUser.email})).userId).toBe(newUser.userId);
  });
});

it("exports the account's data without its sessions", async () => {
  const user = await createTestUser();
  await publishBreach(dependencies, [user.email]);
  await addAddress(dependencies, user, {address: user.email});

  const data = await exportAccount(dependencies, user);

  expect(data).toMatchObject({
    user: {email: user.email},
    devices: [{id: user.deviceId}],
    monitored_emails: [{address: user.email}],
    breaches: [{name: 'Test Shop'}],
    alerts: [{source: 'breach'}],
  });
  expect(JSON.stringify(data)).not.toContain('session_id');
});
