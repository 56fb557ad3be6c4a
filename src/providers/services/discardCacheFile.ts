import { File } from 'expo-file-system';

/** Never throws: a failure only leaves the file for the system to clear. */
export function discardCacheFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(`Could not delete the cache file at ${uri}:`, error);
  }
}
