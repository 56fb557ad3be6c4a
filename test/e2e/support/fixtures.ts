import { test as baseTest, expect, type Page } from '@playwright/test';

import { openApp } from './openApp';

/** `page` is blank, and fails the test on an uncaught error. `app` is that page, on Quick Calc. */
export const test = baseTest.extend<{ app: Page }>({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
  app: async ({ page }, runTest) => {
    await openApp(page);
    await runTest(page);
  },
});

export { expect };
