import { describeLayoutError } from '../../messages/describeLayoutError';
import { createCallout } from '../blocks/createCallout';
import { createBlock, createNotes } from '../blocks/textBlocks';
import { getTitleWithQuantity, type PacketSection } from '../packetSections';
import type { Block, Chapter } from '../paginate';
import { renderAt } from '../svg/elements';
import { BADGE_HEIGHT, BADGE_WIDTH, renderBadge } from '../svg/renderBadge';
import { getLineHeight, layoutText, TEXT, type TextStyle } from '../svg/text';
import type { ChapterContext } from './context';
import { createResultBlocks } from './createResultBlocks';

/** Each page of a section shows its status, since a page may be handed on alone. */
function createTitle(
  text: string,
  { status }: PacketSection,
  style: TextStyle,
  width: number,
): Block {
  const title = layoutText(text, style, width - BADGE_WIDTH - 12);
  const badge = renderAt(
    width - BADGE_WIDTH,
    (getLineHeight(style) - BADGE_HEIGHT) / 2,
    renderBadge(status),
  );
  return createBlock({ height: title.height + 3, svg: title.svg + badge });
}

function createBody({ section, evaluation }: PacketSection, context: ChapterContext): Block[] {
  if (evaluation.ok) return createResultBlocks(section, evaluation.layout, context);
  const problem = describeLayoutError(evaluation.error, context.format);
  const text = `It has not been checked, has no marks and is left out of the materials.\n${problem}.`;
  return createCallout(
    { tone: 'warning', title: 'This section could not be laid out', text },
    context.width,
    12,
  );
}

export function createSectionChapter(entry: PacketSection, context: ChapterContext): Chapter {
  const { width, includeNotes } = context;
  return {
    id: entry.chapterId,
    continuationTitle: createTitle(`${entry.title}, continued`, entry, TEXT.heading, width),
    blocks: [
      createTitle(getTitleWithQuantity(entry), entry, TEXT.title, width),
      ...createBody(entry, context),
      ...(includeNotes ? createNotes(entry.section.notes, width) : []),
    ],
  };
}
