import { pressButton, selectOption } from '../steps';
import type { Scene, Step } from '../types';
import { FAILING_PROJECT_ID, PROJECT_ID } from './sampleIds';

const EXPORT_PATH = `/projects/${PROJECT_ID}/export`;
const openOptions = selectOption('Options');
const waitForPreview: Step = (page) =>
  page.getByTitle('PDF preview').contentFrame().locator('.page').first().waitFor();
const waitForHeader: Step = (page) =>
  page
    .getByTitle('PDF header preview')
    .first()
    .contentFrame()
    .locator('svg:visible')
    .first()
    .waitFor();

export const EXPORT_SCENES: Scene[] = [
  { name: 'export-preview', path: EXPORT_PATH, steps: [waitForPreview] },
  { name: 'export-fail', path: `/projects/${FAILING_PROJECT_ID}/export`, steps: [waitForPreview] },
  { name: 'export-options', path: EXPORT_PATH, steps: [openOptions] },
  {
    name: 'export-no-selection',
    path: EXPORT_PATH,
    steps: [openOptions, pressButton('Select none'), selectOption('Preview')],
  },
  { name: 'export-empty', path: EXPORT_PATH, fixture: 'noSections' },
  { name: 'branding-empty', path: '/branding', fixture: 'empty', steps: [waitForHeader] },
  { name: 'branding-filled', path: '/branding', steps: [waitForHeader] },
];
