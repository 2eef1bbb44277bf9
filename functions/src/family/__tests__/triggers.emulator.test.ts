import {FAMILY_EVENTS} from '@porchlight/core/family/events';
import {createTestDependencies} from '../../../../dev/testing/dependencies';
import {readMail} from '../../../../dev/testing/mail';
import {waitUntil} from '../../../../dev/testing/waitUntil';
import {readUserCollection} from '../../../__tests__/fixtures';
import {writeAlert} from '../../shared/alerts';
import {getUserCollection} from '../../shared/documents';
import {createFamily} from './fixtures';

const dependencies = createTestDependencies();
let relative, helper;

beforeEach(async () => {
  ({relative, helper} = await createFamily(dependencies));
});

const readHelperLink = async () =>
  (await readUserCollection(dependencies, helper, 'family_links'))[0];
const waitForMail = async () => waitUntil(async () => (await readMail(helper.email))[0]);

it('shares a critical alert without its content while the relative’s app is closed', async () => {
  await dependencies.firestore.runTransaction(async transaction =>
    writeAlert(dependencies, transaction, {
      user_id: relative.userId,
      source: 'breach',
      severity: 'critical',
      title: 'Harbor Cruises leaked your password',
      ref_id: 'HarborCruises',
      eventKey: 'leak',
    }),
  );

  const mail = await waitForMail();
  await waitUntil(async () => (await readHelperLink()).summary.status === 'at_risk');

  expect(mail.subject).toBe(FAMILY_EVENTS.criticalAlert.title);
  const alerts = await readUserCollection(dependencies, helper, 'alerts');
  expect(JSON.stringify([mail, alerts])).not.toContain('Harbor');
});

it('tells the helper when Safe Mode stops', async () => {
  const device = getUserCollection(dependencies.firestore, relative.userId, 'devices').doc(
    relative.deviceId,
  );
  await device.update({safe_mode_on: true});
  await device.update({safe_mode_on: false});

  expect((await waitForMail()).subject).toBe(FAMILY_EVENTS.safeModeStopped.title);
});
