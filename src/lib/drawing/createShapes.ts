import { widenMixedNumbers } from '../theme/typography';
import { roundCoordinate, type Point } from './geometry';
import type { Paint, Shape } from './shapes';

/** These metrics are in ems of Barlow Semi Condensed SemiBold. */
export const DIGIT_HEIGHT_EM = 0.7;
const DEFAULT_WIDTH_EM = 0.48;
const WIDTHS_EM: Record<string, number> = {
  m: 0.74,
  i: 0.23,
  '.': 0.23,
  ' ': 0.25,
  '"': 0.3,
  '1': 0.33,
};

/** Merges `paths` into one shape, so that the shape count does not grow with the baluster count. */
export function createFill(paint: Paint, paths: string[]): Shape[] {
  return paths.length === 0 ? [] : [{ kind: 'fill', paint, path: paths.join('') }];
}

export function createStroke(paint: Paint, width: number, paths: string[]): Shape[] {
  return paths.length === 0 ? [] : [{ kind: 'stroke', paint, width, path: paths.join('') }];
}

export function estimateLabelWidth(text: string, size: number): number {
  return [...text].reduce(
    (width, character) => width + (WIDTHS_EM[character] ?? DEFAULT_WIDTH_EM) * size,
    0,
  );
}

export function createLabel(
  text: string,
  [x, y]: Point,
  style: { size: number; paint: Paint; angleDeg?: number },
): Shape {
  return {
    kind: 'text',
    text: widenMixedNumbers(text),
    x: roundCoordinate(x),
    y: roundCoordinate(y),
    size: roundCoordinate(style.size),
    rotationDeg: style.angleDeg ? -roundCoordinate(style.angleDeg) : 0,
    paint: style.paint,
  };
}
