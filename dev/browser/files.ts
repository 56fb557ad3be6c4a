import type { FileStore } from '@/lib/storage/types';

// Cache Storage persists across reloads. Its keys are URLs, which are never requested.
const openCache = () => caches.open('documents');

function getUri(path: string): string {
  return `${location.origin}/documents/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await openCache();
  await cache.put(getUri(path), new Response(blob));
}

export async function readBlob(uri: string): Promise<Blob | null> {
  const cache = await openCache();
  const response = await cache.match(uri);
  return response ? response.blob() : null;
}

export async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const files: FileStore = {
  async readBase64(path) {
    const blob = await readBlob(getUri(path));
    return blob && encodeBase64(blob);
  },
  async writeBase64(path, base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await writeBlob(path, new Blob([bytes]));
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async moveFromUri(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
    URL.revokeObjectURL(sourceUri);
  },
  async deleteFile(path) {
    const cache = await openCache();
    await cache.delete(getUri(path));
  },
  async deleteDirectory(path) {
    const cache = await openCache();
    const entries = (await cache.keys()).filter(({ url }) => url.startsWith(`${getUri(path)}/`));
    await Promise.all(entries.map((entry) => cache.delete(entry)));
  },
  getUri,
};
