import {DAY_MS} from '@porchlight/core/time';
import {getEmailSummary} from '../protection';
import {createMailbox, createStoredFinding} from './fixtures';

const STALE = {last_scanned_at: Date.now() - 2 * DAY_MS};

function getSummary(inputs) {
  return getEmailSummary({
    findings: [],
    activities: {},
    deviceId: 'this-phone',
    nowMs: Date.now(),
    ...inputs,
  });
}

it.each([
  ['no mailbox', [], {isOn: false, label: 'Not set up', concerns: []}],
  ['a recent scan', [{}], {isOn: true, label: 'On', concerns: []}],
  ['a lapsed token', [{status: 'expired'}], {isOn: false, label: 'Reconnect', concerns: []}],
  ['a stale scan', [STALE], {label: 'Not checked lately', concerns: [{level: 'attention'}]}],
  [
    'a token that lapsed days ago',
    [{...STALE, status: 'expired'}],
    {concerns: [{level: 'attention'}]},
  ],
  ['a first pass that never ended', [{last_scanned_at: null}], {concerns: [{level: 'attention'}]}],
  [
    'a stale scan on another phone',
    [{...STALE, device_id: 'other'}],
    {tone: 'warning', concerns: []},
  ],
])('summarises %s', (_name, overrides, expected) => {
  expect(getSummary({mailboxes: overrides.map(createMailbox)})).toMatchObject(expected);
});

it('raises no concern while a stale mailbox is catching up', () => {
  const activities = {'mailbox-1': {type: 'scanning'}};

  expect(getSummary({mailboxes: [createMailbox(STALE)], activities}).concerns).toEqual([]);
});

it('counts the medium- and high-risk findings that await a verdict', () => {
  const findings = [{}, {risk: 'medium'}, {risk: 'low'}, {user_verdict: 'safe'}].map(
    createStoredFinding,
  );

  expect(getSummary({mailboxes: [createMailbox()], findings}).label).toBe('On · 2 flagged');
});
