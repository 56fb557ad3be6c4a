import { createLabel, createStroke, DIGIT_HEIGHT_EM, estimateLabelWidth } from './createShapes';
import type { Transform } from './geometry';
import { traceLine } from './paths';
import type { Shape } from './shapes';

interface Dimension {
  label: string;
  length: number;
  textSize: number;
  angleDeg: number;
}

const TICK_HALF_LENGTH = 3.5;
const LABEL_MARGIN = 9;
const MIN_LINE_LENGTH = 4;
const DEPTH_EM = 1.35;

/** From the edge that is measured to the far side of the label. */
export function getDimensionDepth(textSize: number): number {
  return textSize * DEPTH_EM;
}

/** From the edge that is measured to the dimension line, on which the label is centered. */
export function getDimensionOffset(textSize: number): number {
  return textSize * (DEPTH_EM - 0.5);
}

/** Draws along local y = 0 from x = 0. A label that leaves no room for the line stands alone. */
export function drawDimension(transform: Transform, dimension: Dimension): Shape[] {
  const { label, length, textSize, angleDeg } = dimension;
  const text = createLabel(label, transform(length / 2, (-textSize * DIGIT_HEIGHT_EM) / 2), {
    size: textSize,
    paint: 'dimension',
    angleDeg,
  });
  const lineLength = (length - estimateLabelWidth(label, textSize)) / 2 - LABEL_MARGIN;
  if (lineLength < MIN_LINE_LENGTH) return [text];

  const lines = [
    traceLine(transform(0, 0), transform(lineLength, 0)),
    traceLine(transform(length - lineLength, 0), transform(length, 0)),
    ...[0, length].map((x) =>
      traceLine(transform(x, -TICK_HALF_LENGTH), transform(x, TICK_HALF_LENGTH)),
    ),
  ];
  return [...createStroke('dimension', 1, lines), text];
}
