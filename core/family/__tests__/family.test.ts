import {DEVICE_ALERTS} from '../../schemas/alert';
import {familySummarySchema} from '../../schemas/familyLink';
import {DAY_MS} from '../../time';
import {findEventKind} from '../events';
import {invitationCodeSchema} from '../invitationCode';
import {computeSummary} from '../summary';

const NOW_MS = 100 * DAY_MS;

function createPhone(overrides = {}) {
  const report = {status: 'protected', protections: {vpn: true}};
  return {id: 'phone', safe_mode_on: true, last_contact_at: NOW_MS, report, ...overrides};
}

function createAlert(overrides = {}) {
  return {source: 'breach', severity: 'critical', title: 'Leak', device_id: null, ...overrides};
}

describe('invitationCodeSchema', () => {
  it.each(['7K01M2XD', '7k01 m2xd', ' 7KOl-M2XD\n', '７Ｋ０１\u200BＭ２ＸＤ'])(
    'accepts %j',
    text => {
      expect(invitationCodeSchema.parse(text)).toBe('7K01M2XD');
    },
  );

  it.each(['', '7K01M2X', '7K01M2XDA', '7K01M2XU', '7K01M2XЖ', '7'.repeat(1000)])(
    'rejects input %#',
    text => {
      expect(invitationCodeSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('findEventKind', () => {
  it.each([
    [DEVICE_ALERTS.blockOverridden, 'blockOverridden'],
    [DEVICE_ALERTS.remoteControlApp, 'remoteControlApp'],
    [DEVICE_ALERTS.highRiskApp, 'criticalAlert'],
    [{source: 'email'}, 'criticalAlert'],
    [DEVICE_ALERTS.scamBlocked, null],
    [DEVICE_ALERTS.openNetwork, null],
    [{source: 'family'}, null],
  ])('maps %j to %s', (fields, expectedKind) => {
    expect(findEventKind(createAlert(fields))).toBe(expectedKind);
  });
});

describe('computeSummary', () => {
  const attentionReport = {status: 'attention', protections: {}};
  const oldPhone = createPhone({id: 'old', safe_mode_on: false, last_contact_at: DAY_MS});

  it.each([
    ['a protected phone', [createPhone()], [], 'protected'],
    ['no phone', [], [], 'signed_out'],
    [
      'a concern that only the phone knows',
      [createPhone({report: attentionReport})],
      [],
      'attention',
    ],
    ['Safe Mode off since the last report', [createPhone({safe_mode_on: false})], [], 'attention'],
    [
      'a warning since the last report',
      [createPhone()],
      [createAlert({severity: 'warn'})],
      'attention',
    ],
    ['a critical alert since the last report', [createPhone()], [createAlert()], 'at_risk'],
    [
      'an alert about their own relative',
      [createPhone()],
      [createAlert({source: 'family'})],
      'protected',
    ],
    [
      'an alert of a signed-out phone',
      [createPhone()],
      [createAlert({device_id: 'old'})],
      'protected',
    ],
    ['an abandoned second phone', [createPhone(), oldPhone], [], 'protected'],
    [
      'a critical alert of a second phone that lost contact',
      [createPhone(), oldPhone],
      [createAlert({device_id: 'old'})],
      'at_risk',
    ],
  ])('gives the status of %s', (_name, phones, alerts, expectedStatus) => {
    expect(computeSummary(phones, alerts, NOW_MS).status).toBe(expectedStatus);
  });

  it('counts a protection as on only if it is on for every phone that has it', () => {
    const report = {status: 'protected', protections: {vpn: false, app_security: true}};

    const {protections} = computeSummary([createPhone(), createPhone({report})], [], NOW_MS);

    expect(protections).toEqual({safe_mode: true, vpn: false, app_security: true});
  });

  it('never gives a last contact in the future', () => {
    const phone = createPhone({last_contact_at: NOW_MS + DAY_MS});

    expect(computeSummary([phone], [], NOW_MS).last_contact_at).toBe(NOW_MS);
  });
});

it.each([{note: 'text'}, {status: 'scam.example'}, {protections: {adult_filter: true}}])(
  'rejects a summary with %j',
  fields => {
    const summary = {...computeSummary([createPhone()], [], NOW_MS), ...fields};

    expect(familySummarySchema.safeParse(summary).success).toBe(false);
  },
);
