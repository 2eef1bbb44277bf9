import {expect, test} from '../support/fixtures';

test('11. Home has no App Security tile on iOS', async ({phone}) => {
  await phone.signIn();
  await expect(phone.getTile('App Security')).toBeVisible();

  await phone.switchSystem('iOS');

  await expect(phone.getTile('Network Security')).toBeVisible();
  await expect(phone.getText('App Security')).toHaveCount(0);
});
