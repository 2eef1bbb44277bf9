// The Firestore SDK logs errors here, so the test does without the `phone` fixture, which forbids that.
import {expect, test} from '@playwright/test';
import {captureScreen} from '../support/captureScreen';
import {Preview} from '../support/preview';

const SCREENS = [
  {name: 'aliases', tab: 'Home', button: /^Aliases, /},
  {name: 'email', tab: 'Home', button: /^Email Security, /},
  {name: 'breach-monitor', tab: 'Home', button: /^Breach Monitor, /},
  {name: 'family', tab: 'Settings', button: /^Family helpers/},
  {name: 'settings-phones', tab: 'Settings', button: /^Phones/},
];

test('screens whose data does not arrive', async ({page}) => {
  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  const phone = new Preview(page);
  await phone.open();
  await phone.signIn();
  await phone.getTile('Aliases').click();
  await expect(phone.app.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(phone, 'aliases-loading');
  await phone.getButton('Back').click();

  for (const {name, tab, button} of SCREENS) {
    await phone.openTab(tab);
    await phone.getButton(button).click();
    await expect(phone.getHeading(/^We couldn’t load/)).toBeVisible({timeout: 30_000});
    await captureScreen(phone, `${name}-error`);
    await phone.getButton('Back').click();
  }
});
