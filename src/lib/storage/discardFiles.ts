import type { FileStore } from './types';

// Both functions remove data that no record points at. A failure only leaves it for "Delete all
// data", so it must neither fail a committed write nor mask the error of a failed one.

export async function discardFile(files: FileStore, path: string | null): Promise<void> {
  if (path !== null) await files.deleteFile(path).catch(() => undefined);
}

export async function discardDirectory(files: FileStore, path: string | null): Promise<void> {
  if (path !== null) await files.deleteDirectory(path).catch(() => undefined);
}
