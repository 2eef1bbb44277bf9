import {expect} from '@playwright/test';
import type {Preview} from './preview';

export const SECRET = 'JBSWY3DPEHPK3PXP';

/** Goes from the list through the manual form, and presses Save. */
export async function submitSecret(phone: Preview, secret: string, issuer = 'North Bank') {
  await phone.getButton('Add account').click();
  await phone.getButton(/^Type a secret key/).click();
  await phone.getField('Website or company').fill(issuer);
  await phone.getField('Account name').fill('ruth@mail.example');
  await phone.getField('Secret key').fill(secret);
  await phone.getButton('Save account').click();
}

export function getCodeCards(phone: Preview) {
  return phone.getButton(/^Copy code for /);
}

export async function submitBackupPassword(phone: Preview, password: string) {
  await phone.getField('Backup password').fill(password);
  await phone.getField('Type it again').fill(password);
  await phone.getButton('Choose where to save').click();
  await expect(phone.getHeading('Backup made')).toBeVisible();
}

export async function leaveAndResumeApp(phone: Preview) {
  await phone.selectControl('App is in the', 'Background');
  await phone.selectControl('App is in the', 'Foreground');
}
