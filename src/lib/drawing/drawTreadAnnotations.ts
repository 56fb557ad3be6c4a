import { toAlongRail } from '../layout/slope';
import { drawDimension, getDimensionOffset } from './drawDimension';
import { drawTape } from './drawTape';
import type { Annotations, TreadModel } from './elevationTypes';
import { TREAD_TAPE_GAP, type TreadFit } from './fitTreads';
import { createRotation, type Point } from './geometry';
import type { Shape } from './shapes';

/** The tape is hooked on the first nosing and is `run` points long. */
export function drawTreadAnnotations(
  model: TreadModel,
  fit: TreadFit,
  run: number,
  annotations: Annotations,
): Shape[] {
  const { angleDeg } = model;
  const { label, labelSize } = annotations;
  const tapeOrigin: Point = [fit.origin[0], fit.origin[1] + TREAD_TAPE_GAP];
  const tape = drawTape(createRotation(tapeOrigin, 0), {
    lengthMm: run / fit.scale,
    marksMm: annotations.marksMm,
    units: annotations.units,
    scale: fit.scale,
    angleDeg: 0,
    side: 'below',
    textSize: annotations.numberSize,
  });
  if (label === null) return tape;

  const topEdge = createRotation([fit.origin[0], fit.origin[1] - fit.railHeight], angleDeg);
  const dimensionOrigin = topEdge(0, fit.postOverhang + getDimensionOffset(labelSize));
  const length = toAlongRail(fit.visibleTreadCount * model.treadMm, angleDeg) * fit.scale;
  const isPartial = fit.visibleTreadCount < model.treadCount;
  const dimension = {
    label: isPartial ? `${fit.visibleTreadCount} of ${label}` : label,
    length,
    textSize: labelSize,
    angleDeg,
  };
  return [...tape, ...drawDimension(createRotation(dimensionOrigin, angleDeg), dimension)];
}
