import {createAlert} from '../../../__tests__/support/createAlert';
import {getProtectionStatus} from '../protectionStatus';

const HEALTHY = {isOn: true, label: 'On', tone: 'success', concerns: []};
const withConcern = (level: string) => ({
  ...HEALTHY,
  concerns: [{level, reason: 'A module’s reason'}],
});

it.each([
  ['no concern and no alert', [HEALTHY], [], 'protected'],
  ['an unread notice', [HEALTHY], [createAlert({severity: 'info'})], 'protected'],
  ['a relative’s critical alert', [HEALTHY], [createAlert({source: 'family'})], 'protected'],
  ['an unread warning', [HEALTHY], [createAlert({severity: 'warn'})], 'attention'],
  ['a module that needs attention', [withConcern('attention')], [], 'attention'],
  ['a critical alert beside it', [withConcern('attention')], [createAlert()], 'at_risk'],
  [
    'a module at risk after one that is not',
    [withConcern('attention'), withConcern('at_risk')],
    [],
    'at_risk',
  ],
  ['a module that is loading', [HEALTHY, null], [], 'unknown'],
  ['alerts that are loading', [HEALTHY], null, 'unknown'],
  ['a concern while alerts are loading', [withConcern('attention')], null, 'attention'],
])('rates %s', (_name, summaries, alerts, expectedLevel) => {
  expect(getProtectionStatus(summaries, alerts).level).toBe(expectedLevel);
});

it('prefers a module’s own action to an alert of the same level', () => {
  const status = getProtectionStatus([withConcern('at_risk')], [createAlert()]);

  expect(status).toMatchObject({reason: 'A module’s reason'});
});
