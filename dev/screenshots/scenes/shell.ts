import { STORAGE_KEYS } from '../../../src/lib/storage/keys';
import { failStorageReads } from '../faults';
import { waitForText } from '../steps';
import type { Scene, Step } from '../types';

const resetDisclaimer: Step = async (page) => {
  await page.evaluate((key) => localStorage.removeItem(key), STORAGE_KEYS.disclaimerAcceptedAt);
  await page.reload();
};

export const SHELL_SCENES: Scene[] = [
  {
    name: 'first-launch',
    path: '/',
    fixture: 'empty',
    hasSideEffects: true,
    steps: [resetDisclaimer, waitForText('Before you cut')],
  },
  {
    name: 'startup-error',
    path: '/',
    fixture: 'empty',
    hasSideEffects: true,
    steps: [failStorageReads, waitForText('Retry')],
  },
  { name: 'route-not-found', path: '/missing' },
];
