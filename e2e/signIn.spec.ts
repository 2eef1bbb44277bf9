import {readMailedCode} from '../dev/testing/mail';
import {createUniqueEmail} from '../dev/testing/users';
import {expect, test} from './support/fixtures';

test('signs in with an address and a code as people paste them', async ({phone}) => {
  const email = createUniqueEmail();

  await phone.requestCode(` ${email.toUpperCase()} `);
  await phone.submitCode((await readMailedCode(email)).replace(/^(\d{3})/, ' $1 '));

  await expect(phone.getHeading('Your protection')).toBeVisible();
});

test('allows a retry after a wrong code', async ({phone}) => {
  const email = createUniqueEmail();
  await phone.requestCode(email);
  const code = await readMailedCode(email);

  await phone.submitCode(code === '000000' ? '111111' : '000000');
  await expect(phone.getText('Code incorrect')).toBeVisible();
  await phone.submitCode(code);

  await expect(phone.getHeading('Your protection')).toBeVisible();
});

test('keeps the session after a restart', async ({phone}) => {
  await phone.signIn();

  await phone.restartApp();

  await expect(phone.getHeading('Your protection')).toBeVisible();
});
