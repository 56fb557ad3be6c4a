import type { Scene } from '../types';
import { BACKUP_SCENES } from './backup';
import { BRANDING_SCENES } from './branding';
import { CATALOG_SCENES } from './catalog';
import { EXPORT_SCENES } from './export';
import { JOB_BOOK_SCENES } from './jobBook';
import { MARKING_SCENES } from './marking';
import { PROJECT_SCENES } from './project';
import { QUICK_CALC_SCENES } from './quickCalc';
import { SECTION_SCENES } from './section';
import { SETTINGS_SCENES } from './settings';
import { SHELL_SCENES } from './shell';

export const ALL_SCENES: Scene[] = [
  ...SHELL_SCENES,
  ...QUICK_CALC_SCENES,
  ...MARKING_SCENES,
  ...JOB_BOOK_SCENES,
  ...PROJECT_SCENES,
  ...SECTION_SCENES,
  ...EXPORT_SCENES,
  ...CATALOG_SCENES,
  ...SETTINGS_SCENES,
  ...BRANDING_SCENES,
  ...BACKUP_SCENES,
];

export function getScene(name: string): Scene {
  const scene = ALL_SCENES.find((candidate) => candidate.name === name);
  if (!scene) throw new Error(`No scene is named "${name}".`);
  return scene;
}
