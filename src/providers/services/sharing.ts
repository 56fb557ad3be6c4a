import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileKind, Sharing } from './types';

const FILE_TYPES: Record<SharedFileKind, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const sharing: Sharing = {
  isAvailable: isAvailableAsync,
  shareFile: (uri, kind) => shareAsync(uri, FILE_TYPES[kind]),
};
