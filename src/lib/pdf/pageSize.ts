import type { PaperSize } from '../settings/types';

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

const PAGE_SIZES: Record<PaperSize, PageSize> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

export function getPageSize(paperSize: PaperSize): PageSize {
  return PAGE_SIZES[paperSize];
}
