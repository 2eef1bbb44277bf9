import {listRecoverySteps} from '../recoveryPlan';

it.each([
  [[], ['stop_contact', 'call_bank']],
  [['gift_cards'], ['stop_contact', 'call_card_issuer']],
  [
    ['identity', 'bank_payment', 'card_details'],
    ['stop_contact', 'call_bank', 'freeze_credit'],
  ],
  [
    ['remote_access'],
    ['stop_contact', 'disconnect', 'call_bank', 'change_passwords', 'remove_software'],
  ],
])('orders the steps for %j by urgency', (exposures, expectedFirstIds) => {
  const ids = listRecoverySteps(exposures).map(({id}) => id);

  expect(ids).toEqual([...expectedFirstIds, 'tell_someone', 'keep_evidence', 'report']);
});
