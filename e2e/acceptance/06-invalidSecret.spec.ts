import {submitSecret} from '../support/authenticator';
import {expect, test} from '../support/fixtures';

test('6. The secret "abc" shows "Invalid secret" and saves nothing', async ({phone}) => {
  await phone.getButton('Open my saved codes').click();

  await submitSecret(phone, 'abc');

  await expect(phone.getText(/^Invalid secret$/)).toBeVisible();
  await phone.restartApp();
  await phone.getButton('Open my saved codes').click();
  await expect(phone.getHeading('No codes yet')).toBeVisible();
});
