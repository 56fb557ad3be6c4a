import type { Stair } from './drawStair';
import type { RailModel } from './elevationTypes';
import type { RailFit } from './fitRail';
import type { Point, Transform } from './geometry';
import { tracePolygon } from './paths';

const MAX_TRACED_TRIANGLE_COUNT = 200;

/** Returns the steps under a rake, or null on a flat rail. */
export function getRakeStair(model: RailModel, fit: RailFit, transform: Transform): Stair | null {
  if (!model.stair) return null;
  const { scale, stairMargin } = fit;
  const margin = fit.postWidth + stairMargin;
  const origin = transform(-margin, -fit.clearance);
  const rise = model.stair.riseMm * scale;
  const tread = model.stair.treadMm * scale;
  const run = model.runMm * scale;
  return {
    origin,
    rise,
    tread,
    nosing: Math.min(model.stair.nosingMm * scale, tread / 2),
    treadCount: Math.ceil((margin + run + fit.postWidth / 2) / tread),
    endX: origin[0] + run + 2 * margin,
    floorY: origin[1] + stairMargin,
    stringerDepth: rise * 1.25 + stairMargin,
  };
}

export function getTreadY({ origin, rise, tread }: Stair, x: number): number {
  return origin[1] - Math.max(Math.floor((x - origin[0]) / tread), 0) * rise;
}

/** The area between the underside of the bottom rail and the steps, from post to post. */
export function traceStairTriangles(stair: Stair, run: number, transform: Transform): string {
  const start = transform(0, 0);
  const end = transform(run, 0);
  const profile: Point[] = [[start[0], getTreadY(stair, start[0] - stair.nosing)]];
  for (let index = 1; index < Math.min(stair.treadCount, MAX_TRACED_TRIANGLE_COUNT); index += 1) {
    const riserX = stair.origin[0] + index * stair.tread + stair.nosing;
    const treadY = stair.origin[1] - index * stair.rise;
    if (riserX > start[0] && riserX < end[0]) {
      profile.push([riserX, treadY + stair.rise], [riserX, treadY]);
    }
  }
  profile.push([end[0], getTreadY(stair, end[0] - stair.nosing)]);
  return tracePolygon([start, end, ...profile.reverse()]);
}
