import type { EvaluatedLayout } from '../../catalog/types';
import type { SectionFields } from '../../jobs/types';
import { describeMarks } from '../../messages/describeMarks';
import { describeResult } from '../../messages/describeResult';
import type { MarksDescription, Notice, ResultDescription } from '../../messages/types';
import { createCallout } from '../blocks/createCallout';
import { createMarkGrid } from '../blocks/createMarkGrid';
import { createNotices } from '../blocks/createNotices';
import { createBlock, createHeading, createParagraph } from '../blocks/textBlocks';
import { layoutFigures } from '../blocks/layoutValues';
import type { Block } from '../paginate';
import { joinParts, TEXT } from '../svg/text';
import type { ChapterContext } from './context';
import { createDrawingAndInputs, createValueGrid } from './createDrawingAndInputs';

function listNotices(tone: Notice['tone'], ...texts: (string | null)[]): Notice[] {
  return texts.flatMap((text) => (text === null ? [] : [{ tone, text }]));
}

function createStatusBlocks(result: ResultDescription, width: number): Block[] {
  if (result.status === 'fail') {
    return createCallout({ tone: 'fail', title: result.reason, text: result.citation }, width);
  }
  return [
    ...createParagraph(joinParts([result.reason, result.citation]), TEXT.body, width, 1),
    ...createNotices(listNotices('warning', result.unmarkableNotice), width),
  ];
}

function createMarks(marks: MarksDescription, width: number): Block[] {
  if (marks.emptyReason !== null) {
    return [
      createHeading('Tape marks', width),
      ...createParagraph(marks.emptyReason, TEXT.body, width),
    ];
  }
  return [
    createHeading(`Tape marks: ${marks.referenceLabel.toLowerCase()}, ${marks.originLabel}`, width),
    ...createMarkGrid(marks.marks, width),
    ...createNotices(
      [...listNotices('info', marks.stepNotice), ...listNotices('warning', marks.spacerNotice)],
      width,
    ),
  ];
}

/** The body of a valid section's page, from its status to its inputs. */
export function createResultBlocks(
  section: SectionFields,
  layout: EvaluatedLayout,
  context: ChapterContext,
): Block[] {
  const { width, format } = context;
  const result = describeResult(layout, format);
  const marks = describeMarks(layout, format, section.balusterHeightMm);
  const { drawing, inputs } = createDrawingAndInputs(section, layout, context);
  const firstCenter =
    marks.firstCenter === null ? [] : [{ label: 'First center', value: marks.firstCenter }];
  const figures = [result.count, ...result.figures, ...firstCenter];
  const tightNotice = result.unmarkableNotice === null ? result.tightNotice : null;

  return [
    ...createStatusBlocks(result, width),
    createBlock(drawing, { spaceBefore: 12 }),
    createBlock(layoutFigures(figures, width, 'paper'), { spaceBefore: 12 }),
    ...createValueGrid(result.details, width),
    ...createNotices([...listNotices('warning', tightNotice), ...result.notices], width),
    ...createMarks(marks, width),
    ...inputs,
  ];
}
