import { pressButton, scrollTo } from '../steps';
import type { Scene } from '../types';

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-bottom', path: '/settings', steps: [scrollTo('bottom')] },
  { name: 'settings-metric', path: '/settings', fixture: 'metric' },
  { name: 'settings-rule-picker', path: '/settings', steps: [pressButton(/^Default code rule/)] },
  { name: 'settings-delete-dialog', path: '/settings', steps: [pressButton(/^Delete all data/)] },
  { name: 'disclaimer', path: '/disclaimer' },
  { name: 'disclaimer-bottom', path: '/disclaimer', steps: [scrollTo('bottom')] },
];
