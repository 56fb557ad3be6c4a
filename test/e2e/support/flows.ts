import { expect, type Page } from '@playwright/test';

import { LOGO_BASE64 } from '../../support/jobBuilders';
import { openBackupScreen, restoreBackupText } from './backupActions';
import { readSharedFile } from './readSharedFile';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Each flow starts on the screen, and with the data, that the previous one leaves. */
export const FLOWS: Record<string, (page: Page) => Promise<void>> = {
  async 'Quick Calc'(page) {
    await fillField(page, 'Run length', '72');
    await pressButtons(page, 'Done');
    await expect(page.getByLabel('Balusters: 13')).toBeVisible();
  },
  async 'save to project'(page) {
    await pressButtons(page, 'Save to project');
    await fillField(page, 'Project name', 'Back deck');
    await pressButtons(page, /^Create/, 'Open project');
  },
  async sections(page) {
    await pressButtons(page, 'Add section');
    await fillField(page, 'Run length', '48');
    await pressButtons(page, 'Save');
    await expectText(page, '9 balusters · 48"');
  },
  async split(page) {
    await pressButtons(page, 'Project menu', 'Split a long run');
    await fillField(page, 'Overall length', '240');
    await fillField(page, 'Longest opening', '72');
    await pressButtons(page, 'Add 4 bays to project');
  },
  async marking(page) {
    await pressButtons(page, /^Section 1,/, 'Start marking', 'Next mark');
    await expectText(page, 'Mark 2 of 13');
    await pressButtons(page, 'Close', 'Back', 'Back');
  },
  async styles(page) {
    await openTab(page, 'Styles');
    await pressButtons(page, /^Wood 2x2/, /^Start a custom style from this/);
    await fillField(page, 'Style name', 'Shop cedar');
    await pressButtons(page, 'Save style');
    await expectText(page, 'Shop cedar');
    await pressButtons(page, 'Back', 'Back');
  },
  async rules(page) {
    await openTab(page, 'Settings');
    await pressButtons(page, /^Code rules/, 'New code rule');
    await fillField(page, 'Rule name', 'County rule');
    await fillField(page, 'Citation', 'Sample code 1.2');
    await fillField(page, 'Maximum opening', '4');
    await pressButtons(page, 'Save rule');
    await expectText(page, 'County rule');
    await pressButtons(page, 'Back', 'Back');
  },
  async settings(page) {
    await page.getByRole('radio', { name: 'Metric' }).click();
    await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
    await pressButtons(page, /^Disclaimer and privacy/, 'Back');
  },
  async branding(page) {
    await pressButtons(page, /^Branding/);
    const fileChooser = page.waitForEvent('filechooser');
    await pressButtons(page, 'Add logo');
    const buffer = Buffer.from(LOGO_BASE64, 'base64');
    await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
    await expect(page.getByRole('button', { name: 'Replace logo' })).toBeVisible();
    await fillField(page, 'Company name', 'Sample Railing Co.');
    await pressButtons(page, 'Save branding');
  },
  async 'job book'(page) {
    await openTab(page, 'Job Book');
    await page.getByLabel('Search projects').fill('deck');
    await pressButtons(page, /^Back deck,/);
  },
  async 'export, share and print'(page) {
    await pressButtons(page, 'Export PDF');
    expect(await readSharedFile(page, 'Share PDF')).toContain('data:image/png');
    const printFrame = page.waitForEvent('frameattached');
    await pressButtons(page, 'Print');
    await printFrame;
    await pressButtons(page, 'Back', 'Back');
  },
  async 'back up, delete all and restore'(page) {
    await openBackupScreen(page);
    const backupText = await readSharedFile(page, 'Back up now');
    await pressButtons(page, 'Back', /^Delete all data/, 'Delete everything', 'OK', 'I understand');
    await restoreBackupText(page, backupText);
    await expectText(page, 'Back deck');
  },
};
