import { toAlongRail } from '../layout/slope';
import { drawDimension, getDimensionOffset } from './drawDimension';
import { drawTape, getTapeDepth, TAPE_GAP } from './drawTape';
import type { Annotations, RailModel } from './elevationTypes';
import type { RailFit } from './fitRail';
import { createRotation, createShear } from './geometry';
import type { Shape } from './shapes';

export function drawRailAnnotations(
  model: RailModel,
  fit: RailFit,
  { label, marksMm, units, labelSize, numberSize }: Annotations,
): Shape[] {
  const { angleDeg, bracketAllowanceMm } = model;
  const { scale, postOverhang } = fit;
  const slopeRunMm = toAlongRail(model.runMm, angleDeg);
  const topEdge = createRotation(createShear(fit.origin, angleDeg)(0, fit.railHeight), angleDeg);
  const tapeStart = bracketAllowanceMm * scale;
  const tapeOrigin = model.stair
    ? topEdge(tapeStart, TAPE_GAP)
    : topEdge(tapeStart, -fit.railHeight - postOverhang - TAPE_GAP);

  const tape = drawTape(createRotation(tapeOrigin, angleDeg), {
    lengthMm: slopeRunMm - 2 * bracketAllowanceMm,
    marksMm,
    units,
    scale,
    angleDeg,
    side: model.stair ? 'above' : 'below',
    textSize: numberSize,
  });
  if (label === null) return tape;

  const clearedDepth = model.stair ? TAPE_GAP + getTapeDepth(numberSize) : postOverhang;
  const dimensionOrigin = topEdge(0, clearedDepth + getDimensionOffset(labelSize));
  const dimension = { label, length: slopeRunMm * scale, textSize: labelSize, angleDeg };
  return [...tape, ...drawDimension(createRotation(dimensionOrigin, angleDeg), dimension)];
}
