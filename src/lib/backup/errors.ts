import type { RecordType } from '../database/errors';

/** `name` is null when the record has no readable name; `position` counts from 1. */
export type LocationPart =
  { kind: RecordType; name: string | null; position: number } | { kind: 'branding' | 'settings' };

/** Outermost first, as in project, section. Empty for the file as a whole. */
export type RecordLocation = LocationPart[];

export type BackupFailure =
  | { code: 'fileTooLarge' | 'dataTooLarge' | 'unreadable' | 'empty' | 'notBackup' | 'truncated' }
  | { code: 'newerVersion'; version: number }
  /** `message` is the schema's user-facing text. */
  | { code: 'invalidValue'; location: RecordLocation; message: string }
  | { code: 'missingReference'; location: RecordLocation; recordType: RecordType }
  | { code: 'duplicateId'; location: RecordLocation };

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, options?: ErrorOptions) {
    super(`Backup refused: ${JSON.stringify(failure)}`, options);
    this.name = 'BackupError';
    this.failure = failure;
  }
}
