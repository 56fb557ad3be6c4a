import { createFill, createLabel, estimateLabelWidth } from './createShapes';
import { traceEllipse, traceRectangle } from './paths';
import type { Drawing } from './shapes';

const HEIGHT = 132;
const RAIL_HEIGHT = 10;
const BALUSTER_WIDTH = 22;
const GAP = 68;
const SPHERE_DIAMETER = 80;
const MAX_LABEL_SIZE = 28;

/** A ball that is too large for the opening behind it, labeled with the limit. Not to scale. */
export function buildSphereTest(label: string, width: number): Drawing {
  const [centerX, centerY] = [width / 2, HEIGHT / 2];
  const onCenter = GAP + BALUSTER_WIDTH;
  const pairCount = Math.floor((centerX + GAP / 2) / onCenter);
  const balusters = Array.from({ length: 2 * pairCount }, (_, index) => {
    const left = centerX + GAP / 2 + (index - pairCount) * onCenter;
    return traceRectangle([left, RAIL_HEIGHT], [left + BALUSTER_WIDTH, HEIGHT - RAIL_HEIGHT]);
  });
  const rails = [0, HEIGHT - RAIL_HEIGHT].map((top) =>
    traceRectangle([0, top], [width, top + RAIL_HEIGHT], 2),
  );
  const radius = SPHERE_DIAMETER / 2;
  const size = Math.min(MAX_LABEL_SIZE, (0.85 * SPHERE_DIAMETER) / estimateLabelWidth(label, 1));

  return {
    width,
    height: HEIGHT,
    shapes: [
      ...createFill('baluster', balusters),
      ...createFill('frame', rails),
      ...createFill('tape', [traceEllipse([centerX, centerY], radius, radius)]),
      createLabel(label, [centerX, centerY + size * 0.35], { size, paint: 'tapeInk' }),
    ],
  };
}
