import { BackupError, type BackupFailure, type RecordLocation } from '../backup/errors';
import { LIMITS } from '../jobs/limits';
import { describeSaveError, RECORD_NOUNS } from './describeStorageError';

const SIZE_LIMIT = `${LIMITS.backupMegabytes} MB`;

/** Covers backing up, reading a picked file and restoring it. */
export function describeBackupError(error: unknown): string {
  return error instanceof BackupError ? describeFailure(error.failure) : describeSaveError(error);
}

function describeFailure(failure: BackupFailure): string {
  switch (failure.code) {
    case 'dataTooLarge':
      return `Your job book is over ${SIZE_LIMIT}, the most that a backup holds. Export and delete projects that you no longer need, then back up again.`;
    case 'fileTooLarge':
      return `This file is over ${SIZE_LIMIT}, too large to be an Evenrail backup.`;
    case 'unreadable':
      return 'This file could not be read as a backup. Save the backup to this phone, then choose it again.';
    case 'empty':
      return 'This file is empty. Download or send the backup again.';
    case 'notBackup':
      return 'This file is not an Evenrail backup. Choose the original file, named like “Evenrail-backup-2026-05-14.json”.';
    case 'truncated':
      return 'This backup is cut short or damaged. Download or send it again.';
    case 'newerVersion':
      return 'This backup was made by a newer version of Evenrail. Update the app, then restore it.';
    case 'invalidValue':
      return `${describeErrorLocation(failure.location)} ${failure.message}.`;
    case 'missingReference':
      return `${describeErrorLocation(failure.location)} Its ${RECORD_NOUNS[failure.recordType]} is not in the file.`;
    case 'duplicateId':
      return `${describeErrorLocation(failure.location)} It is listed twice.`;
  }
}

function describeErrorLocation(location: RecordLocation): string {
  const parts = location.map((part) => {
    if (!('position' in part)) return `the ${part.kind}`;
    const name = part.name === null ? `number ${part.position}` : `“${part.name}”`;
    return `${RECORD_NOUNS[part.kind]} ${name}`;
  });
  return `This backup has a problem${parts.length > 0 ? ` in ${parts.join(', ')}` : ''}.`;
}
