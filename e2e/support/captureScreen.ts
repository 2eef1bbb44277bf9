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

/** Scrolls the dialog or top screen to one end, and returns the height that is out of view. */
function scrollContent({app}: Preview, edge: 'start' | 'end') {
  return app.locator('body').evaluate((body, value) => {
    const root = body.querySelector('[role="dialog"]') ?? body;
    const view = [...root.querySelectorAll('div')].findLast(
      element =>
        getComputedStyle(element).overflowY === 'auto' &&
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"]'),
    );
    if (!view) {
      return 0;
    }
    view.scrollTop = value === 'end' ? view.scrollHeight : 0;
    return view.scrollHeight - view.clientHeight;
  }, edge);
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
 * Saves the current screen in light and in dark, which it checks with axe, on a small phone (both
 * ends of it), and at 320 pt with 200% text. The last is as tall as its content.
 * A greater `height` does the same for the first two.
 */
export async function captureScreen(phone: Preview, name: string, {height = PHONE_HEIGHT} = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({colorScheme});
    await saveScreenshot(phone, `${name}.${colorScheme}`, height);
    expect.soft(await phone.findAccessibilityViolations(), `${name}.${colorScheme}`).toEqual([]);
  }
  await phone.selectControl('Screen width', '320 pt');
  await saveScreenshot(phone, `${name}.small`, SMALL_PHONE_HEIGHT);
  if ((await scrollContent(phone, 'end')) > 0) {
    await saveScreenshot(phone, `${name}.small-end`, SMALL_PHONE_HEIGHT);
  }
  await phone.selectControl('Text size', '200%');
  await setFrameHeight(phone, PHONE_HEIGHT);
  const contentHeight = PHONE_HEIGHT + (await scrollContent(phone, 'start'));
  await saveScreenshot(phone, `${name}.large`, Math.min(contentHeight, MAX_HEIGHT));
  await phone.selectControl('Text size', '100%');
  await phone.selectControl('Screen width', '390 pt');
  await setFrameHeight(phone, PHONE_HEIGHT);
}
