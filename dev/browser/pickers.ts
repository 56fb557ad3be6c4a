import { scaleLogo } from '@/providers/services/scaleLogo';
import type { DocumentPicker, LogoPicker } from '@/providers/services/types';

function pickFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const logoPicker: LogoPicker = {
  async pickLogo() {
    const file = await pickFile('image/*');
    if (!file) return { status: 'canceled' };
    const { pngBase64 } = await scaleLogo(URL.createObjectURL(file));
    return { status: 'picked', pngBase64 };
  },
  // Unreachable: a file input needs no permission, so `pickLogo` never reports `denied`.
  openSystemSettings() {},
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await pickFile('');
    if (!file) return null;
    // A file input makes no copy.
    return { name: file.name, sizeBytes: file.size, readText: () => file.text(), discardCopy() {} };
  },
};
