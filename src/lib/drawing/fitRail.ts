import { MM_PER_INCH } from '../length/units';
import { getDimensionDepth } from './drawDimension';
import { getTapeDepth, TAPE_GAP } from './drawTape';
import type { Canvas, RailModel } from './elevationTypes';
import { clampValue, convertToRadians, type Point } from './geometry';

/** Drawn sizes, in points. Only the run is to scale: heights are chosen to fit the canvas. */
export interface RailSizes {
  postWidth: number;
  postOverhang: number;
  /** From the underside of the bottom rail to the top of the top rail. */
  railHeight: number;
  railThickness: number;
  /** From the nosing line to the underside of the bottom rail. */
  clearance: number;
  /** How far the steps extend beyond each post, and below the first tread. */
  stairMargin: number;
}

export interface RailFit extends RailSizes {
  /** Points per millimetre. */
  scale: number;
  /** The underside of the bottom rail at the left post face. */
  origin: Point;
}

const GUARD_HEIGHT_MM = 36 * MM_PER_INCH;

/** Stops a short run from being enlarged until the rail looks less than this tall. */
const MIN_APPARENT_HEIGHT_MM = 10 * MM_PER_INCH;

/** Perpendicular to the rail. A flat rail has its tape below; on a rake the steps are there. */
function getAnnotationDepths(model: RailModel, { annotations }: Canvas) {
  if (!annotations) return { above: 0, below: 0 };
  const tape = TAPE_GAP + getTapeDepth(annotations.numberSize);
  const dimension = annotations.label === null ? 0 : getDimensionDepth(annotations.labelSize);
  return model.stair ? { above: tape + dimension, below: 0 } : { above: dimension, below: tape };
}

function getMaxRailHeight(model: RailModel, canvas: Canvas): number {
  if (model.stair) return canvas.height * (canvas.annotations ? 0.27 : 0.4);
  const { above, below } = getAnnotationDepths(model, canvas);
  return Math.min((canvas.height - above - below) * 0.88, canvas.width * 0.5);
}

function getSizes(model: RailModel, canvas: Canvas, scale: number): RailSizes {
  const maxRailHeight = getMaxRailHeight(model, canvas);
  const railHeight = clampValue(GUARD_HEIGHT_MM * scale, maxRailHeight * 0.66, maxRailHeight);
  const railThickness = clampValue(railHeight * 0.075, 1.5, 9);
  return {
    postWidth: clampValue(model.postWidthMm * scale, railThickness * 1.3, canvas.width * 0.09),
    postOverhang: railHeight * 0.065,
    railHeight,
    railThickness,
    clearance: Math.min((model.stair?.railClearanceMm ?? 0) * scale, railHeight * 0.25),
    stairMargin: model.stair ? railHeight * 0.12 : 0,
  };
}

function fitSizes(model: RailModel, canvas: Canvas, sizes: RailSizes): RailFit {
  const angle = convertToRadians(model.angleDeg);
  const gradient = Math.tan(angle);
  const depths = getAnnotationDepths(model, canvas);
  const right = sizes.postWidth + sizes.stairMargin;
  const left = Math.max(right, (depths.above + sizes.postOverhang) * Math.sin(angle));
  const above = sizes.railHeight + sizes.postOverhang + depths.above * Math.cos(angle);
  const below = model.stair
    ? sizes.clearance + right * gradient + sizes.stairMargin
    : sizes.postOverhang + depths.below;

  const run = Math.min(
    canvas.width - left - right,
    gradient > 0 ? (canvas.height - above - below) / gradient : Infinity,
    (model.runMm * getMaxRailHeight(model, canvas)) / MIN_APPARENT_HEIGHT_MM,
  );
  const origin: Point = [
    (canvas.width - left - run - right) / 2 + left,
    (canvas.height + above + run * gradient - below) / 2,
  ];
  return { ...sizes, scale: run / model.runMm, origin };
}

/** Sizes and scale depend on each other, so each pass refines the scale of the one before. */
export function fitRail(model: RailModel, canvas: Canvas): RailFit {
  const refineFit = (scale: number) => fitSizes(model, canvas, getSizes(model, canvas, scale));
  const initialScale = canvas.width / (model.runMm + 2 * model.postWidthMm);
  return refineFit(refineFit(initialScale).scale);
}
