import { printAsync, printToFileAsync } from 'expo-print';

import type { PageSize } from '@/lib/pdf/pageSize';

import type { Printer } from './types';

const IOS_CANCEL_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function createPrintOptions(html: string, page: PageSize) {
  return {
    html,
    width: Math.round(page.widthPt),
    height: Math.round(page.heightPt),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android otherwise applies the system text size, which overflows the fixed pages.
    textZoom: 100,
  };
}

function isCancelError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === IOS_CANCEL_ERROR_CODE;
}

export const printer: Printer = {
  async printToFile(html, page) {
    const { uri } = await printToFileAsync(createPrintOptions(html, page));
    return uri;
  },
  async print(html, page) {
    try {
      await printAsync(createPrintOptions(html, page));
    } catch (error) {
      if (!isCancelError(error)) throw error;
    }
  },
};
