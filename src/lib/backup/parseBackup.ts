import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  headerSchema,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backupSchema';
import { checkReferences } from './checkReferences';
import { BackupError } from './errors';
import { getRecordLocation } from './getRecordLocation';

const FALLBACK_ISSUE_MESSAGE = 'Some details are missing or not readable';

/** Refuses an oversized file without reading it. Rejects with a `BackupError`. */
export async function readBackupFile(file: {
  sizeBytes: number;
  readText(): Promise<string>;
}): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ code: 'fileTooLarge' });
  const text = await file.readText().catch((cause: unknown) => {
    throw new BackupError({ code: 'unreadable' }, { cause });
  });
  return parseBackup(text);
}

/** Validates every value and reference. Throws a `BackupError` for the first problem. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError({ code: 'notBackup' });
  const { version } = header.data;
  if (version > BACKUP_VERSION) throw new BackupError({ code: 'newerVersion', version });

  const result = backupSchema.safeParse(json, { error: () => FALLBACK_ISSUE_MESSAGE });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new BackupError({
      code: 'invalidValue',
      location: getRecordLocation(json, issue?.path ?? []),
      message: issue?.message ?? FALLBACK_ISSUE_MESSAGE,
    });
  }
  checkReferences(result.data);
  return result.data;
}

function parseJson(text: string): unknown {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new BackupError({ code: 'empty' });
  try {
    return JSON.parse(trimmedText);
  } catch (cause) {
    const code = trimmedText.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'notBackup';
    throw new BackupError({ code }, { cause });
  }
}
