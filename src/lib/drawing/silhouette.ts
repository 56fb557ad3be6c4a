import type { BalusterStyle } from '../catalog/types';
import type { Point } from './geometry';
import { tracePolygon } from './paths';

export type BalusterShape = Pick<BalusterStyle, 'profile' | 'widthMm' | 'narrowestWidthMm'>;

/** `height` runs from 0 (foot) to 1 (top), and `widthFactor` from 0 (narrowest) to 1 (widest). */
type Stop = readonly [height: number, widthFactor: number];

// prettier-ignore
const STRAIGHT: Stop[] = [[0, 1], [1, 1]];
// prettier-ignore
const WAISTED: Stop[] = [[0, 1], [0.16, 1], [0.26, 0], [0.74, 0], [0.84, 1], [1, 1]];
// prettier-ignore
const TURNED: Stop[] = [
  [0, 1], [0.2, 1], [0.215, 0.25], [0.23, 0.25], [0.24, 0.85], [0.255, 0.85], [0.27, 0.15],
  [0.29, 0.4], [0.32, 0.8], [0.36, 1], [0.41, 0.95], [0.5, 0.68], [0.64, 0.32], [0.82, 0.06], [1, 0],
];

/** Below this drawn width, in points, turnings are not visible and only lengthen the path. */
const MIN_DETAILED_WIDTH = 1.5;

function selectStops(shape: BalusterShape, width: number): Stop[] {
  if (shape.narrowestWidthMm >= shape.widthMm || width < MIN_DETAILED_WIDTH) return STRAIGHT;
  return shape.profile === 'round' ? TURNED : WAISTED;
}

/** `getPoint` maps an offset from the centerline and a height from 0 to 1 to the drawing. */
export function traceSilhouette(
  shape: BalusterShape,
  width: number,
  getPoint: (offset: number, height: number) => Point,
): string {
  const narrowestRatio = shape.narrowestWidthMm / shape.widthMm;
  const edge = selectStops(shape, width).map(([height, widthFactor]) => ({
    height,
    offset: (width / 2) * (narrowestRatio + (1 - narrowestRatio) * widthFactor),
  }));
  const leftEdge = edge.map(({ offset, height }) => getPoint(-offset, height));
  const rightEdge = edge.map(({ offset, height }) => getPoint(offset, height)).reverse();
  return tracePolygon([...leftEdge, ...rightEdge]);
}

/** A height, from 0 to 1, at which the silhouette is at its narrowest. */
export function getNarrowestHeightRatio(shape: BalusterShape): number {
  return shape.profile === 'round' ? 0.94 : 0.5;
}
