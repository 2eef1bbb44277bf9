// The Firebase SDK logs these faults as errors, which the `phone` fixture forbids.
import {expect, test} from '@playwright/test';
import {DEV_PORTS} from '../dev/ports';
import {createTestUser} from '../dev/testing/users';
import {getDependencies} from '../functions/src/shared/dependencies';
import {getUserCollection} from '../functions/src/shared/documents';
import {createAlert} from '../src/__tests__/support/createAlert';
import {Preview} from './support/preview';

const matchPorts =
  (...ports: number[]) =>
  (url: URL) =>
    ports.includes(Number(url.port));

async function signInAtRisk(phone: Preview) {
  const {email, userId} = await createTestUser();
  const alert = createAlert({user_id: userId});
  const reference = getUserCollection(getDependencies().firestore, userId, 'alerts').doc(alert.id);
  await reference.set(alert);
  await phone.open();
  await phone.signIn(email);
  await expect(phone.getHeading('At risk')).toBeVisible();
  return reference;
}

test('Home shows the cached status although no request is ever answered', async ({page}) => {
  const phone = new Preview(page);
  await signInAtRisk(phone);
  const {auth, firestore, functions} = DEV_PORTS;
  await page.route(matchPorts(auth, firestore, functions), () => undefined);

  await phone.restartApp();

  await expect(phone.getHeading('At risk')).toBeVisible();
});

test('a start during an outage of Firebase Auth loses no queued change', async ({page}) => {
  const phone = new Preview(page);
  const alert = await signInAtRisk(phone);
  await phone.selectControl('Connection', 'Offline');
  await phone.openTab('Alerts');
  await phone.getButton('Mark all as read').click();
  await expect(phone.getButton('Mark all as read')).toBeHidden();
  await page.route(matchPorts(DEV_PORTS.auth), route =>
    route.fulfill({status: 503, json: {error: {code: 503, message: 'UNAVAILABLE'}}}),
  );

  await phone.restartApp();

  await expect.poll(async () => (await alert.get()).get('read')).toBe(true);
});
