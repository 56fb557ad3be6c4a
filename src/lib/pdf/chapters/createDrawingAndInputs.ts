import type { EvaluatedLayout } from '../../catalog/types';
import type { SectionFields } from '../../jobs/types';
import { formatExactLength } from '../../length/formatLength';
import { describeInputs } from '../../messages/describeInputs';
import type { LabeledValue } from '../../messages/types';
import { layoutValueRows } from '../blocks/layoutValues';
import { createBlock, createHeading } from '../blocks/textBlocks';
import type { Block } from '../paginate';
import { renderAt, renderPanel } from '../svg/elements';
import { COLORS } from '../svg/printColors';
import { layoutText, stackFragments, TEXT, type Fragment } from '../svg/text';
import type { ChapterContext } from './context';
import { layoutElevation } from './layoutElevation';

const DRAWING_OPTIONS = { variant: 'full', maxHeight: 250, textScale: 0.9 } as const;
const INPUTS_HEADING = 'Measurements';
const INPUT_PANEL_WIDTH = 184;
const INPUT_PANEL_PADDING = 12;
const MAX_INPUT_PANEL_HEIGHT = 340;
const VALUE_SIZE = 9.5;

function listInputs(
  section: SectionFields,
  layout: EvaluatedLayout,
  { format }: ChapterContext,
): LabeledValue[] {
  const inputs = describeInputs(layout, format);
  if (section.balusterHeightMm === null) return inputs;
  const value = formatExactLength(section.balusterHeightMm, format.units);
  return [...inputs, { label: 'Baluster height', value }];
}

/** A stair is tall and narrow, which leaves room for its inputs beside it. */
function layoutStairWithInputs(
  layout: EvaluatedLayout,
  inputs: LabeledValue[],
  { width, format }: ChapterContext,
): Fragment {
  const panelX = width - INPUT_PANEL_WIDTH;
  const drawing = layoutElevation(layout, { width: panelX - 8, format, ...DRAWING_OPTIONS });
  const textWidth = INPUT_PANEL_WIDTH - INPUT_PANEL_PADDING;
  const text = stackFragments([
    layoutText(INPUTS_HEADING, TEXT.heading, textWidth),
    ...layoutValueRows(inputs, { width: textWidth, columnCount: 2, size: VALUE_SIZE }),
  ]);
  const height = Math.max(drawing.height, text.height + 2 * INPUT_PANEL_PADDING);
  const panel =
    renderPanel(INPUT_PANEL_WIDTH, height, { fill: COLORS.panel }) +
    renderAt(INPUT_PANEL_PADDING, INPUT_PANEL_PADDING - 2, text.svg);
  return {
    height,
    svg: renderAt(0, (height - drawing.height) / 2, drawing.svg) + renderAt(panelX, 0, panel),
  };
}

export function createValueGrid(values: LabeledValue[], width: number): Block[] {
  return layoutValueRows(values, { width, columnCount: 4, size: VALUE_SIZE }).map((row) =>
    createBlock(row),
  );
}

/** `inputs` is empty when they are printed beside the drawing. */
export function createDrawingAndInputs(
  section: SectionFields,
  layout: EvaluatedLayout,
  context: ChapterContext,
): { drawing: Fragment; inputs: Block[] } {
  const { width, format } = context;
  const values = listInputs(section, layout, context);
  if (layout.result.inputs.kind !== 'flat') {
    const drawing = layoutStairWithInputs(layout, values, context);
    if (drawing.height <= MAX_INPUT_PANEL_HEIGHT) return { drawing, inputs: [] };
  }
  return {
    drawing: layoutElevation(layout, { width, format, ...DRAWING_OPTIONS }),
    inputs: [createHeading(INPUTS_HEADING, width), ...createValueGrid(values, width)],
  };
}
