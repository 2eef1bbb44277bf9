import {requestCodeCallable, verifyCodeCallable} from '@porchlight/core/api/auth';
import {userSchema} from '@porchlight/core/schemas/user';
import {doc, getDoc} from 'firebase/firestore/lite';
import {createSignedInClient, createSignedOutClient} from '../../../../dev/testing/clients';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {DEV_SERVER_URL, findCode, readMail, readMailedCode} from '../../../../dev/testing/mail';
import {
  createDeviceIdentity,
  createTestUser,
  createUniqueEmail,
} from '../../../../dev/testing/users';
import {runCallable} from '../../../__tests__/runCallable';
import {getUserCollection} from '../../shared/documents';
import {signOutDevice} from '../entryPoints';
import {sendSignInCode, signInWithCode} from '../signIn';

const CALLER = {ipAddress: '192.0.2.1'};
const SESSION_REVOKED = {code: 'unauthenticated', details: {reason: 'session_revoked'}};

async function signInInProcess(dependencies, email, device) {
  await sendSignInCode(dependencies, CALLER, {email});
  const code = findCode(dependencies.sentMail.at(-1).text);
  await signInWithCode(dependencies, CALLER, {email, code, device});
}

function signOut(client, deviceId = client.deviceId) {
  return runCallable(signOutDevice, client, {device_id: deviceId});
}

describe('requestCode and verifyCode', () => {
  it('signs in with an address and a code as people paste them', async () => {
    const client = createSignedOutClient();
    const email = createUniqueEmail();
    await client.call(requestCodeCallable, {email: ` ${email.toUpperCase()}\n`});
    const code = await readMailedCode(email);

    const response = await client.call(verifyCodeCallable, {
      email: `${email} `,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
      device: createDeviceIdentity(),
    });
    await client.signIn(response.custom_token);

    const {uid} = await createTestDependencies().auth.verifyIdToken(await client.getIdToken());
    const user = userSchema.parse((await getDoc(doc(client.firestore, 'users', uid))).data());
    expect(user).toMatchObject({email, plan_status: 'none', deletion_requested_at: null});
  });

  it('mails a branded message that says never to share the code', async () => {
    const email = createUniqueEmail();

    await createSignedOutClient().call(requestCodeCallable, {email});

    const [mail] = await readMail(email);
    expect(mail.subject).toBe('Your Porchlight sign-in code');
    expect(mail.text).toContain('Never share this code');
    expect(mail.html).toContain(findCode(mail.text));
  });

  it('answers alike whether or not the account exists', async () => {
    const client = createSignedOutClient();
    const {email} = await createTestUser();

    const knownResponse = await client.call(requestCodeCallable, {email});
    const unknownResponse = await client.call(requestCodeCallable, {email: createUniqueEmail()});

    expect(knownResponse).toEqual(unknownResponse);
  });

  it.each([
    {request: {email: 'shop@alias.example'}, reason: 'alias_address'},
    {request: {email: 'shop@Reply.Alias.Example'}, reason: 'alias_address'},
    {request: {email: 'not an address'}, reason: 'invalid_request'},
    {request: {email: 'a@mail.example,b@mail.example'}, reason: 'invalid_request'},
    {request: {email: 'a@mail.example', extra: true}, reason: 'invalid_request'},
    {request: null, reason: 'invalid_request'},
    {request: {email: 'a'.repeat(20_000)}, reason: 'request_too_large'},
  ])('refuses an invalid request with $reason (case $#)', async ({request, reason}) => {
    const call = createSignedOutClient().call(requestCodeCallable, request);

    await expect(call).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      details: {reason},
    });
  });
});

describe('the mail about a new phone', () => {
  it('is sent when another phone signs in, with the name escaped', async () => {
    const dependencies = createTestDependencies();
    const {email} = await createTestUser();

    await signInInProcess(dependencies, email, createDeviceIdentity({name: '<b>Pixel</b>'}));

    const mail = dependencies.sentMail.at(-1);
    expect(mail.subject).toBe('A new phone signed in to your Porchlight account');
    expect(mail.html).toContain('&lt;b&gt;Pixel&lt;/b&gt;');
  });

  it('is not sent for a phone that is already listed', async () => {
    const dependencies = createTestDependencies();
    const {email, deviceId} = await createTestUser();

    await signInInProcess(dependencies, email, createDeviceIdentity({id: deviceId}));

    expect(dependencies.sentMail).toHaveLength(1);
  });
});

describe('signOutDevice', () => {
  it('revokes the session and removes the device document', async () => {
    const client = await createSignedInClient();

    await signOut(client);

    await expect(signOut(client)).rejects.toMatchObject(SESSION_REVOKED);
    const {firestore} = createTestDependencies();
    expect((await getUserCollection(firestore, client.userId, 'devices').get()).size).toBe(0);
  });

  it('signs out another phone of the account and keeps this one', async () => {
    const client = await createSignedInClient();
    const otherPhone = await createSignedInClient({email: client.email});

    await signOut(client, otherPhone.deviceId);

    await expect(signOut(otherPhone)).rejects.toMatchObject(SESSION_REVOKED);
    await expect(signOut(client)).resolves.toEqual({});
  });

  it('accepts a new sign-in on the same phone at once, and still refuses the old token', async () => {
    const client = await createSignedInClient();
    await signOut(client);

    const device = createDeviceIdentity({id: client.deviceId});
    const newClient = await createSignedInClient({email: client.email, device});

    await expect(signOut(client)).rejects.toMatchObject(SESSION_REVOKED);
    await expect(signOut(newClient)).resolves.toEqual({});
  });

  it('applies a queued request once', async () => {
    const client = await createSignedInClient();
    const device = createDeviceIdentity();
    const request = {device_id: device.id, idempotency_key: 'action-1'};
    await runCallable(signOutDevice, client, request);
    const laterPhone = await createSignedInClient({email: client.email, device});

    await runCallable(signOutDevice, client, request);

    await expect(signOut(laterPhone)).resolves.toEqual({});
  });
});

it('replaces the sample account each time it is requested', async () => {
  const body = JSON.stringify({device: createDeviceIdentity(), email: createUniqueEmail()});
  async function signInToSampleAccount() {
    const headers = {'Content-Type': 'application/json'};
    const response = await fetch(`${DEV_SERVER_URL}/sample-account`, {
      method: 'POST',
      headers,
      body,
    });
    const client = createSignedOutClient();
    await client.signIn((await response.json()).custom_token);
    return client;
  }
  const firstClient = await signInToSampleAccount();

  const secondClient = await signInToSampleAccount();

  await expect(signOut(firstClient, 'phone')).rejects.toMatchObject(SESSION_REVOKED);
  await expect(signOut(secondClient, 'phone')).resolves.toEqual({});
});
