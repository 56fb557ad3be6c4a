import { expect, test } from './support/fixtures';

async function pressKeys(page, ...labels) {
  for (const name of labels) await page.getByRole('button', { name, exact: true }).tap();
}

test('acceptance check 1: pressing 7 and 2 gives 13 balusters at a 3 3/4" gap', async ({ app }) => {
  await app.getByLabel('Run length').tap();
  await pressKeys(app, '7', '2', 'Done');

  await expect(app.getByLabel('Balusters: 13')).toBeVisible();
  await expect(app.getByLabel('Clear gap: 3 3/4"')).toBeVisible();
  await expect(app.getByText('PASS', { exact: true })).toBeVisible();
  await expect(app.getByText('IRC 2021 R312.1.3', { exact: true })).toBeVisible();
});

test('a hardware keyboard replaces the text of a filled field', async ({ app }) => {
  await app.getByLabel('Post width').tap();
  await app.keyboard.type('5 1/2');

  await expect(app.getByLabel('Post width')).toHaveValue('5 1/2');
});

test('the field stays where it is as the card goes from empty to invalid to valid', async ({
  app,
}) => {
  const field = app.getByLabel('Run length');
  await field.tap();
  await pressKeys(app, 'Clear');
  const { y: expectedY } = await field.boundingBox();

  for (const digit of ['1', '2', '0']) {
    await pressKeys(app, digit);
    expect((await field.boundingBox()).y).toBeCloseTo(expectedY, 0);
  }
});

test('the active field stays above the keypad on a small phone', async ({ app }) => {
  await app.setViewportSize({ width: 320, height: 568 });
  await app.getByRole('radio', { name: 'Stair rake' }).tap();
  await app.getByLabel('Run length').tap();

  await pressKeys(app, '7', '2', 'Next', '7', 'Next', '1', '0');

  await expect(app.getByLabel('Tread', { exact: true })).toBeInViewport({ ratio: 0.99 });
});
