import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const DRAG_STEP_COUNT = 10;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function createProject(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Job Book' }).click();
  await getButton(page, 'New project').click();
  await page.getByLabel('Project name').fill(name);
  await getButton(page, 'Save project').click();
}

async function addSection(page: Page, runLength: string, quantity: string) {
  await getButton(page, 'Add section').click();
  await page.getByRole('textbox', { name: 'Run length' }).fill(runLength);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await getButton(page, 'Save').click();
}

function getRowTop(page: Page, label: string) {
  return getButton(page, new RegExp(`^${label},`)).evaluate(
    (row) => row.getBoundingClientRect().top,
  );
}

/** Playwright's touchscreen only taps, so this sends the touches through the DevTools protocol. */
async function dragByTouch(target: Locator, deltaX: number, deltaY: number) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await target.click({ trial: true });
  const { x, y } = await target.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });

  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const progress = stepIndex / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + deltaX * progress, y: y + deltaY * progress }],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 6: a project and its sections survive a reload, with totals by quantity', async ({
  app,
}) => {
  await createProject(app, 'Back deck');
  await addSection(app, '72', '3');
  await addSection(app, '48', '1');
  await expect(getButton(app, /9 balusters · 48"/)).toBeVisible();

  await app.goto('/job-book');
  await getButton(app, /^Back deck, 2 sections/).click();

  await expect(getButton(app, /13 balusters each · 72"/)).toBeVisible();
  await expect(getButton(app, /9 balusters · 48"/)).toBeVisible();
  await expect(app.getByLabel('Balusters: 48')).toBeVisible();
});

test('a swipe uncovers Delete, which removes the project', async ({ app }) => {
  await createProject(app, 'Back deck');
  await getButton(app, 'Back').click();

  await dragByTouch(getButton(app, /^Back deck,/), -170, 0);
  // Not a tap: Chromium consumes one that arrives during the fling after a swipe.
  await app.getByText('Delete', { exact: true }).click();
  await getButton(app, 'Delete project').click();

  await expect(app.getByText('No projects yet')).toBeVisible();
});

test('dragging a handle reorders the sections', async ({ app }) => {
  await createProject(app, 'Back deck');
  await addSection(app, '72', '1');
  await addSection(app, '48', '1');
  await getButton(app, 'Reorder').click();

  await dragByTouch(app.getByTestId('drag-handle').first(), 0, 80);
  await expect(getButton(app, 'Move Section 2 up')).toBeDisabled();
  await getButton(app, 'Save order').click();

  // FlashList positions its rows absolutely, so the DOM order is not the screen order.
  await expect
    .poll(async () => (await getRowTop(app, 'Section 1')) - (await getRowTop(app, 'Section 2')))
    .toBeGreaterThan(0);
});

test('the return key moves through the project form', async ({ app }) => {
  await app.getByRole('tab', { name: 'Job Book' }).click();
  await getButton(app, 'New project').click();

  for (const label of ['Project name', 'Client name', 'Site address', 'Notes']) {
    await expect(app.getByLabel(label, { exact: true })).toBeFocused();
    await app.keyboard.press('Enter');
  }
});
