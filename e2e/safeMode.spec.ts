import {expect, test} from './support/fixtures';
import {getPageResult, holdButton, turnOnSafeMode, visitWebsite} from './support/safeMode';

test.beforeEach(async ({phone}) => {
  await phone.signIn();
  await turnOnSafeMode(phone);
});

test('opens a blocked site only after the full hold', async ({phone}) => {
  await visitWebsite(phone, 'prize-winner.example');

  await holdButton(phone, 'Proceed anyway', 1000);
  await expect(phone.getHeading('We stopped a dangerous website')).toBeVisible();
  await holdButton(phone, 'Proceed anyway');
  await expect(phone.getHeading(/^You allowed this website until/)).toBeVisible();
  await visitWebsite(phone, 'prize-winner.example');

  await expect(getPageResult(phone)).toHaveText('prize-winner.example loaded');
});

test('undoes "Always allow" for a site that only the signals block', async ({phone}) => {
  await visitWebsite(phone, 'chase-secure-login.test');
  await holdButton(phone, 'Always allow');
  await phone.getButton('Done').click();
  await visitWebsite(phone, 'chase-secure-login.test');
  await expect(getPageResult(phone)).toHaveText('chase-secure-login.test loaded');

  await phone.getButton(/^Websites you allowed/).click();
  await phone.getButton('Block chase-secure-login.test').click();
  await visitWebsite(phone, 'chase-secure-login.test');

  await expect(getPageResult(phone)).toHaveText('chase-secure-login.test did not load');
});

test('opens the Block page from a notification', async ({phone}) => {
  await phone.selectControl('App is in the', 'Background');
  await visitWebsite(phone, 'northbank-verify.example');

  await phone.pressControl(/Porchlight blocked a fake bank site/);

  await expect(phone.getText(/^Fake bank$/)).toBeVisible();
});

test('keeps blocking inside the VPN', async ({phone}) => {
  await phone.getButton('Back').click();
  await phone.getTile('VPN').click();
  await phone.getButton('Connect').click();
  await phone.getButton('Continue').click();
  await expect(phone.getText('Safe Mode is working inside the VPN')).toBeVisible();

  await visitWebsite(phone, 'parcel-redelivery.example');

  await expect(phone.getHeading('We stopped a dangerous website')).toBeVisible();
});
