import { readLogoBase64 } from '../database/branding';
import { replaceLastBackup } from '../database/lastBackup';
import type { Stores } from '../database/types';
import { logoSchema } from '../settings/schemas';
import { readWorksiteDefault } from '../settings/worksiteDefault';
import { discardDirectory } from '../storage/discardFiles';
import { formatFileDate } from '../storage/formatFileDate';
import { DIRECTORIES } from '../storage/paths';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './backupSchema';
import { BackupError } from './errors';
import { readLocalData } from './readLocalData';
import { serializeBackup } from './serializeBackup';

export interface BackupFile {
  /** Relative to the document directory. */
  path: string;
  createdAt: number;
}

export async function createBackup({ database, files, keyValueStore }: Stores): Promise<Backup> {
  const worksiteDefault = await readWorksiteDefault(keyValueStore);
  return database.read(async (reader) => {
    const { catalog, branding, settings, projects } = await readLocalData(reader);
    const { logoPath, ...brandingFields } = branding;
    // A damaged logo file is left out, since restore would refuse the whole backup for it.
    const logo = logoSchema.safeParse(await readLogoBase64(files, branding));
    return {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: database.getTime(),
      settings: { ...settings, worksiteDefault },
      branding: { ...brandingFields, logoPngBase64: logo.data ?? null },
      styles: getCustomEntries(catalog.styles),
      rules: getCustomEntries(catalog.rules),
      projects,
    };
  });
}

/** Writes the file to share, records its date, and deletes the app's copy of the one before. */
export async function writeBackupFile(stores: Stores): Promise<BackupFile> {
  const { database, files } = stores;
  const backup = await createBackup(stores);
  const text = serializeBackup(backup);
  if (text.length > MAX_BACKUP_BYTES) throw new BackupError({ code: 'dataTooLarge' });

  const { createdAt } = backup;
  // A fresh directory keeps a failed write from damaging an earlier file of the same name.
  const directory = `${DIRECTORIES.backups}/${database.createId()}`;
  const path = `${directory}/Evenrail-backup-${formatFileDate(new Date(createdAt))}.json`;
  try {
    await files.writeText(path, text);
    const previous = await replaceLastBackup(database, { createdAt, directory });
    await discardDirectory(files, previous?.directory ?? null);
  } catch (error) {
    await discardDirectory(files, directory);
    throw error;
  }
  return { path, createdAt };
}

function getCustomEntries<Entry extends { builtIn: boolean }>(entries: Entry[]) {
  return entries.filter((entry) => !entry.builtIn).map(({ builtIn, ...fields }) => fields);
}
