import {BREACHED_EXAMPLE_ADDRESS} from '../dev/sample-data/breaches';
import {monitorAddress} from './support/breaches';
import {expect, test} from './support/fixtures';

test('several old breaches found at once make one notification', async ({phone}) => {
  await phone.signIn();
  await phone.getTile('Breach Monitor').click();

  await monitorAddress(phone, BREACHED_EXAMPLE_ADDRESS);

  await expect(phone.getText('And 2 more alerts')).toBeVisible();
  await expect(phone.getButton(/^Mark resolved/).first()).toHaveAccessibleName(/Harbor Cruises/);
});
