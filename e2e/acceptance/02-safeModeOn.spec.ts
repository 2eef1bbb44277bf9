import {expect, test} from '../support/fixtures';
import {turnOnSafeMode} from '../support/safeMode';

test('2. turning Safe Mode on shows On and Protected', async ({phone}) => {
  await phone.signIn();

  await turnOnSafeMode(phone);
  await phone.getButton('Back').click();

  await expect(phone.getButton('Safe Mode, On')).toBeVisible();
  await expect(phone.getHeading('Protected')).toBeVisible();
});
