import { describeResult } from '../../messages/describeResult';
import { describeRun } from '../../messages/describeRun';
import { formatCount } from '../../messages/formatCount';
import { getTitleWithQuantity, type PacketSection } from '../packetSections';
import type { Block } from '../paginate';
import { renderAt, renderPanel, renderRule } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { BADGE_HEIGHT, BADGE_WIDTH, renderBadge, renderStatusIcon } from '../svg/renderBadge';
import {
  getLineHeight,
  joinParts,
  layoutText,
  renderLine,
  stackFragments,
  TEXT,
  type Fragment,
} from '../svg/text';
import type { ChapterContext } from './context';
import { layoutElevation } from './layoutElevation';

const TILE = { width: 56, height: 40, padding: 4 };
const ROW_PADDING = 4;
const TEXT_X = TILE.width + 12;
const PAGE_COLUMN_WIDTH = 56;

function layoutDetails(
  { evaluation }: PacketSection,
  { format }: ChapterContext,
  width: number,
): Fragment[] {
  if (!evaluation.ok)
    return [layoutText('Could not be laid out, and has not been checked', TEXT.detail, width)];
  const { layout } = evaluation;
  const summary = joinParts([
    describeRun(layout, format),
    formatCount(layout.result.balusterCount, 'baluster'),
    layout.style?.name ?? '',
  ]);
  const details = [layoutText(summary, TEXT.detail, width)];
  const { status, reason, unmarkableNotice, notices } = describeResult(layout, format);
  if (status === 'fail') {
    return [...details, layoutText(reason, { size: 9, isBold: true, color: COLORS.fail }, width)];
  }
  // A PASS is never printed without the conditions that limit it.
  const warnings = notices.filter(({ tone }) => tone === 'warning').map(({ text }) => text);
  return [
    ...details,
    ...[unmarkableNotice ?? '', ...warnings].map((text) => layoutText(text, { size: 8 }, width)),
  ];
}

function renderTile({ evaluation }: PacketSection, { format }: ChapterContext): string {
  const panel = renderPanel(TILE.width, TILE.height, { fill: COLORS.panel, radius: 7 });
  if (!evaluation.ok) {
    return (
      panel +
      renderAt(
        TILE.width / 2,
        TILE.height / 2,
        renderStatusIcon('invalid', COLORS.muted, COLORS.panel),
      )
    );
  }
  const thumbnail = layoutElevation(evaluation.layout, {
    width: TILE.width - 2 * TILE.padding,
    maxHeight: TILE.height - 2 * TILE.padding,
    format,
    variant: 'thumbnail',
  });
  return panel + renderAt(TILE.padding, TILE.padding, thumbnail.svg);
}

export function createSectionRow(entry: PacketSection, context: ChapterContext): Block {
  const { width } = context;
  const badgeX = width - BADGE_WIDTH;
  const textWidth = badgeX - PAGE_COLUMN_WIDTH - TEXT_X;
  const text = stackFragments([
    layoutText(getTitleWithQuantity(entry), { size: 11, isBold: true }, textWidth),
    ...layoutDetails(entry, context, textWidth),
  ]);
  const height = Math.max(TILE.height, text.height) + 2 * ROW_PADDING;
  const getCenteredY = (itemHeight: number) => (height - itemHeight) / 2;
  const svg =
    renderAt(0, getCenteredY(TILE.height), renderTile(entry, context)) +
    renderAt(TEXT_X, getCenteredY(text.height), text.svg) +
    renderRule(height, width);

  const badge = renderAt(badgeX, getCenteredY(BADGE_HEIGHT), renderBadge(entry.status));
  const pageStyle = { ...TEXT.detail, align: 'end' } as const;
  const pageY = getCenteredY(getLineHeight(pageStyle));
  return {
    height,
    render: (firstPageNumbers) =>
      svg +
      renderLine(`Page ${firstPageNumbers.get(entry.chapterId)}`, badgeX - 12, pageY, pageStyle) +
      badge,
  };
}
