import {expect, test} from '../support/fixtures';

test('1. a new sign-in shows Attention because Safe Mode is off', async ({phone}) => {
  await phone.signIn();

  await expect(phone.getHeading('Attention')).toBeVisible();
  await expect(phone.getText('Safe Mode is off, so scam websites can still open.')).toBeVisible();
});
