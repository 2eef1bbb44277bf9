import {randomUUID} from 'node:crypto';
import {DEVICE_ALERTS} from '@porchlight/core/schemas/alert';
import {MINUTE_MS} from '@porchlight/core/time';
import {createFictionalNumber} from '../../dev/aliases/settings';
import {createTestAlias, createUserWithNumber, readAlias} from '../../dev/testing/aliases';
import {createTestDependencies, isolateDatabase} from '../../dev/testing/dependencies';
import {runDuringOutage} from '../../dev/testing/firestoreOutage';
import {findCode} from '../../dev/testing/mail';
import {createDeviceIdentity, createTestUser} from '../../dev/testing/users';
import {requestDeletion} from '../src/account/deleteMyData';
import {createMessage, deliverMessage} from '../src/aliases/__tests__/mailFixtures';
import {addAlias} from '../src/aliases/createAlias';
import {forwardSms} from '../src/aliases/sms/forwardSms';
import {addPoolNumbers} from '../src/aliases/sms/numberPool';
import {changeAlias} from '../src/aliases/updateAlias';
import {sendSignInCode, signInWithCode} from '../src/auth/signIn';
import {requestSignOut, resumeSignOut} from '../src/auth/signOut';
import {publishBreach} from '../src/breaches/__tests__/fixtures';
import {addAddress, checkUserAddresses} from '../src/breaches/monitoredEmails';
import {saveMailbox} from '../src/email-security/mailboxes';
import {recordScan} from '../src/email-security/recordScan';
import {createFamily} from '../src/family/__tests__/fixtures';
import {acceptInvitation, createInvitation} from '../src/family/invitations';
import {handleAlertChange} from '../src/family/relativeEvents';
import {sendNotice, sendQueuedNotice} from '../src/shared/notices';
import {createReportedFinding, readUserCollection} from './fixtures';

jest.mock('firebase-functions/logger');
isolateDatabase();

/** After the lease of an idempotency key, and within the lifetime of a code. */
const RETRY_DELAY_MS = 5 * MINUTE_MS;
const TASK_HANDLERS = {resendNotice: sendQueuedNotice, finishSignOut: resumeSignOut};

let dependencies;
let numberIndex = 0;

const countDocuments = async (user, name) =>
  (await readUserCollection(dependencies, user, name)).length;
const countMail = () => dependencies.sentMail.length;

async function createPhoneAlias() {
  const number = createFictionalNumber(202, numberIndex++);
  await addPoolNumbers(dependencies, [{number, country: 'US'}]);
  const user = await createUserWithNumber(createFictionalNumber(212, 0));
  return {user, alias: await createTestAlias(user, 'phone')};
}

/** Each prepares a request, and returns it with a count of each effect, which must come to 1. */
const MAILING_SCENARIOS = {
  async 'a sign-in on a second phone'() {
    const {email} = await createTestUser();
    const caller = {ipAddress: randomUUID()};
    await sendSignInCode(dependencies, caller, {email});
    const code = findCode(dependencies.sentMail.pop().text);
    return {
      run: () =>
        signInWithCode(dependencies, caller, {email, code, device: createDeviceIdentity()}),
      countEffects: () => [countMail()],
    };
  },
  async 'mail to an alias'() {
    const message = createMessage({to: (await createTestAlias(await createTestUser())).value});
    return {
      run: async () => expect(await deliverMessage(message, dependencies)).toMatch(/^250/),
      countEffects: () => [countMail()],
    };
  },
  async 'a breach check'() {
    const user = await createTestUser();
    await addAddress(dependencies, user, {address: user.email});
    await publishBreach(dependencies, [user.email]);
    return {
      run: () => checkUserAddresses(dependencies, user),
      countEffects: () => [countMail(), countDocuments(user, 'alerts')],
    };
  },
  async 'a scan report'() {
    const user = await createTestUser();
    const {mailbox} = await saveMailbox(dependencies, user, {provider: 'gmail', address: 'ann'});
    const findings = [createReportedFinding()];
    const report = {mailbox_id: mailbox.id, findings, scan_status: 'in_progress'};
    return {
      run: () => recordScan(dependencies, user, report),
      countEffects: () => [countMail(), countDocuments(user, 'alerts')],
    };
  },
  async 'an event for a helper'() {
    const {relative} = await createFamily(dependencies);
    const after = {...DEVICE_ALERTS.remoteControlApp, user_id: relative.userId, at: 0};
    return {
      run: () => handleAlertChange(dependencies, {before: null, after, timeMs: 0}),
      countEffects: () => [countMail()],
    };
  },
};

const OTHER_SCENARIOS = {
  async 'a new alias'() {
    const user = await createTestUser();
    return {
      run: () => addAlias(dependencies, user, {alias_id: 'alias', type: 'email', label: null}),
      countEffects: () => [countDocuments(user, 'aliases'), countDocuments(user, 'alias_slots')],
    };
  },
  async 'a text to an alias'() {
    const {alias} = await createPhoneAlias();
    const sendToKannel = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
    return {
      run: () => forwardSms(dependencies, {id: 'text', from: 'Shop', to: alias.value, text: 'Hi'}),
      countEffects: () => [sendToKannel.mock.calls.length],
    };
  },
  async 'a text to a paused alias'() {
    const {user, alias} = await createPhoneAlias();
    await changeAlias(dependencies, user, {alias_id: alias.id, state: 'paused'});
    return {
      run: () => forwardSms(dependencies, {id: 'text', from: 'Shop', to: alias.value, text: 'Hi'}),
      countEffects: () => [readAlias(alias).then(({blocked_count}) => blocked_count)],
    };
  },
  async 'an accepted invitation'() {
    const [relative, helper] = [await createTestUser(), await createTestUser()];
    const invitation = await createInvitation(dependencies, relative);
    return {
      run: () => acceptInvitation(dependencies, helper, invitation),
      countEffects: () => [countDocuments(relative, 'alerts')],
    };
  },
};

function prepareScenario(createScenario) {
  jest.restoreAllMocks();
  dependencies = createTestDependencies();
  return createScenario();
}

async function runQueuedTasks() {
  for (const {queueName, payload} of dependencies.enqueuedTasks) {
    await TASK_HANDLERS[queueName](dependencies, payload);
  }
}

/** Repeats a request that failed, as its sender would, and runs the tasks that it queued. */
async function recoverAndCountEffects({run, countEffects}, isRejected) {
  dependencies.clock.advance(RETRY_DELAY_MS);
  if (isRejected) {
    await run();
  }
  await runQueuedTasks();
  return new Set(await Promise.all(countEffects()));
}

function failNextMail() {
  jest.spyOn(dependencies.mailer, 'send').mockRejectedValueOnce({code: 'ECONNECTION'});
}

beforeAll(() => publishBreach(createTestDependencies(), ['other@mail.example']));

it.each(Object.entries({...MAILING_SCENARIOS, ...OTHER_SCENARIOS}))(
  'applies %s once, at whichever operation Firestore fails',
  async (_name, createScenario) => {
    for (let successCount = 0; ; successCount++) {
      const scenario = await prepareScenario(createScenario);

      const outcome = await runDuringOutage(dependencies.firestore, successCount, scenario.run);

      const counts = await recoverAndCountEffects(scenario, outcome.isRejected);
      expect({successCount, counts}).toEqual({successCount, counts: new Set([1])});
      if (!outcome.hasReachedOutage) break;
    }
  },
);

it.each(Object.entries(MAILING_SCENARIOS))(
  'applies %s once when the SMTP server fails',
  async (_name, createScenario) => {
    const scenario = await prepareScenario(createScenario);
    failNextMail();

    const [{status}] = await Promise.allSettled([scenario.run()]);

    expect(await recoverAndCountEffects(scenario, status === 'rejected')).toEqual(new Set([1]));
  },
);

describe('a sign-out that fails after its session has ended', () => {
  let user;

  beforeEach(async () => {
    user = await prepareScenario(createTestUser);
    const signOut = () => requestSignOut(dependencies, user, {device_id: user.deviceId});
    await runDuringOutage(dependencies.firestore, 1, signOut);
  });

  it('is finished by a task', async () => {
    await runQueuedTasks();

    expect(await countDocuments(user, 'devices')).toBe(0);
  });

  it('leaves a phone that has signed in again', async () => {
    await createTestUser({email: user.email, device: createDeviceIdentity({id: user.deviceId})});

    await runQueuedTasks();

    expect(await countDocuments(user, 'devices')).toBe(1);
  });
});

it('sends only the last of a deleted account’s queued notices', async () => {
  const {run} = await prepareScenario(MAILING_SCENARIOS['a scan report']);
  failNextMail();
  await run();
  dependencies.clock.advance(1);
  failNextMail();
  await requestDeletion(dependencies, {userId: dependencies.enqueuedTasks[0].payload.user_id});

  await runQueuedTasks();

  expect(dependencies.sentMail).toMatchObject([{subject: 'Your Porchlight data is being deleted'}]);
});

it('drops a notice whose first attempt fails after the deletion request', async () => {
  const {userId, email} = await prepareScenario(createTestUser);
  jest.spyOn(dependencies.mailer, 'send').mockImplementationOnce(async () => {
    dependencies.clock.advance(1);
    await requestDeletion(dependencies, {userId});
    throw new Error('Timeout');
  });
  await sendNotice(dependencies, {id: userId, email}, {subject: '', heading: '', paragraphs: []});

  await runQueuedTasks();

  expect(dependencies.sentMail).toMatchObject([{subject: 'Your Porchlight data is being deleted'}]);
});
