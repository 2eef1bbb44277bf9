import {expect} from '@playwright/test';
import type {Preview} from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;
const PHONE_HEIGHT = 844;
const SMALL_PHONE_HEIGHT = 640;
const MAX_HEIGHT = 3 * PHONE_HEIGHT;

async function setFrameHeight({page}: Preview, height: number) {
  await page.setViewportSize({width: 1000, height: height + 56});
  await page.locator('iframe[title="Phone"]').evaluate((element, value) => {
    Object.assign(element.style, {height: `${value}px`, borderRadius: '0'});
  }, height);
}

/** Returns the height of the content that is scrolled out of view. */
function measureOverflow({app}: Preview) {
  return app.locator('body').evaluate(body => {
    const overflows = [...body.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

async function saveScreenshot(phone: Preview, fileName: string, height: number) {
  const {page} = phone;
  await setFrameHeight(phone, height);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page
    .locator('iframe[title="Phone"]')
    .screenshot({path: `${OUTPUT_DIRECTORY}/${fileName}.png`});
}

/**
 * Saves the current screen in light and in dark, which it checks with axe, on a small phone, and at
 * 320 pt with 200% text. The last is as tall as its content. A greater `height` does the same for the first two.
 */
export async function captureScreen(phone: Preview, name: string, {height = PHONE_HEIGHT} = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({colorScheme});
    await saveScreenshot(phone, `${name}.${colorScheme}`, height);
    expect.soft(await phone.findAccessibilityViolations(), `${name}.${colorScheme}`).toEqual([]);
  }
  await phone.selectControl('Screen width', '320 pt');
  await saveScreenshot(phone, `${name}.small`, SMALL_PHONE_HEIGHT);
  await phone.selectControl('Text size', '200%');
  await setFrameHeight(phone, PHONE_HEIGHT);
  const contentHeight = PHONE_HEIGHT + (await measureOverflow(phone));
  await saveScreenshot(phone, `${name}.large`, Math.min(contentHeight, MAX_HEIGHT));
  await phone.selectControl('Text size', '100%');
  await phone.selectControl('Screen width', '390 pt');
  await setFrameHeight(phone, PHONE_HEIGHT);
}
