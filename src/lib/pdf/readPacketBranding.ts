import { readBranding, readLogoBase64 } from '../database/branding';
import type { Stores } from '../database/types';
import { logoSchema } from '../settings/schemas';
import type { PacketBranding } from './types';

export interface StoredBranding extends PacketBranding {
  /** True when a logo was saved, and its file is missing, unreadable or damaged. */
  isLogoMissing: boolean;
}

/** A problem with the logo file only leaves the logo out. */
export async function readPacketBranding({ database, files }: Stores): Promise<StoredBranding> {
  const branding = await readBranding(database);
  const { logoPath, ...fields } = branding;
  const logo = logoSchema.safeParse(await readLogoBase64(files, branding).catch(() => null));
  return {
    ...fields,
    logoDataUri: logo.success ? `data:image/png;base64,${logo.data}` : null,
    isLogoMissing: logoPath !== null && !logo.success,
  };
}
