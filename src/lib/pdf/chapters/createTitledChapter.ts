import { createBlock, createContinuationTitle } from '../blocks/textBlocks';
import type { Block, Chapter } from '../paginate';
import { layoutText, TEXT } from '../svg/text';

export function createTitledChapter(title: string, blocks: Block[], width: number): Chapter {
  return {
    id: title,
    continuationTitle: createContinuationTitle(title, width),
    blocks: [createBlock(layoutText(title, TEXT.title, width)), ...blocks],
  };
}
