import {readSms, readTextedCode} from '../dev/testing/aliases';
import {createTestUser} from '../dev/testing/users';
import {
  copyNewAlias,
  listStoredAliases,
  requestForwardingCode,
  writeToAlias,
} from './support/aliases';
import {expect, test} from './support/fixtures';

const REAL_NUMBER = '+13055550142';

test('a phone alias forwards to the verified number, and is deleted offline', async ({phone}) => {
  const {email, userId} = await createTestUser();
  await phone.signIn(email);
  await phone.getTile('Aliases').click();
  await phone.openTab('Phone');
  await phone.getButton('Create one').click();
  await phone.getButton('Create alias').click();
  await requestForwardingCode(phone, '(305) 555-0142');
  await phone.getField('6-digit code').fill(await readTextedCode(REAL_NUMBER));
  await phone.getButton('Confirm and create alias').click();
  const number = await copyNewAlias(phone);

  await writeToAlias(phone, number);
  await expect(phone.app.getByLabel('Messages forwarded: 1')).toBeVisible();
  expect((await readSms(REAL_NUMBER))[0]).toMatchObject({from: number});

  await phone.selectControl('Connection', 'Offline');
  await phone.getButton(`Delete ${number}`).click();
  await phone.getButton('Delete for good').click();
  await expect(phone.getHeading('No aliases yet')).toBeVisible();
  expect(await listStoredAliases(userId)).toHaveLength(1);
  await phone.selectControl('Connection', 'Online');
  await expect.poll(() => listStoredAliases(userId)).toEqual([]);
});
