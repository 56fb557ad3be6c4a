import type { Page } from '@playwright/test';

import type { Step } from '../types';

const LONG_PRESS_DURATION_MS = 700;
const SWIPE_DISTANCE = 200;
const SWIPE_STEP_COUNT = 10;

/** The label of a project card or a section row starts with its title. */
function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) }).first();
}

export function longPressRow(title: string): Step {
  return (page) => getRow(page, title).click({ delay: LONG_PRESS_DURATION_MS });
}

export function swipeRowLeft(title: string): Step {
  return async (page) => {
    const box = await getRow(page, title).boundingBox();
    if (!box) throw new Error(`The row "${title}" has no bounding box.`);
    const startX = box.x + box.width * 0.9;
    const y = box.y + box.height / 2;
    await page.mouse.move(startX, y);
    await page.mouse.down();
    await page.mouse.move(startX - SWIPE_DISTANCE, y, { steps: SWIPE_STEP_COUNT });
    await page.mouse.up();
  };
}
