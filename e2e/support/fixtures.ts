import { basename } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createI18n } from '../../src/locales/createI18n';
import { AppDriver } from './AppDriver';
import { captureVariants } from './captureVariants';
import { patchFontScale } from './fontScale';

export { expect };

let cachedBundle;

/** Downloads the bundle once per worker, because Metro serializes it again for every request. */
async function serveCachedBundle(route) {
  cachedBundle ??= patchFontScale(await (await fetch(route.request().url())).text());
  await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: cachedBundle });
}

export const test = baseTest.extend({
  t: ({ locale }, provide) => provide(createI18n(locale.slice(0, 2)).t),

  /** Also fails the test if the page throws an uncaught error. */
  app: async ({ page, t }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await page.route('**/dev/index*.bundle?*', serveCachedBundle);
    await provide(new AppDriver(page, t));
    expect(uncaughtErrors).toEqual([]);
  },

  /** Saves the current screen in every size, scheme and text size, and checks its accessibility. */
  captureScreen: async ({ page }, provide, testInfo) => {
    const feature = basename(testInfo.file, '.screenshots.ts');
    await provide((name) =>
      captureVariants(page, { feature, language: testInfo.project.name, name }),
    );
  },
});
