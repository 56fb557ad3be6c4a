import type { Backup } from './backupSchema';

/** The text is ASCII, so a re-save in another 8-bit encoding cannot change it. */
export function serializeBackup(backup: Backup): string {
  return JSON.stringify(backup).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
