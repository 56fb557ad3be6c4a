import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const SCREEN = { width: 320, height: 568 };

test.use({ viewport: SCREEN });

async function enterRun(app: Page, runLength: string) {
  await app.getByLabel('Run length', { exact: true }).fill(runLength);
  await app.getByRole('button', { name: 'Done' }).click();
}

function measureMark(app: Page) {
  return app.getByTestId('current-mark').evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { width, height } = range.getBoundingClientRect();
    return { width, heightEm: height / parseFloat(getComputedStyle(element).fontSize) };
  });
}

for (const { locale, runLength, markName } of [
  { locale: 'en-US', runLength: '148', markName: /^Mark \d+: 1\d\d \d\d\/\d\d"/ },
  { locale: 'en-AU', runLength: '9950', markName: /^Mark \d+: 9\d{3} mm/ },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the widest mark fills a small phone on one line', async ({ app }) => {
      await enterRun(app, runLength);
      await app.getByRole('button', { name: markName }).last().click();

      const { width, heightEm } = await measureMark(app);

      expect(width).toBeGreaterThan(0.85 * SCREEN.width);
      expect(width).toBeLessThan(0.92 * SCREEN.width);
      expect(heightEm).toBeLessThan(1.5);
    });
  });
}

test('a relaunch reopens the mark', async ({ app }) => {
  await enterRun(app, '72');
  await app.getByRole('button', { name: 'Start marking' }).click();
  await app.getByRole('button', { name: 'Next mark' }).click();

  await app.goto('/');

  await expect(app.getByRole('heading', { name: 'Mark 2 of 13' })).toBeVisible();
});
