import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/storage/types';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  async readBase64(path) {
    const file = getFile(path);
    return file.exists ? file.base64() : null;
  },
  async writeBase64(path, base64) {
    prepareDestination(path).write(base64, { encoding: 'base64' });
  },
  async writeText(path, text) {
    prepareDestination(path).write(text);
  },
  async moveFromUri(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  getUri: (path) => getFile(path).uri,
};
