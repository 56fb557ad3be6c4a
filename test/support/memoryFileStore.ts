import type { FileStore } from '@/lib/storage/types';

const DOCUMENT_URI = 'file:///documents/';

export interface MemoryFileStore extends FileStore {
  /** Sorted paths of the files in the document directory. */
  listPaths(): string[];
  readText(path: string): string | null;
  /** Creates a file outside the document directory, as printing does, and returns its URI. */
  createTemporaryFile(text: string): string;
}

export function createMemoryFileStore(): MemoryFileStore {
  const documents = new Map<string, Buffer>();
  const temporaryFiles = new Map<string, Buffer>();
  let temporaryFileCount = 0;

  return {
    readBase64: async (path) => documents.get(path)?.toString('base64') ?? null,
    async writeBase64(path, base64) {
      documents.set(path, Buffer.from(base64, 'base64'));
    },
    async writeText(path, text) {
      documents.set(path, Buffer.from(text));
    },
    async moveFromUri(sourceUri, path) {
      const content = temporaryFiles.get(sourceUri);
      if (!content) throw new Error(`No file exists at sourceUri ${sourceUri}`);
      temporaryFiles.delete(sourceUri);
      documents.set(path, content);
    },
    async deleteFile(path) {
      documents.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of documents.keys()) {
        if (path.startsWith(`${directoryPath}/`)) documents.delete(path);
      }
    },
    getUri: (path) => DOCUMENT_URI + path,
    listPaths: () => [...documents.keys()].sort(),
    readText: (path) => documents.get(path)?.toString() ?? null,
    createTemporaryFile(text) {
      temporaryFileCount += 1;
      const uri = `file:///cache/${temporaryFileCount}`;
      temporaryFiles.set(uri, Buffer.from(text));
      return uri;
    },
  };
}
