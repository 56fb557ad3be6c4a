import { failFileReads, stallFileReads } from '../faults';
import { fillField, pressButton, waitForText } from '../steps';
import type { Scene, Step } from '../types';

const waitForHeader: Step = (page) =>
  page
    .getByTitle('PDF header preview')
    .first()
    .contentFrame()
    .locator('svg:visible')
    .first()
    .waitFor();

const waitForSpinner: Step = (page) => page.getByLabel('Loading').waitFor();

const chooseUnreadableLogo: Step = async (page) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('Replace logo')(page);
  const file = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('Not an image') };
  await (await fileChooser).setFiles(file);
};

export const BRANDING_SCENES: Scene[] = [
  { name: 'branding-empty', path: '/branding', fixture: 'empty', steps: [waitForHeader] },
  { name: 'branding-filled', path: '/branding', steps: [waitForHeader] },
  {
    name: 'branding-error',
    path: '/branding',
    steps: [waitForHeader, fillField('Company name', 'Sample Railing Co. '.repeat(5))],
  },
  {
    name: 'branding-loading',
    path: '/branding',
    fixture: 'noSections',
    hasSideEffects: true,
    steps: [stallFileReads, waitForSpinner],
  },
  {
    name: 'branding-saved-toast',
    path: '/settings',
    steps: [pressButton(/^Branding/), pressButton('Save branding'), waitForText('Branding saved')],
  },
  {
    name: 'branding-logo-remove-dialog',
    path: '/branding',
    steps: [waitForHeader, pressButton('Remove logo')],
  },
  {
    name: 'branding-logo-unreadable',
    path: '/branding',
    steps: [chooseUnreadableLogo, waitForText('could not be read')],
  },
  {
    name: 'branding-logo-missing',
    path: '/branding',
    fixture: 'noSections',
    hasSideEffects: true,
    steps: [failFileReads, waitForHeader],
  },
];
