import type { EvaluatedLayout } from '../catalog/types';
import { getSectionMarks } from '../layout/getTapeMarks';
import { getRailType, type RailType, type SectionInputs } from '../layout/inputs';
import type { ValidSectionResult } from '../layout/results';
import { formatTapeLength } from '../length/formatLength';
import { getTapeStepMm, type LengthFormat } from '../length/units';
import { formatCount } from '../messages/formatCount';
import { drawRail } from './drawRail';
import { drawTreads } from './drawTreads';
import { createRailModel, createTreadModel } from './elevationModels';
import type { Annotations, Canvas, ElevationVariant } from './elevationTypes';
import type { Drawing } from './shapes';

export interface ElevationOptions {
  width: number;
  format: LengthFormat;
  variant: ElevationVariant;
  maxHeight?: number;
  /** For 'marking': the index of the current mark; on treads, the index within a tread. */
  currentIndex?: number;
  /** Scales the text of 'full', as far as the height leaves room. */
  textScale?: number;
  /** For 'full'. Defaults to true. */
  hasDimension?: boolean;
}

const HEIGHTS: Record<ElevationVariant, Record<RailType, { widthRatio: number; max: number }>> = {
  full: { flat: { widthRatio: 0.393, max: 200 }, rake: { widthRatio: 0.706, max: 320 } },
  marking: { flat: { widthRatio: 0.21, max: 110 }, rake: { widthRatio: 0.36, max: 180 } },
  thumbnail: { flat: { widthRatio: 0.8125, max: 104 }, rake: { widthRatio: 0.8125, max: 104 } },
};

const LABEL_SIZE = 12.5;
const NUMBER_SIZE: Record<SectionInputs['kind'], number> = { flat: 10.5, rake: 9, treads: 9.5 };
const MAX_LABEL_HEIGHT_RATIO: Record<RailType, number> = { flat: 0.128, rake: 0.08 };

/** Independent of the run and the angle, so that a card keeps its height while the user types. */
export function getElevationHeight(
  kind: SectionInputs['kind'],
  width: number,
  variant: ElevationVariant,
  maxHeight = Infinity,
): number {
  const { widthRatio, max } = HEIGHTS[variant][getRailType(kind)];
  return Math.min(Math.round(width * widthRatio), max, maxHeight);
}

function getDimensionLabel(result: ValidSectionResult, format: LengthFormat): string {
  return result.kind === 'treads'
    ? formatCount(result.inputs.treadCount, 'tread')
    : `${formatTapeLength(result.layout.insideRunMm, format)} inside`;
}

function getAnnotations(
  result: ValidSectionResult,
  height: number,
  options: ElevationOptions,
): Annotations {
  const { format, textScale = 1, hasDimension = true } = options;
  const { kind, markReference } = result.inputs;
  const labelSize = Math.min(
    LABEL_SIZE * textScale,
    height * MAX_LABEL_HEIGHT_RATIO[getRailType(kind)],
  );
  return {
    label: hasDimension ? getDimensionLabel(result, format) : null,
    marksMm: getSectionMarks(result, { stepMm: getTapeStepMm(format), markReference }).marksMm,
    units: format.units,
    labelSize,
    numberSize: (labelSize * NUMBER_SIZE[kind]) / LABEL_SIZE,
  };
}

export function buildElevation(
  { result, style }: EvaluatedLayout,
  options: ElevationOptions,
): Drawing {
  const { width, variant, maxHeight, currentIndex = 0 } = options;
  const height = getElevationHeight(result.inputs.kind, width, variant, maxHeight);
  // A view reports a width of 0 before its first layout pass.
  if (width <= 0 || height <= 0) return { width, height, shapes: [] };

  const canvas: Canvas = {
    width,
    height,
    annotations: variant === 'full' ? getAnnotations(result, height, options) : null,
    currentIndex: variant === 'marking' ? currentIndex : null,
  };
  const shapes =
    result.kind === 'treads'
      ? drawTreads(createTreadModel(result, style), canvas)
      : drawRail(createRailModel(result, style), canvas);
  return { width, height, shapes };
}
