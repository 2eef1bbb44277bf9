import {randomBytes} from 'node:crypto';
import {
  MAX_VPN_PEERS_PER_USER,
  listVpnRegionsCallable,
  registerVpnPeerCallable,
} from '@porchlight/core/api/vpn';
import {createSignedInClient} from '../../dev/testing/clients';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {holdButton, visitWebsite} from '../support/safeMode';

const ADULT_DOMAIN = 'adult-site.example';
const LONG_DOMAIN = 'signin.accounts.wellsfargo.com.verify-secure-login.test';

test('Safe Mode on a new account', async ({phone}) => {
  await phone.signIn();
  await expect(phone.getHeading('Attention')).toBeVisible();
  await captureScreen(phone, 'home-attention');
  await phone.openTab('Alerts');
  await expect(phone.getHeading('No alerts yet')).toBeVisible();
  await captureScreen(phone, 'alerts-empty');
  await phone.openTab('Home');
  await phone.selectControl('VPN permission', 'Deny');
  await phone.selectControl('Notification permission', 'Deny');
  await phone.getButton('Turn on Safe Mode').click();
  await captureScreen(phone, 'safe-mode-disclosure');
  await phone.getButton('Continue').click();
  await expect(phone.getText('Safe Mode needs permission to filter connections')).toBeVisible();
  await captureScreen(phone, 'safe-mode-denied');
  await phone.selectControl('VPN permission', 'Allow');
  await phone.getButton('Retry').click();
  await expect(phone.getText('Notifications are off')).toBeVisible();
  await captureScreen(phone, 'safe-mode-notifications-off');
  await phone.selectControl('Strict Private DNS', 'On');
  await expect(phone.getText('Safe Mode is not working')).toBeVisible();
  await captureScreen(phone, 'safe-mode-bypassed');
  await phone.selectControl('Strict Private DNS', 'Off');
  await phone.selectControl('Block connections without VPN', 'On');
  await expect(phone.getText('A phone setting is blocking your internet')).toBeVisible();
  await captureScreen(phone, 'safe-mode-lockdown');
  await phone.selectControl('Block connections without VPN', 'Off');
  await phone.pressControl('Revoke permission');
  await expect(phone.getText('Safe Mode was turned off')).toBeVisible();
  await captureScreen(phone, 'safe-mode-revoked');
  await phone.getButton(/^Websites you allowed/).click();
  await captureScreen(phone, 'safe-mode-allowed-sites-empty');
});

test('Safe Mode in use', async ({phone}) => {
  await phone.openSampleAccount();
  await phone.getTile('Safe Mode').click();
  await expect(phone.getText(/^Updated /)).toBeVisible();
  await captureScreen(phone, 'safe-mode-on');
  await phone.app.getByRole('switch', {name: 'Safe Mode'}).click();
  await captureScreen(phone, 'safe-mode-turn-off');
  await phone.getButton('Keep it on').click();
  await visitWebsite(phone, 'parcel-redelivery.example');
  await expect(phone.getButton('Go back')).toBeVisible();
  await captureScreen(phone, 'block-phishing');
  await holdButton(phone, 'Proceed anyway');
  await captureScreen(phone, 'block-allowed');
  await phone.getButton('Done').click();
  await visitWebsite(phone, 'chase-secure-login.test');
  await expect(phone.getButton('Always allow')).toBeVisible();
  await captureScreen(phone, 'block-unlisted');
  await phone.getButton('Go back').click();
  await phone.app.getByRole('switch', {name: 'Adult & illegal content'}).click();
  await visitWebsite(phone, ADULT_DOMAIN);
  await expect(phone.getHeading('This website is blocked')).toBeVisible();
  await captureScreen(phone, 'block-adult');
  await phone.getButton('Go back').click();
  await visitWebsite(phone, LONG_DOMAIN);
  await expect(phone.getButton('Always allow')).toBeVisible();
  await captureScreen(phone, 'block-long-domain');
  await phone.getButton('Go back').click();
  await phone.getButton(/^Websites you allowed/).click();
  await captureScreen(phone, 'safe-mode-allowed-sites');
  await phone.getButton('Back').click();
  await phone.getButton('See the last 30 days').click();
  await captureScreen(phone, 'safe-mode-history');
  await phone.getButton('Back').click();
  await phone.getField('Check a link').fill('northbank-verify.example');
  await phone.getButton('Check').click();
  await expect(phone.getHeading('This looks like a scam')).toBeVisible();
  await captureScreen(phone, 'safe-mode-link-verdict');
});

test('VPN', async ({phone}) => {
  await phone.openSampleAccount();
  await phone.getTile('VPN').click();
  await captureScreen(phone, 'vpn-off');
  await phone.getButton('Connect').click();
  await captureScreen(phone, 'vpn-disclosure');
  await phone.getButton('Continue').click();
  await expect(phone.getText('Safe Mode is working inside the VPN')).toBeVisible();
  await captureScreen(phone, 'vpn-connected');
  await phone.getButton(/^Change location/).click();
  await captureScreen(phone, 'vpn-locations');
  await phone.getButton('Back').click();
  await phone.getButton(/^Pause for/).click();
  await expect(phone.getHeading('Paused')).toBeVisible();
  await captureScreen(phone, 'vpn-paused');
  await phone.selectControl('VPN server', 'Down');
  await phone.getButton('Resume now').click();
  await captureScreen(phone, 'vpn-connecting');
  await expect(phone.getText('The VPN server stopped answering')).toBeVisible({timeout: 60_000});
  await captureScreen(phone, 'vpn-failed');
});

test('VPN on too many phones', async ({phone}) => {
  const email = await phone.signIn();
  for (let index = 0; index < MAX_VPN_PEERS_PER_USER; index++) {
    const otherPhone = await createSignedInClient({email});
    const {regions} = await otherPhone.call(listVpnRegionsCallable, {});
    await otherPhone.call(registerVpnPeerCallable, {
      device_id: otherPhone.deviceId,
      region_id: regions[0].id,
      public_key: randomBytes(32).toString('base64'),
    });
  }
  await phone.getTile('VPN').click();
  await phone.getButton('Connect').click();
  await phone.getButton('Continue').click();
  await expect(phone.getText(/^The VPN is already on/)).toBeVisible();
  await captureScreen(phone, 'vpn-limit');
});
