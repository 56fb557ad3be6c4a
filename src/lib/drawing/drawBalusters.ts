import { createFill } from './createShapes';
import type { Paint, Shape } from './shapes';

export interface TracedBaluster {
  /** The index of its tape mark; on treads, the index within a tread. */
  markIndex: number;
  path: string;
}

const MIN_VISIBLE_WIDTH = 0.9;
const MIN_CURRENT_WIDTH = 3;
const MAX_WIDENED_PITCH_RATIO = 0.45;

/** Widens a hairline baluster enough to be seen, but only the current one so far that gaps close. */
export function getVisibleWidth(trueWidth: number, pitch: number, isCurrent: boolean): number {
  if (isCurrent) return Math.max(trueWidth, MIN_CURRENT_WIDTH);
  return Math.max(trueWidth, Math.min(MIN_VISIBLE_WIDTH, pitch * MAX_WIDENED_PITCH_RATIO));
}

/** A null `currentIndex` paints every baluster in its material. */
export function drawBalusters(balusters: TracedBaluster[], currentIndex: number | null): Shape[] {
  const fillMatching = (paint: Paint, isMatch: (markIndex: number) => boolean) =>
    createFill(
      paint,
      balusters.filter(({ markIndex }) => isMatch(markIndex)).map(({ path }) => path),
    );

  if (currentIndex === null) return fillMatching('baluster', () => true);
  return [
    ...fillMatching('markedBaluster', (markIndex) => markIndex < currentIndex),
    ...fillMatching('pendingBaluster', (markIndex) => markIndex > currentIndex),
    ...fillMatching('currentMark', (markIndex) => markIndex === currentIndex),
  ];
}
