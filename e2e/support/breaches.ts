import {expect} from '@playwright/test';
import {readMailedCode} from '../../dev/testing/mail';
import type {Preview} from './preview';

/** Lists `address` in a sample breach of the stand-in source. */
export async function addAddressToBreach(
  phone: Preview,
  address: string,
  title = 'Garden Supply Club',
) {
  await phone.selectControl('Sample leak', title);
  await phone.panel.getByLabel('Address to leak').fill(address);
  const response = phone.page.waitForResponse(
    reply => reply.url().endsWith('/breaches/leak') && reply.request().method() === 'POST',
  );
  await phone.pressControl('Leak it');
  expect((await response).ok()).toBe(true);
}

/** Starts on the Breach Monitor screen and ends on the code screen. */
export async function requestMonitoringCode(phone: Preview, address: string) {
  await phone.getButton('Add email').click();
  await phone.getField('Email address to watch').fill(address);
  await phone.getButton('Email me a code').click();
  await expect(phone.getField('6-digit code')).toBeVisible();
}

export async function monitorAddress(phone: Preview, address: string) {
  await requestMonitoringCode(phone, address);
  await phone.getField('6-digit code').fill(await readMailedCode(address));
  await phone.getButton('Confirm and check').click();
  await expect(phone.getButton(new RegExp(`^${address}, Verified, Checked`))).toBeVisible();
}
