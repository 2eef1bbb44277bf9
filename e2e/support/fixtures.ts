import {test as baseTest, expect, type Page} from '@playwright/test';
import {Preview} from './preview';

/** Chromium logs every HTTP error status, including the refusals that tests provoke. */
const HTTP_ERROR_LOG = /^Failed to load resource/;

/** The Firestore SDK's connection test, which the preview's content security policy stops. */
const REFUSED_IMAGE_NAME = 'cleardot.gif';

function collectErrors(page: Page, errors: string[]) {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !HTTP_ERROR_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
  page.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname)) {
      errors.push(`Request outside loopback: ${request.url()}`);
    }
  });
}

/**
 * `phone` and `secondPhone` are fresh installs. A console error, an outside request or a serious
 * axe finding on the last screen fails the test.
 */
export const test = baseTest.extend<{phone: Preview; secondPhone: Preview}>({
  phone: async ({page}, use) => providePreview(page, use),
  secondPhone: async ({browser}, use) => {
    const context = await browser.newContext();
    await providePreview(await context.newPage(), use);
    await context.close();
  },
});

async function providePreview(page: Page, use: (preview: Preview) => Promise<void>) {
  const errors: string[] = [];
  collectErrors(page, errors);
  const preview = new Preview(page);
  await preview.open();
  await use(preview);
  // Polled, because text that is still fading in has too little contrast.
  await expect.poll(() => preview.findAccessibilityViolations()).toEqual([]);
  expect(errors.filter(error => !error.includes(REFUSED_IMAGE_NAME))).toEqual([]);
}

export {expect};
