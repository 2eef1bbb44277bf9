import {createTestAlias} from '../../dev/testing/aliases';
import {createTestUser} from '../../dev/testing/users';
import {listStoredAliases} from '../support/aliases';
import {expect, test} from '../support/fixtures';

test('7. an 11th active email alias is refused with a limit message', async ({phone}) => {
  const user = await createTestUser();
  await Promise.all(Array.from({length: 10}, () => createTestAlias(user)));
  await phone.signIn(user.email);
  await phone.getTile('Aliases').click();
  await expect(phone.getText('Email · 10 of 10')).toBeVisible();

  await phone.getButton('New email alias').click();

  await expect(
    phone.getHeading('You have reached the limit of 10 active email aliases'),
  ).toBeVisible();
  expect(await listStoredAliases(user.userId)).toHaveLength(10);
});
