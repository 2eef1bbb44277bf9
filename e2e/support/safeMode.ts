import {expect} from '@playwright/test';
import type {Preview} from './preview';

/** Starts on Home, and ends on the Safe Mode screen with the daily list loaded. */
export async function turnOnSafeMode(phone: Preview) {
  await phone.getTile('Safe Mode').click();
  await phone.app.getByRole('switch', {name: 'Safe Mode'}).click();
  await phone.getButton('Continue').click();
  await expect(phone.getText('Safe Mode is on')).toBeVisible();
  await expect(phone.getText(/^Updated /)).toBeVisible();
}

export async function visitWebsite(phone: Preview, address: string) {
  await phone.panel.getByLabel('Web address').fill(address);
  await phone.pressControl('Go');
}

export function getPageResult(phone: Preview) {
  return phone.panel.getByLabel('Page', {exact: true});
}

export async function holdButton(phone: Preview, name: string, durationMs = 3500) {
  await phone.getButton(name).click({delay: durationMs});
}
