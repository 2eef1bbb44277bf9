import {expect, test} from './support/fixtures';

test('the name appears once location is allowed', async ({phone}) => {
  await phone.selectControl('Location permission', 'Not asked');
  await phone.signIn();
  await phone.getTile('Network Security').click();
  await expect(phone.getHeading('Unknown network')).toBeVisible();

  await phone.getButton('Allow location').click();

  await expect(phone.getHeading('Maple House')).toBeVisible();
});
