import type { Page } from '@playwright/test';

/** Performs a first launch. The page's context must have a `baseURL`. */
export async function openApp(page: Page): Promise<void> {
  await page.goto('/');
  const acceptButton = page.getByRole('button', { name: 'I understand' });
  await acceptButton.click();
  await acceptButton.waitFor({ state: 'hidden' });
}
