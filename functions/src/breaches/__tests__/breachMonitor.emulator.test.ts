import {getFirestore} from 'firebase-admin/firestore';
import {signInWithoutCode} from '../../../../dev/sample-data/accounts';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {findCode} from '../../../../dev/testing/mail';
import {createTestUser, createUniqueEmail} from '../../../../dev/testing/users';
import {readUserCollection} from '../../../__tests__/fixtures';
import {breachCheckQueue, checkAddressBatch, enqueueBreachChecks} from '../dailyCheck';
import {addAddress, checkUserAddresses, removeAddress, verifyAddress} from '../monitoredEmails';
import {publishBreach} from './fixtures';

jest.mock('firebase-functions/logger');

let dependencies;
let user;

beforeEach(async () => {
  dependencies = createTestDependencies();
  user = await createTestUser();
});

const readCollection = name => readUserCollection(dependencies, user, name);
const addUserAddress = address => addAddress(dependencies, user, {address});
const runCheck = () => checkUserAddresses(dependencies, user);
const getLastCode = () => findCode(dependencies.sentMail.at(-1).text);

describe('adding an address', () => {
  it('checks and reveals nothing until the code is entered', async () => {
    const address = createUniqueEmail();
    await publishBreach(dependencies, [address]);

    await addUserAddress(address);
    await runCheck();

    expect(await readCollection('monitored_emails')).toMatchObject([
      {verified: false, last_checked_at: null, known_breach_ids: []},
    ]);
    expect(await readCollection('breaches')).toEqual([]);
  });

  it('checks the address when its code is entered', async () => {
    const address = createUniqueEmail();
    await publishBreach(dependencies, [address.toUpperCase()]);
    await addUserAddress(address);

    await verifyAddress(dependencies, user, {address, code: getLastCode()});

    expect(await readCollection('breaches')).toMatchObject([{name: 'Test Shop', resolved: false}]);
  });

  it("refuses a code that was sent for another account's request", async () => {
    const address = createUniqueEmail();
    await addUserAddress(address);
    dependencies.clock.advance(60_000);
    await addAddress(dependencies, await createTestUser(), {address});

    const attempt = verifyAddress(dependencies, user, {address, code: getLastCode()});

    await expect(attempt).rejects.toMatchObject({details: {reason: 'code_incorrect'}});
  });

  it('needs no second code for the sign-in address', async () => {
    expect(await addUserAddress(user.email)).toEqual({state: 'verified'});

    const [email] = await readCollection('monitored_emails');
    expect(email.last_checked_at).toBe(dependencies.clock.now());
    expect(email.checked_breach_count).toBeGreaterThan(0);
  });

  it('refuses a duplicate', async () => {
    await addUserAddress(user.email);

    await expect(addUserAddress(user.email)).rejects.toMatchObject({
      details: {reason: 'already_monitored'},
    });
  });

  it('refuses the sixth address', async () => {
    for (let index = 0; index < 5; index++) {
      await addUserAddress(createUniqueEmail());
    }

    await expect(addUserAddress(createUniqueEmail())).rejects.toMatchObject({
      details: {reason: 'monitored_email_limit'},
    });
  });
});

describe('a check', () => {
  beforeEach(async () => {
    await addUserAddress(user.email);
    await publishBreach(dependencies, [user.email]);
  });

  it('writes one card and one critical alert and sends one mail, also when run concurrently', async () => {
    await Promise.all([runCheck(), runCheck()]);
    await runCheck();

    const cards = await readCollection('breaches');
    expect(cards).toHaveLength(1);
    expect(await readCollection('alerts')).toMatchObject([
      {severity: 'critical', ref_id: cards[0].id},
    ]);
    expect(dependencies.sentMail).toMatchObject([{to: user.email}]);
  });

  it('sends one mail for several breaches', async () => {
    await publishBreach(dependencies, [user.email]);

    expect(await runCheck()).toEqual({new_breach_count: 2});

    expect(dependencies.sentMail).toMatchObject([{subject: 'Your email was in 2 data leaks'}]);
  });

  it('names a sensitive breach in neither its alert nor the mail', async () => {
    await publishBreach(dependencies, [user.email], {name: 'Private Club', is_sensitive: true});

    await runCheck();

    expect(JSON.stringify([await readCollection('alerts'), dependencies.sentMail])).not.toContain(
      'Private',
    );
  });

  it('sends a mail that could be neither sent nor queued at the next check, once', async () => {
    const mailer = {send: () => Promise.reject(new Error())};
    const tasks = {enqueue: () => Promise.reject(new Error())};
    await checkUserAddresses({...dependencies, mailer, tasks}, user);

    await runCheck();
    await runCheck();

    expect(dependencies.sentMail).toHaveLength(1);
  });

  it('is undone by removing the address', async () => {
    await runCheck();
    const [{id}] = await readCollection('monitored_emails');

    await removeAddress(dependencies, user, {monitored_email_id: id});

    const remaining = await Promise.all(
      ['monitored_emails', 'breaches', 'alerts'].map(readCollection),
    );
    expect(remaining.flat()).toEqual([]);
  });

  it('runs in the task that the daily job enqueues', async () => {
    await enqueueBreachChecks(dependencies);
    const emails = dependencies.enqueuedTasks
      .flatMap(task => task.payload.emails)
      .filter(email => email.user_id === user.userId);

    await checkAddressBatch(dependencies, breachCheckQueue.payloadSchema.parse({emails}));

    expect(await readCollection('breaches')).toMatchObject([{name: 'Test Shop'}]);
  });
});

it('records no check against an empty corpus', async () => {
  dependencies.firestore = getFirestore('empty-corpus');
  user = {...user, ...(await signInWithoutCode(dependencies, user.email, {id: 'phone'}))};

  await addUserAddress(user.email);

  await expect(runCheck()).rejects.toMatchObject({details: {reason: 'corpus_empty'}});
  expect(await readCollection('monitored_emails')).toMatchObject([
    {verified: true, last_checked_at: null},
  ]);
});
