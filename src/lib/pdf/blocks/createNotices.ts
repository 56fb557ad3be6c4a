import type { Notice } from '../../messages/types';
import type { Block } from '../paginate';
import { TEXT } from '../svg/text';
import { createCallout } from './createCallout';
import { createParagraph } from './textBlocks';

export function createNotices(notices: Notice[], width: number): Block[] {
  return notices.flatMap(({ tone, text }) =>
    tone === 'warning'
      ? createCallout({ tone, text }, width)
      : createParagraph(text, TEXT.detail, width, 6),
  );
}
