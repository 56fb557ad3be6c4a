import { MM_PER_INCH, type Units } from '../length/units';
import { createFill, createLabel, createStroke, estimateLabelWidth } from './createShapes';
import { getTapeUnitMm } from './graduations';
import { traceLine, tracePolygon, traceRectangle } from './paths';
import type { Drawing, Shape } from './shapes';

interface CloseUpOptions {
  width: number;
  height: number;
  units: Units;
  stepMm: number;
}

/** Intervals are in inches or millimetres. */
interface TapeScale {
  /** Each interval with its tick length as a share of the blade, from the numbered one down. */
  ticks: [interval: number, lengthRatio: number][];
  numbered: number;
  finest: number;
  /** How much of the tape the close-up shows. */
  span: number;
}

// prettier-ignore
const INCH_TICKS: TapeScale['ticks'] = [
  [1, 0.52], [1 / 2, 0.44], [1 / 4, 0.34], [1 / 8, 0.25], [1 / 16, 0.17], [1 / 32, 0.1],
];
// prettier-ignore
const MILLIMETRE_TICKS: TapeScale['ticks'] = [[10, 0.52], [5, 0.38], [1, 0.24], [0.5, 0.12]];

const POINTER_HEIGHT_RATIO = 0.16;
const NEEDLE_LENGTH_RATIO = 0.56;
const OUTLINE_WIDTH = 1.5;

function selectScale(units: Units, stepMm: number): TapeScale {
  if (units === 'metric') {
    const finest = stepMm < 1 ? 0.5 : 1;
    return { ticks: MILLIMETRE_TICKS, numbered: 10, finest, span: finest < 1 ? 26 : 34 };
  }
  const finest = Math.round(MM_PER_INCH / stepMm) > 16 ? 1 / 32 : 1 / 16;
  return { ticks: INCH_TICKS, numbered: 1, finest, span: finest < 1 / 16 ? 1.7 : 2.3 };
}

/** Draws the part of a tape around `markMm`, which is at the horizontal center. */
export function buildTapeCloseUp(markMm: number, options: CloseUpOptions): Drawing {
  const { width, height, units, stepMm } = options;
  // At a width of 0 every tick has the same x, and the tick loop would not terminate.
  if (width <= 0) return { width, height, shapes: [] };

  const { ticks, numbered, finest, span } = selectScale(units, stepMm);
  const mark = markMm / getTapeUnitMm(units);
  const centerX = width / 2;
  const getX = (value: number) => centerX + ((value - mark) * width) / span;
  const top = height * POINTER_HEIGHT_RATIO;
  const bottom = height - OUTLINE_WIDTH / 2;
  const getY = (bladeRatio: number) => top + (bottom - top) * bladeRatio;
  const numberSize = Math.min((bottom - top) * 0.4, ((numbered * width) / span) * 0.4);

  const tickPaths: string[] = [];
  const numbers: Shape[] = [];
  const firstIndex = Math.max(Math.ceil((mark - span / 2) / finest), 1);
  for (let value = firstIndex * finest; getX(value) <= width; value += finest) {
    const x = getX(value);
    const lengthRatio = ticks.find(([interval]) => value % interval === 0)?.[1] ?? 0;
    tickPaths.push(traceLine([x, top], [x, getY(lengthRatio)]));
    // A number cut off by the edge would read as another number.
    const isUnclipped =
      Math.abs(x - centerX) + estimateLabelWidth(`${value}`, numberSize) / 2 + 4 < centerX;
    if (value % numbered === 0 && isUnclipped) {
      numbers.push(createLabel(`${value}`, [x, getY(0.9)], { size: numberSize, paint: 'tapeInk' }));
    }
  }

  const left = Math.max(getX(0), 0);
  const outline = [top, bottom].map((y) => traceLine([left, y], [width, y]));
  const hook = left > 0 ? [traceRectangle([left - 5, top - 3], [left, height], 1.5)] : [];
  const pointerHalfWidth = top * 0.72;
  const needle = traceRectangle(
    [centerX - 1.75, top / 2],
    [centerX + 1.75, getY(NEEDLE_LENGTH_RATIO)],
  );
  const pointer = [
    tracePolygon([
      [centerX - pointerHalfWidth, 0],
      [centerX + pointerHalfWidth, 0],
      [centerX, top + 2],
    ]),
    needle,
  ];
  const shapes = [
    ...createFill('tape', [traceRectangle([left, top], [width, bottom])]),
    ...createStroke('tapeInk', OUTLINE_WIDTH, [...outline, ...tickPaths]),
    ...createFill('frame', hook),
    ...numbers,
    // The dark theme's pointer is as light as the blade, and needs the outline to show on it.
    ...createStroke('tapeInk', OUTLINE_WIDTH, [needle]),
    ...createFill('currentMark', pointer),
  ];
  return { width, height, shapes };
}
