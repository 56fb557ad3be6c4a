import type { ProjectFields, SectionStatus } from '../../jobs/types';
import type { BillOfMaterials } from '../../materials/types';
import { formatCount } from '../../messages/formatCount';
import type { LabeledValue } from '../../messages/types';
import { createCallout } from '../blocks/createCallout';
import { createTotalsCard } from '../blocks/createTotalsCard';
import {
  createBlock,
  createContinuationTitle,
  createHeading,
  createNotes,
  SECTION_GAP,
} from '../blocks/textBlocks';
import { layoutValueRows } from '../blocks/layoutValues';
import type { PacketSection } from '../packetSections';
import type { Block, Chapter } from '../paginate';
import { COLORS } from '../svg/printColors';
import { layoutText, stackFragments, TEXT } from '../svg/text';
import type { ChapterContext } from './context';
import { createSectionRow } from './createSectionRow';
import { layoutElevation } from './layoutElevation';

interface Summary {
  project: ProjectFields;
  dateText: string;
  entries: PacketSection[];
  bill: BillOfMaterials;
}

/** An alert names this many sections; the list under it has them all. */
const MAX_NAMED_SECTION_COUNT = 5;
const MAX_ILLUSTRATED_SECTION_COUNT = 3;
const LONG_NAME_LENGTH = 40;

function listTitles(entries: PacketSection[], status: SectionStatus): string[] {
  return entries.filter((entry) => entry.status === status).map(({ title }) => title);
}

function joinTitles(titles: string[]): string {
  const named = titles.slice(0, MAX_NAMED_SECTION_COUNT).join(', ');
  const remainingCount = titles.length - MAX_NAMED_SECTION_COUNT;
  return remainingCount > 0 ? `${named} and ${remainingCount} more` : named;
}

function createAlerts(entries: PacketSection[], width: number): Block[] {
  const failing = listTitles(entries, 'fail');
  const invalid = listTitles(entries, 'invalid');
  const failTitle = `${formatCount(failing.length, 'section fails', 'sections fail')}. Fix before cutting`;
  const invalidTitle = `${formatCount(invalid.length, 'section')} could not be laid out`;
  return [
    ...createCallout(
      { tone: 'fail', title: failTitle, text: joinTitles(failing) },
      width,
      SECTION_GAP,
    ),
    ...createCallout({ tone: 'warning', title: invalidTitle, text: joinTitles(invalid) }, width),
  ];
}

/** A small job that passes has room on this page for a drawing of its first section. */
function createCoverDrawing(entries: PacketSection[], { width, format }: ChapterContext): Block[] {
  const evaluation = entries[0]?.evaluation;
  const isIllustrated =
    entries.length <= MAX_ILLUSTRATED_SECTION_COUNT &&
    entries.every(({ status }) => status === 'pass');
  if (!isIllustrated || !evaluation?.ok) return [];
  const options = {
    width,
    format,
    variant: 'full',
    maxHeight: 160,
    textScale: 0.9,
    hasDimension: false,
  } as const;
  return [createBlock(layoutElevation(evaluation.layout, options), { spaceBefore: SECTION_GAP })];
}

function listTotals({ entries, bill: { totals } }: Summary): LabeledValue[] {
  return [
    { label: 'Sections pass', value: `${listTitles(entries, 'pass').length} of ${entries.length}` },
    { label: 'Balusters', value: `${totals.balusterCount}` },
    { label: 'To order, with spares', value: `${totals.orderCount}` },
    { label: 'Posts', value: `${totals.postCount}` },
  ];
}

export function createSummaryChapter(summary: Summary, context: ChapterContext): Chapter {
  const { project, dateText, entries } = summary;
  const { width, includeNotes } = context;
  const title = stackFragments([
    layoutText(
      'Baluster layout and materials',
      { size: 11, isBold: true, color: COLORS.muted },
      width,
    ),
    layoutText(
      project.name,
      { ...TEXT.title, size: project.name.length > LONG_NAME_LENGTH ? 24 : 36 },
      width,
    ),
  ]);
  const projectDetails = [
    { label: 'Client', value: project.clientName },
    { label: 'Site', value: project.siteAddress.replace(/,? *(\r?\n)+/g, ', ') },
    { label: 'Date', value: dateText },
  ].filter(({ value }) => value !== '');

  return {
    id: 'summary',
    continuationTitle: createContinuationTitle('Summary', width),
    blocks: [
      createBlock(title),
      createBlock(
        stackFragments(layoutValueRows(projectDetails, { width, columnCount: 4, size: 11 })),
      ),
      ...createCoverDrawing(entries, context),
      ...createAlerts(entries, width),
      createTotalsCard(listTotals(summary), width),
      ...(entries.length > 0 ? [createHeading('Sections', width)] : []),
      ...entries.map((entry) => createSectionRow(entry, context)),
      ...(includeNotes ? createNotes(project.notes, width) : []),
    ],
  };
}
