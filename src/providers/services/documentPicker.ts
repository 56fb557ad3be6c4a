import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { discardCacheFile } from './discardCacheFile';
import type { DocumentPicker } from './types';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No MIME filter: mail and cloud apps often relabel JSON as text or as a binary stream.
    // Without `copyToCacheDirectory`, `discardCopy` would delete the user's own file on Android.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      discardCopy: () => discardCacheFile(asset.uri),
    };
  },
};
