import {FAMILY_EVENTS} from '@porchlight/core/family/events';
import {DEVICE_ALERTS} from '@porchlight/core/schemas/alert';
import {MAX_CONTACT_AGE_MS} from '@porchlight/core/schemas/familyLink';
import {createTestDependencies, isolateDatabase} from '../../../../dev/testing/dependencies';
import {createTestUser} from '../../../../dev/testing/users';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {readUserCollection} from '../../../__tests__/fixtures';
import {requestDeletion} from '../../account/deleteMyData';
import {exportAccount} from '../../account/exportMyData';
import {endSession} from '../../auth/endSession';
import {getUserCollection} from '../../shared/documents';
import {checkContactBatch, enqueueContactChecks} from '../contactCheck';
import {getLinks, getStatusReports} from '../documents';
import {endLink} from '../links';
import {MAIL_LIMIT} from '../notifications';
import {EVENT_WINDOW_MS, handleAlertChange} from '../relativeEvents';
import {refreshSummary, saveStatusReport} from '../summaries';
import {createFamily, readWarningTitles, requestLink} from './fixtures';

isolateDatabase();

const REPORT = {status: 'protected', protections: {vpn: true}};

let dependencies, relative, helper, request;

beforeEach(async () => {
  dependencies = createTestDependencies();
  ({relative, helper, request} = await createFamily(dependencies));
});

const getRecipients = () => dependencies.sentMail.map(({to}) => to);
const readHelperLink = () =>
  getLinks(dependencies.firestore, helper.userId).doc(request.link_id).get();

function updateDevice(fields) {
  const devices = getUserCollection(dependencies.firestore, relative.userId, 'devices');
  return devices.doc(relative.deviceId).update(fields);
}

function deliverAlertEvent(kind, timeMs = 0) {
  const after = {...DEVICE_ALERTS[kind], user_id: relative.userId, at: timeMs};
  return handleAlertChange(dependencies, {before: null, after, timeMs});
}

async function expectHelperNotified(kind) {
  const {title} = FAMILY_EVENTS[kind];
  expect(await readWarningTitles(dependencies, helper)).toEqual([title]);
  expect(dependencies.sentMail.filter(({to}) => to === helper.email)).toMatchObject([
    {subject: title, text: expect.stringContaining(relative.email)},
  ]);
}

describe('an event', () => {
  it('makes one alert and one mail when it is delivered twice', async () => {
    await deliverAlertEvent('blockOverridden');
    await deliverAlertEvent('blockOverridden');

    await expectHelperNotified('blockOverridden');
  });

  it('updates the summary without waiting for its mail', async () => {
    const reports = getStatusReports(dependencies.firestore, relative.userId);
    await reports.doc(relative.deviceId).set({...REPORT, status: 'at_risk'});
    let resolveMail;
    const mailDelivery = new Promise(resolve => (resolveMail = resolve));
    jest.spyOn(dependencies.mailer, 'send').mockReturnValue(mailDelivery);

    const delivery = deliverAlertEvent('remoteControlApp');

    await expect(
      waitUntil(async () => (await readHelperLink()).get('summary.status') === 'at_risk'),
    ).resolves.toBe(true);
    resolveMail();
    await delivery;
  });

  describe('whose alert the helper has read', () => {
    let timeMs;

    beforeEach(async () => {
      dependencies.clock.advance(EVENT_WINDOW_MS - (dependencies.clock.now() % EVENT_WINDOW_MS));
      timeMs = dependencies.clock.now();
      await deliverAlertEvent('blockOverridden', timeMs);
      const alerts = getUserCollection(dependencies.firestore, helper.userId, 'alerts');
      await Promise.all((await alerts.get()).docs.map(({ref}) => ref.update({read: true})));
    });

    it('alerts again when it recurs in the same window', async () => {
      await deliverAlertEvent('blockOverridden', timeMs + 1);

      const alerts = await readUserCollection(dependencies, helper, 'alerts');
      expect(alerts.filter(({read}) => !read)).toHaveLength(1);
      expect(getRecipients()).toEqual([helper.email, helper.email]);
    });

    it('does not alert again when it is redelivered', async () => {
      await deliverAlertEvent('blockOverridden', timeMs);

      await expectHelperNotified('blockOverridden');
    });
  });

  it('stops being mailed at the daily limit, which does not hold back another kind', async () => {
    for (let index = 0; index <= MAIL_LIMIT.maxCount; index++) {
      await deliverAlertEvent('blockOverridden', index * EVENT_WINDOW_MS);
    }
    expect(dependencies.sentMail).toHaveLength(MAIL_LIMIT.maxCount);

    await deliverAlertEvent('remoteControlApp');

    expect(dependencies.sentMail.at(-1).subject).toBe(FAMILY_EVENTS.remoteControlApp.title);
  });

  it('does not reach an unconfirmed helper', async () => {
    const pendingHelper = await createTestUser();
    await requestLink(dependencies, relative, pendingHelper);

    await deliverAlertEvent('remoteControlApp');

    expect(await readUserCollection(dependencies, pendingHelper, 'alerts')).toEqual([]);
    expect(getRecipients()).toEqual([helper.email]);
  });
});

describe('the contact check', () => {
  async function runContactCheck() {
    await enqueueContactChecks(dependencies);
    const devices = dependencies.enqueuedTasks
      .splice(0)
      .flatMap(({payload}) => payload.devices)
      .filter(({user_id}) => user_id === relative.userId);
    await checkContactBatch(dependencies, {devices});
  }

  it('alerts once, after three days', async () => {
    await updateDevice({last_contact_at: dependencies.clock.now() - MAX_CONTACT_AGE_MS + 1});
    await runContactCheck();
    expect(dependencies.sentMail).toEqual([]);

    dependencies.clock.advance(1);
    await runContactCheck();
    await runContactCheck();

    await expectHelperNotified('noContact');
  });
});

describe('the summary', () => {
  it('is the same for both users', async () => {
    await saveStatusReport(dependencies, relative, REPORT);

    const [ownLink] = await readUserCollection(dependencies, relative, 'family_links');

    expect(ownLink.summary.protections).toEqual({safe_mode: false, vpn: true});
    expect((await readHelperLink()).get('summary')).toEqual(ownLink.summary);
  });

  it('is not rewritten when the adult filter changes', async () => {
    const {updateTime} = await readHelperLink();

    await updateDevice({adult_filter_on: true});
    await refreshSummary(dependencies, relative.userId);

    expect((await readHelperLink()).updateTime).toEqual(updateTime);
  });

  it('keeps no report of a user who only helps', async () => {
    await saveStatusReport(dependencies, helper, REPORT);

    expect(await readUserCollection(dependencies, helper, 'family_reports')).toEqual([]);
  });
});

describe('the account lifecycle', () => {
  it('tells the helper of an unlinking, and of nothing after it', async () => {
    await endLink(dependencies, relative, request);
    await deliverAlertEvent('remoteControlApp');

    await expectHelperNotified('relativeUnlinked');
    expect((await readHelperLink()).exists).toBe(false);
  });

  it('tells the relative when the helper ends the link', async () => {
    await endLink(dependencies, helper, request);

    expect(getRecipients()).toEqual([relative.email]);
    expect(await readUserCollection(dependencies, relative, 'family_links')).toEqual([]);
  });

  it('tells the helper of a sign-out, and keeps the link', async () => {
    await endSession(dependencies, relative);

    await expectHelperNotified('signedOut');
    expect((await readHelperLink()).get('summary.status')).toBe('signed_out');
  });

  it('tells the helper of a deletion first, and ends the link', async () => {
    await requestDeletion(dependencies, relative);

    await expectHelperNotified('relativeDeleted');
    expect(getRecipients()).toEqual([helper.email, relative.email]);
    expect((await readHelperLink()).exists).toBe(false);
  });

  it('ends the link when the helper’s data is deleted', async () => {
    await requestDeletion(dependencies, helper);

    expect(await readUserCollection(dependencies, relative, 'family_links')).toEqual([]);
  });

  it('exports links and reports', async () => {
    await saveStatusReport(dependencies, relative, REPORT);

    expect(await exportAccount(dependencies, relative)).toMatchObject({
      family_links: [{other_email: helper.email}],
      family_reports: [REPORT],
    });
  });
});
