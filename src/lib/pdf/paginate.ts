/** A piece of a page that is never split. Lengths are points. */
export interface Block {
  height: number;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepWithNext?: boolean;
  /** Repeated above this block when a page break falls before it. */
  tableHeader?: Block;
  /** Returns SVG whose origin is the block's top left corner. */
  render(firstPageNumbers: ReadonlyMap<string, number>): string;
}

/** Starts on a page of its own. */
export interface Chapter {
  id: string;
  blocks: Block[];
  /** Opens each page after the first. */
  continuationTitle: Block;
}

export type PageContent = { block: Block; y: number }[];

function groupKeptBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (!block.keepWithNext) {
      groups.push(group);
      group = [];
    }
  }
  return group.length > 0 ? [...groups, group] : groups;
}

function getBottom(page: PageContent): number {
  const last = page[page.length - 1];
  return last ? last.y + last.block.height : 0;
}

function appendBlocks(page: PageContent, blocks: Block[]): PageContent {
  const result = [...page];
  for (const block of blocks) {
    const y = result.length === 0 ? 0 : getBottom(result) + (block.spaceBefore ?? 0);
    result.push({ block, y });
  }
  return result;
}

/** Each run of blocks joined by `keepWithNext` must fit in `bodyHeight` below the titles. */
export function paginateChapter(chapter: Chapter, bodyHeight: number): PageContent[] {
  const pages: PageContent[] = [];
  let page: PageContent = [];
  for (const group of groupKeptBlocks(chapter.blocks)) {
    const extendedPage = appendBlocks(page, group);
    if (page.length === 0 || getBottom(extendedPage) <= bodyHeight) {
      page = extendedPage;
    } else {
      pages.push(page);
      const tableHeader = group[0]?.tableHeader;
      const titles = [chapter.continuationTitle, ...(tableHeader ? [tableHeader] : [])];
      page = appendBlocks([], [...titles, ...group]);
    }
  }
  return [...pages, page];
}
