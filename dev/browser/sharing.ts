import type { Sharing } from '@/providers/services/types';

import { readBlob } from './files';

/** Downloads the file. A `pdf` gains an `.html` extension: the stand-in printer writes HTML. */
export const sharing: Sharing = {
  isAvailable: async () => true,
  async shareFile(uri, kind) {
    const blob = await readBlob(uri);
    if (!blob) throw new Error(`No file exists at ${uri}`);

    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = kind === 'pdf' ? `${fileName}.html` : fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
