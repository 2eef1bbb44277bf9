import {readMail} from '../../dev/testing/mail';
import {createTestUser} from '../../dev/testing/users';
import {copyNewAlias, listStoredAliases, writeToAlias} from '../support/aliases';
import {expect, test} from '../support/fixtures';

test('8. mail to a paused alias is counted as blocked and not forwarded', async ({phone}) => {
  const {email, userId} = await createTestUser();
  const readForwardedMail = async () =>
    (await readMail(email)).filter(mail => mail.from.endsWith('@alias.example'));
  await phone.signIn(email);
  await phone.getTile('Aliases').click();
  await phone.getButton('Create one').click();
  await phone.getField('Label (optional)').fill('Shopping');
  await phone.getButton('Create alias').click();
  const address = await copyNewAlias(phone);
  expect(await writeToAlias(phone, address)).toMatch(/^250 /);
  expect(await readForwardedMail()).toHaveLength(1);

  await phone.getButton('Pause Shopping').click();
  await expect.poll(() => listStoredAliases(userId)).toMatchObject([{state: 'paused'}]);
  expect(await writeToAlias(phone, address)).toMatch(/^550 5\.2\.1/);

  await expect(phone.app.getByLabel('Messages blocked: 1')).toBeVisible();
  await expect(phone.app.getByLabel('Messages forwarded: 1')).toBeVisible();
  expect(await readForwardedMail()).toHaveLength(1);
});
