import { getDimensionDepth } from './drawDimension';
import { getTapeDepth } from './drawTape';
import type { Canvas, TreadModel } from './elevationTypes';
import { clampValue, convertToRadians, type Point } from './geometry';

/** Drawn sizes, in points. */
export interface TreadFit {
  /** Points per millimetre. */
  scale: number;
  /** A long stair shows only its first treads, which are all alike. */
  visibleTreadCount: number;
  /** The tip of the first nosing. */
  origin: Point;
  postWidth: number;
  postOverhang: number;
  /** From the nosing line to the top of the handrail. */
  railHeight: number;
  railThickness: number;
  /** From the first tread down to the floor. */
  baseHeight: number;
}

export const TREAD_TAPE_GAP = 6.5;

/** The narrowest drawn tread, in points, on which its balusters and its tape can be read. */
const MIN_TREAD_WIDTH = { annotated: 38, plain: 26 };
const MIN_VISIBLE_TREAD_COUNT = 3;
/** Treads of width given to the newels and the landing. */
const END_TREAD_COUNT = 1;

export function fitTreads(model: TreadModel, { width, height, annotations }: Canvas): TreadFit {
  const gradient = model.riseMm / model.treadMm;
  const railHeight = height * (annotations ? 0.3 : 0.4);
  const postOverhang = railHeight * 0.08;
  const railThickness = clampValue(railHeight * 0.08, 1.5, 9);
  const baseHeight = annotations
    ? TREAD_TAPE_GAP + getTapeDepth(annotations.numberSize) + 5
    : height * 0.08;
  const dimensionDepth = annotations?.label ? getDimensionDepth(annotations.labelSize) : 0;
  const above =
    railHeight + postOverhang + dimensionDepth * Math.cos(convertToRadians(model.angleDeg));
  const maxRise = height - above - baseHeight;

  const getTreadWidth = (treadCount: number) =>
    Math.min(width / (treadCount + END_TREAD_COUNT), maxRise / ((treadCount + 0.25) * gradient));
  const minTreadWidth = annotations ? MIN_TREAD_WIDTH.annotated : MIN_TREAD_WIDTH.plain;
  let visibleTreadCount = model.treadCount;
  while (
    visibleTreadCount > MIN_VISIBLE_TREAD_COUNT &&
    getTreadWidth(visibleTreadCount) < minTreadWidth
  ) {
    visibleTreadCount -= 1;
  }

  const tread = Math.min(getTreadWidth(visibleTreadCount), railHeight * 1.2);
  const scale = tread / model.treadMm;
  const run = visibleTreadCount * tread;
  return {
    scale,
    visibleTreadCount,
    origin: [(width - run) / 2, (height + above + (run + tread / 4) * gradient - baseHeight) / 2],
    postWidth: clampValue(model.postWidthMm * scale, railThickness, tread * 0.35),
    postOverhang,
    railHeight,
    railThickness,
    baseHeight,
  };
}
