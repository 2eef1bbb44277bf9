import {expect, test} from '../support/fixtures';

test('10. An open Wi-Fi shows a warning that suggests the VPN', async ({phone}) => {
  await phone.signIn();
  await phone.selectControl('Network', 'Open cafe');

  await phone.getTile('Network Security').click();

  await expect(phone.getHeading('Cafe Guest')).toBeVisible();
  await expect(phone.getText('Open Wi-Fi. People nearby could see what you do.')).toBeVisible();
  await expect(phone.getText(/^Warn$/)).toBeVisible();
  await expect(phone.getButton('Turn on VPN')).toBeVisible();
});
