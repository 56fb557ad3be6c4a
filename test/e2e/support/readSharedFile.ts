import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the button and resolves to the file that it shares, which a browser downloads. */
export async function readSharedFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}
