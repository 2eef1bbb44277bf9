import {randomUUID} from 'node:crypto';
import {
  ACCESSIBILITY_ENABLED,
  createApp,
  grantPermissions,
  INSTALLABLE_APPS,
  SIDELOADED,
} from '../../../dev/sample-data/sampleApps';
import {EMPTY_APP_THREAT_LIST} from '../../schemas/appThreatList';
import {setFindingTrust, updateFindings} from '../findings';

const CONTEXT = {deviceId: 'd1', nowMs: 1, createId: randomUUID, threatList: EMPTY_APP_THREAT_LIST};
const SMS_READER = createApp('Invite', 'example.invite', SIDELOADED, grantPermissions('READ_SMS'));

function scanApp(app, previous?) {
  return updateFindings(previous ? [previous] : [], [app], CONTEXT)[0];
}

it('orders remote-control apps first, then by risk', () => {
  const apps = ['Sideloaded game', 'Cleaner', 'Fake bank', 'Remote control'].map(
    label => INSTALLABLE_APPS[label],
  );

  const findings = updateFindings([], apps, CONTEXT);

  expect(findings.map(finding => finding.alert?.kind)).toEqual([
    'remoteControlApp',
    'highRiskApp',
    'mediumRiskApp',
    undefined,
  ]);
});

it('keeps the id and the alert of an unchanged finding', () => {
  const finding = scanApp(SMS_READER);

  expect(scanApp(SMS_READER, finding)).toEqual(finding);
});

it('alerts again when the risk rises', () => {
  const finding = scanApp(SMS_READER);

  const {alert} = scanApp({...SMS_READER, ...ACCESSIBILITY_ENABLED}, finding);

  expect(alert.kind).toBe('highRiskApp');
  expect(alert.id).not.toBe(finding.alert.id);
});

it('keeps trust when the app loses a risk and regains it', () => {
  const trusted = setFindingTrust(scanApp(SMS_READER), true);
  const reduced = scanApp({...SMS_READER, requestedPermissions: []}, trusted);

  expect(scanApp(SMS_READER, reduced)).toEqual(trusted);
});

it('ends trust and alerts when the app gains a risk', () => {
  const trusted = setFindingTrust(scanApp(SMS_READER), true);

  const finding = scanApp({...SMS_READER, hasNotificationAccess: true}, trusted);

  expect(finding.trust).toBeNull();
  expect(finding.alert.id).not.toBe(trusted.alert.id);
});

it('does not pass trust to another signer of the same package', () => {
  const trusted = setFindingTrust(scanApp(SMS_READER), true);

  expect(scanApp({...SMS_READER, certificates: ['f'.repeat(64)]}, trusted).trust).toBeNull();
});

it('does not alert again after trust is undone', () => {
  const finding = scanApp(SMS_READER);
  const undone = setFindingTrust(setFindingTrust(finding, true), false);

  expect(scanApp(SMS_READER, undone)).toEqual(finding);
});

it('shows the package name of an app with a blank name', () => {
  expect(scanApp({...SMS_READER, name: '\u3164 '}).app_name).toBe('example.invite');
});

it('keeps a finding when the app’s details cannot be read', () => {
  const finding = scanApp(SMS_READER);
  const unreadApp = {...SMS_READER, isComplete: false, certificates: [], requestedPermissions: []};

  expect(scanApp(unreadApp, finding)).toEqual(finding);
});

it.each([
  ['no installer and the vendor’s certificate', {installer: null}, []],
  ['no installer and another certificate', {installer: null, certificates: ['f']}, ['medium']],
  ['a manual installer and the vendor’s certificate', SIDELOADED, ['medium']],
])('rates a removable app with %s', (_description, facts, expectedRisks) => {
  const systemApp = createApp('Settings', 'com.android.settings', {isSystem: true});

  const findings = updateFindings([], [systemApp, {...SMS_READER, ...facts}], CONTEXT);

  expect(findings.map(({risk}) => risk)).toEqual(expectedRisks);
});
