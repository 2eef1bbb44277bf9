// These states log errors on purpose, so the tests do without the `phone` fixture, which forbids that.
import {expect, test, type Page} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {Preview} from '../support/preview';
import {turnOnSafeMode} from '../support/safeMode';

async function openPhone(page: Page) {
  const phone = new Preview(page);
  await phone.open();
  return phone;
}

test('the database does not answer', async ({page}) => {
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  const phone = await openPhone(page);
  await phone.signIn();
  await phone.openTab('Alerts');
  await expect(phone.app.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(phone, 'alerts-loading');
  await expect(phone.getHeading('We couldn’t load your alerts')).toBeVisible({timeout: 30_000});
  await captureScreen(phone, 'alerts-error');
  await phone.openTab('Home');
  await turnOnSafeMode(phone);
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Couldn’t check')).toBeVisible();
  await captureScreen(phone, 'home-check-failed');
});

test('a screen fails to render', async ({page}) => {
  const phone = await openPhone(page);
  await phone.signIn();
  await phone.app.locator('body').evaluate(() => {
    Date.prototype.getDay = () => {
      throw new Error('Provoked render failure');
    };
  });
  await phone.getTile('Safe Mode').click();
  await expect(phone.getHeading('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'crash');
});

test('the server does not answer', async ({page}) => {
  const phone = await openPhone(page);
  await page.route('**/requestCode', route => route.abort(), {times: 1});
  await phone.getField('Your email address').fill('margaret@mail.example');
  await phone.getButton('Email me a code').click();
  await expect(phone.getText('We couldn’t reach Porchlight')).toBeVisible();
  await captureScreen(phone, 'sign-in-unreachable');
  await phone.signIn();
  await page.route('**/listVpnRegions', route => route.abort());
  await phone.getTile('VPN').click();
  await phone.getButton(/^Change location/).click();
  await expect(phone.getHeading('We couldn’t load the locations')).toBeVisible();
  await captureScreen(phone, 'vpn-locations-failed');
});
