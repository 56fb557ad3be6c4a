import type { Page } from '@playwright/test';

export async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back up and restore' }).click();
}

/** Starts on the backup screen. */
export async function chooseBackupFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** Starts on any tab, and ends on the Job Book. */
export async function restoreBackupText(page: Page, text: string): Promise<void> {
  await openBackupScreen(page);
  await chooseBackupFile(page, text);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Open Job Book' }).click();
}
