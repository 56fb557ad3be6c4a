import type { Units } from '../length/units';
import {
  createFill,
  createLabel,
  createStroke,
  DIGIT_HEIGHT_EM,
  estimateLabelWidth,
} from './createShapes';
import { clampValue, type Transform } from './geometry';
import { getTapeUnitMm, selectGraduations } from './graduations';
import { traceBox, traceLine, tracePolygon } from './paths';
import type { Shape } from './shapes';

interface Tape {
  lengthMm: number;
  marksMm: number[];
  units: Units;
  /** Points per millimetre. */
  scale: number;
  angleDeg: number;
  /** The side of local y = 0 that the tape lies on. Its pointers are next to that line. */
  side: 'above' | 'below';
  textSize: number;
}

/** Between a rail and the pointers of its tape. */
export const TAPE_GAP = 1.5;

const POINTER_HEIGHT = 5;
const POINTER_HALF_WIDTH = 3.2;
const BLADE_OFFSET = POINTER_HEIGHT + 1.5;
const BLADE_HEIGHT_EM = 2.2;
const MIN_TICK_SPACING = 2.2;
const NUMBER_SPACING_EM = { imperial: 3.2, metric: 3.6 };

/** The extent of the pointers and the blade, perpendicular to the tape. */
export function getTapeDepth(textSize: number): number {
  return BLADE_OFFSET + textSize * BLADE_HEIGHT_EM;
}

function drawPointers(transform: Transform, { marksMm, scale, side }: Tape): Shape[] {
  const [firstMm = 0, secondMm = Infinity] = marksMm;
  const halfWidth = clampValue((secondMm - firstMm) * scale * 0.36, 0.15, POINTER_HALF_WIDTH);
  // Pointers always aim down: at the rail from a tape above it, and at the blade of a tape below.
  const tipY = side === 'above' ? 0 : -POINTER_HEIGHT;
  const paths = marksMm.map((markMm) =>
    tracePolygon([
      transform(markMm * scale - halfWidth, tipY + POINTER_HEIGHT),
      transform(markMm * scale + halfWidth, tipY + POINTER_HEIGHT),
      transform(markMm * scale, tipY),
    ]),
  );
  return createFill('pointer', paths);
}

/** Draws a tape whose zero is at local x = 0, graduated on the edge that faces the rail. */
export function drawTape(transform: Transform, tape: Tape): Shape[] {
  const { units, scale, angleDeg, textSize } = tape;
  const direction = tape.side === 'above' ? 1 : -1;
  const length = tape.lengthMm * scale;
  const bladeHeight = textSize * BLADE_HEIGHT_EM;
  const getY = (bladeRatio: number) => direction * (BLADE_OFFSET + bladeRatio * bladeHeight);
  const baselineY = getY(0.69) - (textSize * DIGIT_HEIGHT_EM) / 2;
  // A short tape has closer numbers, so that it shows at least one.
  const numberSpacing = clampValue(
    length * 0.4,
    textSize * 1.3,
    textSize * NUMBER_SPACING_EM[units],
  );
  const { numbered, middle, minor } = selectGraduations(units, numberSpacing / scale);
  const unitLength = getTapeUnitMm(units) * scale;

  const ticks: string[] = [];
  const numbers: Shape[] = [];
  const step = minor * unitLength < MIN_TICK_SPACING ? middle : minor;
  for (let value = step; value * unitLength < length - 1; value += step) {
    const x = value * unitLength;
    const isNumbered = value % numbered === 0;
    const tickRatio = isNumbered ? 0.4 : value % middle === 0 ? 0.28 : 0.16;
    ticks.push(traceLine(transform(x, getY(0)), transform(x, getY(tickRatio))));
    if (isNumbered && x + estimateLabelWidth(`${value}`, textSize) / 2 < length - 2) {
      const style = { size: textSize, paint: 'tapeInk', angleDeg } as const;
      numbers.push(createLabel(`${value}`, transform(x, baselineY), style));
    }
  }

  const edges = [getY(0), getY(1)];
  const blade = { left: 0, right: length, bottom: Math.min(...edges), top: Math.max(...edges) };
  return [
    ...createFill('tape', [traceBox(transform, blade, 2.5)]),
    ...createStroke('tapeInk', 0.8, ticks),
    ...numbers,
    ...drawPointers(transform, tape),
  ];
}
