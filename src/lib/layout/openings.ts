import { isBelow } from '../length/tolerance';
import type { Status, TreadLayout, ValidLayout } from './results';
import { toHorizontal } from './slope';

/** An opening equal to the limit fails. */
export function getOpeningStatus(openingMm: number, limitMm: number): Status {
  return isBelow(openingMm, limitMm) ? 'pass' : 'fail';
}

/** The horizontal openings, post to post, left by balusters at centersMm along the rail. */
export function measureRailOpenings(layout: ValidLayout, centersMm: number[]): number[] {
  const { angleDeg, narrowestWidthMm } = layout;
  // A post face bounds an opening as a baluster centered half a width behind it would.
  const boundsMm = [
    -narrowestWidthMm / 2,
    ...centersMm.map((centerMm) => toHorizontal(centerMm, angleDeg)),
    toHorizontal(layout.insideRunMm, angleDeg) + narrowestWidthMm / 2,
  ];
  return measureBetweenCenters(boundsMm, narrowestWidthMm);
}

/** The openings left by balusters at centersMm on every tread; the last one crosses the step. */
export function measureTreadOpenings(layout: TreadLayout, centersMm: number[]): number[] {
  const [firstCenterMm = 0] = centersMm;
  return measureBetweenCenters(
    [...centersMm, firstCenterMm + layout.treadMm],
    layout.narrowestWidthMm,
  );
}

function measureBetweenCenters(centersMm: number[], widthMm: number): number[] {
  return centersMm.slice(1).map((centerMm, index) => centerMm - (centersMm[index] ?? 0) - widthMm);
}
