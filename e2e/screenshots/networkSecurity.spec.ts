import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const NETWORKS = {
  pass: 'Home, other access point',
  'other-router': 'Home, other router',
  open: 'Open cafe',
  portal: 'Hotel sign-in page',
  wep: 'WEP',
  downgrade: 'Open copy of Home',
  'mobile-data': 'Mobile data',
};

test('network security', async ({phone}) => {
  await phone.signIn();
  await phone.getTile('Network Security').click();
  // In the background, alerts become notifications, so no banner covers the screen.
  await phone.selectControl('App is in the', 'Background');
  for (const [state, network] of Object.entries(NETWORKS)) {
    await phone.selectControl('Network', network);
    await captureScreen(phone, `network-security-${state}`);
  }
  await phone.selectControl('Location permission', 'Not asked');
  await phone.selectControl('Network', 'Home');
  await captureScreen(phone, 'network-security-unknown-name');
  await phone.selectControl('Reading the network', 'Fails');
  await captureScreen(phone, 'network-security-failed');
  await phone.selectControl('Reading the network', 'Works');
  await phone.selectControl('Connection', 'Offline');
  await captureScreen(phone, 'network-security-offline');
  await phone.selectControl('Connection', 'Online');
  await phone.openTab('Alerts');
  await phone.getButton(/You joined a weakly protected Wi-Fi/).click();
  await expect(phone.getHeading('Village Hall')).toBeVisible();
  await captureScreen(phone, 'network-security-earlier');
});

test('network security at another branch', async ({phone}) => {
  await phone.signIn();
  await phone.getTile('Network Security').click();
  await expect(phone.getText('No problems found.')).toBeVisible();
  await phone.selectControl('App is in the', 'Background');
  await phone.selectControl('Network', NETWORKS['other-router']);
  await phone.getButton('I’m at another branch').click();
  await expect(phone.getButton('Warn me again')).toBeVisible();
  await captureScreen(phone, 'network-security-branch');
});

test('network security with the VPN on', async ({phone}) => {
  await phone.selectControl('Network', 'Open cafe');
  await phone.signIn();
  await phone.getTile('Network Security').click();
  await phone.getButton('Turn on VPN').click();
  await phone.getButton('Continue').click();
  await expect(phone.getText(/^Connected$/)).toBeVisible();
  await phone.getButton('Back').click();
  await captureScreen(phone, 'network-security-vpn');
});
