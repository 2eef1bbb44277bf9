import {createTestAlias, readTextedCode} from '../../dev/testing/aliases';
import {createTestUser} from '../../dev/testing/users';
import {deleteAlias} from '../../functions/src/aliases/updateAlias';
import {getDependencies} from '../../functions/src/shared/dependencies';
import {
  copyNewAlias,
  listStoredAliases,
  requestForwardingCode,
  writeToAlias,
} from '../support/aliases';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('aliases of the sample account', async ({phone}) => {
  const email = await phone.openSampleAccount('ruth.m@mail.example');
  await phone.getTile('Aliases').click();
  await expect(phone.getButton('Pause Shopping')).toBeVisible();
  await captureScreen(phone, 'aliases-email');
  await phone.getButton('Delete Shopping').click();
  await captureScreen(phone, 'aliases-delete');
  await phone.getButton('Cancel').click();
  await phone.getButton(/^Newsletters, /).click();
  await captureScreen(phone, 'aliases-paused');
  await phone.getButton(/^Label/).click();
  await phone.getField('Label (optional)').fill('Newsletters from the Garden Supply Club');
  await captureScreen(phone, 'aliases-label');
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Newsletters from the Garden Supply Club')).toBeVisible();
  await captureScreen(phone, 'aliases-long-label');
  await phone.getButton('Back').click();

  const user = await createTestUser({email});
  await Promise.all(Array.from({length: 9}, () => createTestAlias(user)));
  await expect(phone.getText('Email · 10 of 10')).toBeVisible();
  await phone.getButton('New email alias').click();
  await captureScreen(phone, 'aliases-limit');
  await phone.getButton('OK').click();
  await phone.openTab('Phone');
  await phone.selectControl('Connection', 'Offline');
  await captureScreen(phone, 'aliases-phone-offline');
  await phone.getButton('New phone alias').click();
  await phone.getButton('Create alias').click();
  await expect(phone.getText('We couldn’t create the alias')).toBeVisible();
  await captureScreen(phone, 'aliases-new-failed');
});

test('a first phone alias', async ({phone}) => {
  async function confirmNumber(number) {
    await phone.getField('6-digit code').fill(await readTextedCode(number));
    await phone.getButton('Confirm and create alias').click();
  }

  const user = await createTestUser();
  await phone.signIn(user.email);
  await phone.getTile('Aliases').click();
  await captureScreen(phone, 'aliases-empty');
  await phone.openTab('Phone');
  await phone.getButton('Create one').click();
  await phone.getField('Label (optional)').fill('Deliveries');
  await captureScreen(phone, 'aliases-new');
  await phone.getButton('Create alias').click();
  await phone.getField('Your mobile number').fill('555');
  await phone.getButton('Text me a code').click();
  await captureScreen(phone, 'aliases-number');

  // The pool has no Canadian number.
  await requestForwardingCode(phone, '604 555 0142');
  await confirmNumber('+16045550142');
  await expect(phone.getText(/no spare numbers/)).toBeVisible();
  await captureScreen(phone, 'aliases-pool-empty');
  await phone.getButton('Back').click();
  await requestForwardingCode(phone, '415 555 0199');
  await captureScreen(phone, 'aliases-code');
  await confirmNumber('+14155550199');
  await expect(phone.getText('Your alias is ready to use')).toBeVisible();
  await captureScreen(phone, 'aliases-created');

  await writeToAlias(phone, await copyNewAlias(phone));
  await expect(phone.getText('We had trouble delivering 1 message')).toBeVisible();
  await captureScreen(phone, 'aliases-failure', {height: 1050});

  const [{id}] = await listStoredAliases(user.userId);
  await deleteAlias(getDependencies(), user.userId, id);
  await expect(phone.getHeading('This alias was deleted')).toBeVisible();
  await captureScreen(phone, 'aliases-deleted');
});
