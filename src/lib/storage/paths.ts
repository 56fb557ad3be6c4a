/** Relative to the document directory. "Delete all data" removes every directory listed here. */
export const DIRECTORIES = {
  logos: 'logos',
  exports: 'exports',
  backups: 'backups',
} as const;

export function getLogoPath(fileId: string): string {
  return `${DIRECTORIES.logos}/${fileId}.png`;
}
