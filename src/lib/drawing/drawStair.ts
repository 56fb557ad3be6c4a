import { createFill } from './createShapes';
import { clampValue, type Point } from './geometry';
import { tracePolygon, traceRectangle } from './paths';
import type { Shape } from './shapes';

/** In drawing coordinates. The stair climbs to the right. */
export interface Stair {
  /** The tip of the first nosing. */
  origin: Point;
  rise: number;
  tread: number;
  nosing: number;
  treadCount: number;
  /** The right edge, which cuts the last tread short or extends it as a landing. */
  endX: number;
  floorY: number;
  /** Vertical, below the nosing line. Infinity fills the stair down to the floor. */
  stringerDepth: number;
}

/** Below this drawn tread, in points, the steps are shown as a plain slope. */
const MIN_VISIBLE_TREAD = 2;
const MIN_BOARD_TREAD = 9;

function traceUnderside({ origin, rise, tread, endX, floorY, stringerDepth }: Stair): Point[] {
  const gradient = rise / tread;
  const endY = origin[1] - (endX - origin[0]) * gradient + stringerDepth;
  if (endY >= floorY) return [[endX, floorY]];
  return [
    [endX, endY],
    [endX - (floorY - endY) / gradient, floorY],
  ];
}

export function drawStair(stair: Stair): Shape[] {
  const { origin, rise, tread, nosing, treadCount, endX, floorY } = stair;
  const [originX, originY] = origin;
  if (tread < MIN_VISIBLE_TREAD) {
    const top: Point = [endX, originY - ((endX - originX) * rise) / tread];
    const outline = [[originX, floorY] as const, origin, top, ...traceUnderside(stair)];
    return createFill('step', [tracePolygon(outline)]);
  }

  const profile: Point[] = [[originX + nosing, floorY]];
  const boards: string[] = [];
  const boardThickness = Math.min(clampValue(rise * 0.14, 1.2, 5), floorY - originY);
  for (let index = 0; index < treadCount; index += 1) {
    const nosingX = originX + index * tread;
    const y = originY - index * rise;
    const backX = index === treadCount - 1 ? endX : Math.min(nosingX + tread + nosing, endX);
    profile.push([Math.min(nosingX + nosing, endX), y], [backX, y]);
    boards.push(traceRectangle([nosingX, y], [backX, y + boardThickness], boardThickness / 3));
  }
  return [
    ...createFill('step', [tracePolygon([...profile, ...traceUnderside(stair)])]),
    ...createFill('frame', tread < MIN_BOARD_TREAD ? [] : boards),
  ];
}
