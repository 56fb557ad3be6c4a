import { calculateBillOfMaterials } from '../materials/calculateBillOfMaterials';
import { formatDate } from '../messages/formatDate';
import { createCutListChapter } from './chapters/createCutListChapter';
import { createMaterialsChapter } from './chapters/createMaterialsChapter';
import { createSectionChapter } from './chapters/createSectionChapter';
import { createSummaryChapter } from './chapters/createSummaryChapter';
import { layoutHeader } from './layoutHeader';
import { evaluatePacketSections } from './packetSections';
import { getPageSize } from './pageSize';
import type { Chapter } from './paginate';
import { renderDocument } from './renderDocument';
import { getContentWidth, getPageCss, renderPages } from './renderPages';
import { joinParts } from './svg/text';
import type { PacketOptions } from './types';

export interface Packet {
  html: string;
  pageCount: number;
}

function createChapters(options: PacketOptions, width: number, dateText: string): Chapter[] {
  const { project, sections, catalog, format, includeNotes } = options;
  const context = { width, catalog, format, includeNotes };
  const entries = evaluatePacketSections(sections, catalog);
  const bill = calculateBillOfMaterials(sections, catalog);
  const hasValidSection = entries.some(({ status }) => status !== 'invalid');
  return [
    createSummaryChapter({ project, dateText, entries, bill }, context),
    ...entries.map((entry) => createSectionChapter(entry, context)),
    ...(hasValidSection
      ? [createMaterialsChapter(bill, context), createCutListChapter(entries, context)]
      : []),
  ];
}

/** The same HTML is printed, with no page margins, and shown as the preview. */
export function buildPacketHtml(options: PacketOptions): Packet {
  const { project, branding, fontFaces = [] } = options;
  const pageSize = getPageSize(options.paperSize);
  const width = getContentWidth(pageSize);
  const dateText = formatDate(options.date);
  const caption = { title: project.name, detail: joinParts([project.clientName, dateText]) };
  const header = layoutHeader(branding, caption, width);
  const pages = renderPages(createChapters(options, width, dateText), header, pageSize);
  const html = renderDocument({
    title: project.name,
    css: getPageCss(pageSize),
    definitions: header.definitions,
    body: pages.join(''),
    fontFaces,
  });
  return { html, pageCount: pages.length };
}
