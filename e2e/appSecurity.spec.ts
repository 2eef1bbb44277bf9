import {expect, test} from './support/fixtures';

test('a remote-control app raises an alert that leads to its uninstall', async ({phone}) => {
  await phone.signIn();
  await expect(phone.getTile('App Security')).toContainText('On');

  await phone.pressControl('Remote control');

  await expect(phone.getText(/^AnyDesk: Did someone on the phone ask you/)).toBeVisible();
  await expect(phone.getHeading('At risk')).toBeVisible();
  await phone.getButton('See what to do').click();
  await expect(phone.getHeading('Did someone on the phone ask you to install this?')).toBeVisible();
  await phone.getButton('Uninstall AnyDesk').click();
  await expect(phone.getHeading('That risk is gone')).toBeVisible();
});

test('a system app on the operator’s list is found and has no Uninstall', async ({phone}) => {
  await phone.pressControl('Listed system app');
  await phone.signIn();

  await phone.getTile('App Security').click();

  await expect(phone.getText('It is on our list of harmful apps')).toBeVisible();
  await expect(phone.getButton('Turn off Wireless Update')).toBeVisible();
  await expect(phone.getButton(/^Uninstall/)).toHaveCount(0);
});
