import {expect} from '@playwright/test';
import {getAliases} from '../../functions/src/aliases/documents';
import {getDependencies} from '../../functions/src/shared/dependencies';
import type {Preview} from './preview';

export async function listStoredAliases(userId: string) {
  const {docs} = await getAliases(getDependencies().firestore, userId).get();
  return docs.map(snapshot => snapshot.data());
}

/** Sends mail over SMTP, or a text through the webhook, and returns the answer. */
export async function writeToAlias(phone: Preview, aliasValue: string) {
  await phone.panel.getByLabel('Alias address or number').fill(aliasValue);
  await phone.pressControl('Write to it');
  return phone.panel.getByLabel('Gateway reply').innerText();
}

/** Starts on the screen of a new alias. */
export async function copyNewAlias(phone: Preview) {
  await expect(phone.getText('Your alias is ready to use')).toBeVisible();
  await phone.getButton(/^Copy (address|number)$/).click();
  return phone.panel.getByLabel('Clipboard', {exact: true}).innerText();
}

export async function requestForwardingCode(phone: Preview, typedNumber: string) {
  await phone.getField('Your mobile number').fill(typedNumber);
  await phone.getButton('Text me a code').click();
  await expect(phone.getField('6-digit code')).toBeVisible();
}
