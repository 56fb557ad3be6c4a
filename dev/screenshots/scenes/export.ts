import { failFileWrites, stallFileWrites } from '../faults';
import { pressButton, scrollTo, selectOption, waitForIdle, waitForText } from '../steps';
import type { Scene, Step } from '../types';
import { FAILING_PROJECT_ID, PROJECT_ID } from './sampleIds';

const EXPORT_PATH = `/projects/${PROJECT_ID}/export`;
const openOptions = selectOption('Options');
const waitForPreview: Step = (page) =>
  page.getByTitle('PDF preview').contentFrame().locator('.page').first().waitFor();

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
  {
    name: 'export-sections',
    path: `/projects/${FAILING_PROJECT_ID}/export`,
    steps: [openOptions, waitForIdle, scrollTo('bottom'), waitForIdle, scrollTo('bottom')],
  },
  {
    name: 'export-long-text',
    path: EXPORT_PATH,
    fixture: 'longText',
    steps: [openOptions, waitForIdle, scrollTo('bottom')],
  },
  { name: 'export-invalid', path: EXPORT_PATH, fixture: 'invalidRuns', steps: [waitForPreview] },
  { name: 'export-unbranded', path: EXPORT_PATH, fixture: 'unbranded', steps: [waitForPreview] },
  {
    name: 'export-pending',
    path: EXPORT_PATH,
    hasSideEffects: true,
    steps: [stallFileWrites, waitForPreview, pressButton('Share PDF')],
  },
  {
    name: 'export-error-dialog',
    path: EXPORT_PATH,
    hasSideEffects: true,
    steps: [failFileWrites, pressButton('Share PDF'), waitForText('Could not save')],
  },
];
