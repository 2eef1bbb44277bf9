import {expect} from '@playwright/test';
import type {Preview} from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;
const PHONE_HEIGHT = 844;

async function saveScreenshot({page}: Preview, fileName: string, height: number) {
  const frame = page.locator('iframe[title="Phone"]');
  await page.setViewportSize({width: 1000, height: height + 56});
  await frame.evaluate((element, value) => {
    Object.assign(element.style, {height: `${value}px`, borderRadius: '0'});
  }, height);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await frame.screenshot({path: `${OUTPUT_DIRECTORY}/${fileName}.png`});
}

/**
 * Saves the current screen in light, in dark, and at 320 pt with 200% text, and checks it with axe.
 * A greater `height` shows content that a phone would scroll to.
 */
export async function captureScreen(phone: Preview, name: string, {height = PHONE_HEIGHT} = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({colorScheme});
    await saveScreenshot(phone, `${name}.${colorScheme}`, height);
    expect.soft(await phone.findAccessibilityViolations(), `${name}.${colorScheme}`).toEqual([]);
  }
  await phone.selectControl('Screen width', '320 pt');
  await phone.selectControl('Text size', '200%');
  await saveScreenshot(phone, `${name}.large`, height);
  await phone.selectControl('Text size', '100%');
  await phone.selectControl('Screen width', '390 pt');
}
