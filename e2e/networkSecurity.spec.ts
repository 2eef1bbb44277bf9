import {expect, test} from './support/fixtures';

test('Turn on VPN connects and ends the warning', async ({phone}) => {
  await phone.selectControl('Network', 'Open cafe');
  await phone.signIn();
  await phone.getTile('Network Security').click();

  await phone.getButton('Turn on VPN').click();
  await phone.getButton('Continue').click();

  await expect(phone.getText(/^Connected$/)).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getText('your VPN keeps what you do private')).toBeVisible();
});
