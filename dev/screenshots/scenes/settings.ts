import { STORAGE_KEYS } from '../../../src/lib/storage/keys';
import { pressButton, scrollTo, waitForText } from '../steps';
import type { Scene, Step } from '../types';

const resetDisclaimer: Step = async (page) => {
  await page.evaluate((key) => localStorage.removeItem(key), STORAGE_KEYS.disclaimerAcceptedAt);
  await page.reload();
};

const failStorageReads: Step = async (page) => {
  await page.addInitScript("Storage.prototype.getItem = () => { throw new Error('Read failed'); }");
  await page.reload();
};

export const SETTINGS_SCENES: Scene[] = [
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
  { name: 'settings', path: '/settings' },
  { name: 'settings-bottom', path: '/settings', steps: [scrollTo('bottom')] },
  { name: 'settings-metric', path: '/settings', fixture: 'metric' },
  { name: 'settings-delete-dialog', path: '/settings', steps: [pressButton(/^Delete all data/)] },
  { name: 'disclaimer', path: '/disclaimer' },
];
