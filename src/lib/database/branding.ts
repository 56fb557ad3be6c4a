import { brandingSchema, logoSchema } from '../settings/schemas';
import type { Branding, BrandingFields } from '../settings/types';
import { discardFile } from '../storage/discardFiles';
import { getLogoPath } from '../storage/paths';
import type { FileStore } from '../storage/types';
import { parseInput } from './parseInput';
import type { Database, SqlReader, Transaction } from './types';
import { SINGLETON_ID, upsertRows } from './writeRows';

const EMPTY_BRANDING: Branding = {
  companyName: '',
  licenseLine: '',
  contactLine: '',
  logoPath: null,
};

export async function readBranding(database: SqlReader): Promise<Branding> {
  const [row] = await database.query<Branding>(
    `SELECT company_name AS companyName, license_line AS licenseLine, contact_line AS contactLine,
       logo_path AS logoPath
     FROM branding`,
  );
  return row ?? EMPTY_BRANDING;
}

/** Resolves to null when there is no logo or its file is missing. */
export async function readLogoBase64(files: FileStore, branding: Branding): Promise<string | null> {
  return branding.logoPath === null ? null : files.readBase64(branding.logoPath);
}

export async function updateBranding(database: Database, fields: BrandingFields): Promise<void> {
  await changeBranding(database, parseInput(brandingSchema, fields));
}

export async function replaceLogo(
  database: Database,
  files: FileStore,
  pngBase64: string,
): Promise<void> {
  const logo = parseInput(logoSchema, pngBase64);
  const logoPath = getLogoPath(database.createId());
  try {
    await files.writeBase64(logoPath, logo);
    const previous = await changeBranding(database, { logoPath });
    await discardFile(files, previous.logoPath);
  } catch (error) {
    await discardFile(files, logoPath);
    throw error;
  }
}

export async function removeLogo(database: Database, files: FileStore): Promise<void> {
  const previous = await changeBranding(database, { logoPath: null });
  await discardFile(files, previous.logoPath);
}

export function writeBranding(transaction: Transaction, branding: Branding): Promise<void> {
  return upsertRows(transaction, 'branding', [
    {
      id: SINGLETON_ID,
      company_name: branding.companyName,
      license_line: branding.licenseLine,
      contact_line: branding.contactLine,
      logo_path: branding.logoPath,
    },
  ]);
}

/** Resolves to the branding before the change. */
function changeBranding(database: Database, changes: Partial<Branding>): Promise<Branding> {
  return database.write(async (transaction) => {
    const previous = await readBranding(transaction);
    await writeBranding(transaction, { ...previous, ...changes });
    return previous;
  });
}
