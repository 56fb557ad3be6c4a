import fc from 'fast-check';

import { buildSplitElevation } from '@/lib/drawing/buildSplitElevation';
import { splitRun } from '@/lib/layout/splitRun';

import { METRIC, SIXTEENTHS } from '../../support/layoutBuilders';
import { listBounds, listPointsOutside, listTexts } from './inspectDrawing';

const EXAMPLE = { overallLengthMm: 6230, postWidthMm: 40, maxOpeningMm: 1830 };

function drawSplit(input, options = {}) {
  const result = splitRun(input);
  if (!result.ok) throw new Error(`splitRun refused the input: ${result.error.code}`);
  const angleDeg = input.rake?.angleDeg ?? 0;
  const defaults = { width: 326, format: METRIC, angleDeg, hasDimensions: true };
  return buildSplitElevation(result.split, { ...defaults, ...options });
}

test('draws each post over its pointer on the tape', () => {
  const drawing = drawSplit(EXAMPLE);
  const pointers = listBounds(drawing, 'pointer');

  expect(pointers).toHaveLength(5);
  expect(listBounds(drawing, 'baluster').map(({ centerX }) => centerX)).toEqual(
    pointers.map(({ centerX }) => expect.closeTo(centerX, 1)),
  );
});

test('labels each bay and the overall length', () => {
  expect(listTexts(drawSplit(EXAMPLE), 'dimension')).toEqual([
    ...Array(4).fill('1507.5 mm'),
    '6230 mm overall',
  ]);
});

test('omits bay labels that do not fit', () => {
  const drawing = drawSplit({ ...EXAMPLE, overallLengthMm: 30_000 });
  expect(listTexts(drawing, 'dimension')).toEqual(['30000 mm overall']);
});

test('an illustration has no dimensions', () => {
  expect(listTexts(drawSplit(EXAMPLE, { hasDimensions: false }), 'dimension')).toEqual([]);
});

test('the tape of a 100 m run has few enough numbers to read', () => {
  const drawing = drawSplit({ ...EXAMPLE, overallLengthMm: 100_000 });
  expect(listTexts(drawing, 'tapeInk')).toEqual(['20000', '40000', '60000', '80000']);
});

test('every split stays within its drawing', () => {
  const rake = fc.record({
    angleDeg: fc.integer({ min: 20, max: 45 }),
    runAxis: fc.constantFrom('slope', 'horizontal'),
  });
  const input = fc.record({
    overallLengthMm: fc.integer({ min: 600, max: 100_000 }),
    postWidthMm: fc.integer({ min: 10, max: 200 }),
    maxOpeningMm: fc.integer({ min: 1500, max: 9000 }),
    rake: fc.option(rake, { nil: undefined, freq: 2 }),
  });
  const options = fc.record({
    width: fc.integer({ min: 250, max: 540 }),
    format: fc.constantFrom(METRIC, SIXTEENTHS),
  });

  fc.assert(
    fc.property(input, options, (splitInput, drawingOptions) => {
      expect(listPointsOutside(drawSplit(splitInput, drawingOptions))).toEqual([]);
    }),
    { seed: 6230, numRuns: 300 },
  );
});
