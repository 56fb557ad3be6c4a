import { buildTapeCloseUp } from '@/lib/drawing/buildTapeCloseUp';
import { inchesToMm } from '../../support/layoutBuilders';
import { listBounds, listTexts } from './inspectDrawing';

const SIZE = { width: 390, height: 114 };
const CENTER_X = 195;
const SIXTEENTHS = { ...SIZE, units: 'imperial', stepMm: inchesToMm(1 / 16) } as const;
const MILLIMETRES = { ...SIZE, units: 'metric', stepMm: 1 } as const;

test.each([
  ['20 1/4"', inchesToMm(20.25), SIXTEENTHS, '20', 4],
  ['20 1/4" in eighths', inchesToMm(20.25), { ...SIXTEENTHS, stepMm: inchesToMm(1 / 8) }, '20', 4],
  [
    '119 15/32"',
    inchesToMm(119 + 15 / 32),
    { ...SIXTEENTHS, stepMm: inchesToMm(1 / 32) },
    '119',
    15,
  ],
  ['514 mm', 514, MILLIMETRES, '510', 4],
  ['3034.5 mm', 3034.5, { ...MILLIMETRES, stepMm: 0.5 }, '3030', 9],
])(
  '%s is counted off in graduations from the number before it',
  (_, markMm, options, number, tickCount) => {
    const drawing = buildTapeCloseUp(markMm, options);
    const label = drawing.shapes.find((shape) => shape.kind === 'text' && shape.text === number);
    const ticks = listBounds(drawing, 'tapeInk').filter(
      ({ left, right }) => left === right && left > label.x && left <= CENTER_X,
    );
    expect(ticks).toHaveLength(tickCount);
    expect(ticks[tickCount - 1].centerX).toBe(listBounds(drawing, 'currentMark')[0].centerX);
  },
);

test('there is no tape before zero', () => {
  const drawing = buildTapeCloseUp(0, SIXTEENTHS);
  expect(listBounds(drawing, 'tape')[0].left).toBe(CENTER_X);
  expect(listTexts(drawing)).toEqual(['1']);
});

test('a number that the edge would cut is left out', () => {
  expect(listTexts(buildTapeCloseUp(inchesToMm(120.125), SIXTEENTHS))).toEqual(['120', '121']);
});

test('a width of 0 gives no shapes', () => {
  expect(buildTapeCloseUp(514, { ...MILLIMETRES, width: 0 }).shapes).toEqual([]);
});
