import { DISCLAIMER } from '../messages/disclaimer';
import type { PageSize } from './pageSize';
import { paginateChapter, type Chapter } from './paginate';
import { renderScalableSvg } from './renderDocument';
import { renderAt, renderRule } from './svg/elements';
import { COLORS } from './svg/printColors';
import { fitTextStyle, getLineHeight, renderLine, TEXT, type Fragment } from './svg/text';

const MARGIN_X = 40;
const MARGIN_TOP = 32;
const HEADER_GAP = 18;
const FOOTER_GAP = 10;
const FOOTER_PADDING = 7;
const MARGIN_BOTTOM = 6;
/** Left unused at the bottom of the paper, so that a renderer's rounding never adds a page. */
const PAGE_HEIGHT_TOLERANCE = 24;

export function getContentWidth({ widthPt }: PageSize): number {
  return widthPt - 2 * MARGIN_X;
}

export function getPageCss({ widthPt, heightPt }: PageSize): string {
  return `
@page{size:${widthPt}pt ${heightPt}pt;margin:0}
.page{page-break-inside:avoid}
.page+.page{page-break-before:always}
@media screen{
html{background:#8A8D92}
body{max-width:860px;margin:0 auto;padding:12px 12px 0}
.page{margin-bottom:12px;padding-bottom:${((PAGE_HEIGHT_TOLERANCE / widthPt) * 100).toFixed(2)}%;background:${COLORS.paper};box-shadow:0 1px 4px #0005}
}`;
}

/** Returns the HTML of each page. */
export function renderPages(chapters: Chapter[], header: Fragment, pageSize: PageSize): string[] {
  const width = getContentWidth(pageSize);
  const height = pageSize.heightPt - PAGE_HEIGHT_TOLERANCE;
  const disclaimer = renderLine(DISCLAIMER, 0, 0, fitTextStyle(DISCLAIMER, TEXT.label, width));
  const lineHeight = getLineHeight(TEXT.label);
  const footerY = height - MARGIN_BOTTOM - 2 * lineHeight;
  const bodyY = MARGIN_TOP + header.height + HEADER_GAP;
  const bodyHeight = footerY - FOOTER_PADDING - FOOTER_GAP - bodyY;

  const firstPageNumbers = new Map<string, number>();
  let pageCount = 0;
  const pages = chapters.flatMap((chapter) => {
    const chapterPages = paginateChapter(chapter, bodyHeight);
    firstPageNumbers.set(chapter.id, pageCount + 1);
    pageCount += chapterPages.length;
    return chapterPages;
  });

  return pages.map((page, index) => {
    let body = '';
    for (const { block, y } of page) body += renderAt(0, y, block.render(firstPageNumbers));
    const footer =
      renderRule(-FOOTER_PADDING, width) +
      disclaimer +
      renderLine(`Page ${index + 1} of ${pageCount}`, width, lineHeight, {
        ...TEXT.label,
        align: 'end',
      });
    const content =
      renderAt(MARGIN_X, MARGIN_TOP, header.svg) +
      renderAt(MARGIN_X, bodyY, body) +
      renderAt(MARGIN_X, footerY, footer);
    return `<section class="page">${renderScalableSvg(pageSize.widthPt, height, content)}</section>`;
  });
}
