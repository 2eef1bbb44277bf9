import {DAY_MS} from '@porchlight/core/time';
import {getSuggestedSteps, sortBreaches} from '../exposure';
import {getMonitorStatus} from '../monitorStatus';
import {createBreach, createEmail} from './fixtures';

describe('getSuggestedSteps', () => {
  it.each([
    ['Passwords', 'Change your password'],
    ['Historical passwords', 'Change your password'],
    ['Credit cards', 'Call your bank'],
    ['Bank account numbers', 'Call your bank'],
    ['Government issued IDs', 'freeze or watch your credit'],
    ["Driver's licenses", 'freeze or watch your credit'],
    ['Phone numbers', 'Expect scam calls'],
    ['Partial credit card data', 'part of your card number'],
    ['A class nobody has listed', 'Be wary of emails'],
  ])('answers %s with "%s"', (dataClass, expected) => {
    expect(getSuggestedSteps(['Email addresses', dataClass])[0]).toContain(expected);
  });

  it('lists a step once when several classes call for it', () => {
    expect(getSuggestedSteps(['Passwords', 'Auth tokens'])).toHaveLength(2);
  });
});

it('sorts breaches worst first, then newest first', () => {
  const breaches = [
    createBreach({id: 'names', data_classes: ['Names']}),
    createBreach({id: 'old-password', breach_date: '2015-01-01'}),
    createBreach({id: 'new-password'}),
    createBreach({id: 'passport', data_classes: ['Names', 'Passport numbers']}),
  ];

  expect(sortBreaches(breaches).map(({id}) => id)).toEqual([
    'passport',
    'new-password',
    'old-password',
    'names',
  ]);
});

describe('getMonitorStatus', () => {
  const nowMs = Date.now();

  it.each([
    ['no address', [], [], 'empty'],
    ['only an unverified address', [{verified: false, last_checked_at: null}], [], 'unverified'],
    ['an address that was never checked', [{}, {last_checked_at: null}], [], 'unchecked'],
    ['a check three days old', [{last_checked_at: nowMs - 3 * DAY_MS}], [], 'unchecked'],
    ['a card that has not arrived', [{known_breach_ids: ['shop']}], [], 'unchecked'],
    ['an unresolved breach', [{}], [{}], 'breached'],
    ['only resolved breaches', [{known_breach_ids: ['shop']}], [{resolved: true}], 'clear'],
  ])('with %s', (_description, emails, breaches, expected) => {
    const status = getMonitorStatus(emails.map(createEmail), breaches.map(createBreach), nowMs);

    expect(status.state).toBe(expected);
  });
});
