import { chooseBackupFile } from '../../../test/e2e/support/backupActions';
import { stallFileWrites } from '../faults';
import { SAMPLE_BACKUP_TEXT } from '../fixtures';
import { pressButton, scrollTo, waitForText } from '../steps';
import type { Scene, Step } from '../types';

function chooseFile(text: string): Step {
  return (page) => chooseBackupFile(page, text);
}

const chooseSample = chooseFile(SAMPLE_BACKUP_TEXT);

export const BACKUP_SCENES: Scene[] = [
  { name: 'backup', path: '/backup' },
  { name: 'backup-empty', path: '/backup', fixture: 'empty' },
  {
    name: 'backup-made',
    path: '/backup',
    hasSideEffects: true,
    steps: [pressButton('Back up now'), waitForText('It protects your jobs'), scrollTo('top')],
  },
  {
    name: 'backup-invalid-file',
    path: '/backup',
    steps: [chooseFile('Not a backup'), scrollTo('bottom')],
  },
  {
    name: 'backup-review',
    path: '/backup',
    fixture: 'empty',
    steps: [chooseSample, waitForText('What will change')],
  },
  {
    name: 'backup-unchanged',
    path: '/backup',
    steps: [chooseSample, waitForText('In this backup')],
  },
  {
    name: 'backup-progress',
    path: '/backup',
    fixture: 'empty',
    hasSideEffects: true,
    steps: [stallFileWrites, chooseSample, pressButton('Restore'), waitForText('Restoring')],
  },
  {
    name: 'backup-restored',
    path: '/backup',
    fixture: 'empty',
    hasSideEffects: true,
    steps: [chooseSample, pressButton('Restore'), waitForText('Backup restored')],
  },
];
