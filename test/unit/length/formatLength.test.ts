import fc from 'fast-check';
import {
  formatAngle,
  formatExactLength,
  formatLength,
  formatLimit,
  formatLinearLength,
  formatTapeLength,
} from '@/lib/length/formatLength';
import { parseLength } from '@/lib/length/parseLength';
import { EIGHTHS, inchesToMm, METRIC, SIXTEENTHS } from '../../support/layoutBuilders';

describe('formatLength', () => {
  test.each([
    [0, '0"'],
    [0.5, '1/2"'],
    [3.75, '3 3/4"'],
    [7.3125, '7 5/16"'],
    [3.99, '4"'],
    [3.03125, '3 1/16"'],
  ])('rounds %d inches half up to %s', (inches, expected) => {
    expect(formatLength(inchesToMm(inches), SIXTEENTHS)).toBe(expected);
  });

  test('rounds to eighths', () => {
    expect(formatLength(inchesToMm(7.3125), EIGHTHS)).toBe('7 3/8"');
  });

  test.each([
    ['nearest', '95 mm'],
    ['down', '95 mm'],
    ['up', '96 mm'],
  ])('rounds 95.25 mm %s', (rounding, expected) => {
    expect(formatLength(95.25, METRIC, rounding)).toBe(expected);
  });

  test.each([
    ['down', 101.59999999999998],
    ['up', 101.60000000000002],
  ])('ignores floating-point error when rounding %s', (rounding, lengthMm) => {
    expect(formatLength(lengthMm, SIXTEENTHS, rounding)).toBe('4"');
  });
});

test.each([
  [inchesToMm(1 + 13 / 32), 'imperial', '1 13/32"'],
  [inchesToMm(1.418), 'imperial', '1.418"'],
  [1800, 'metric', '1800 mm'],
  [38.1, 'metric', '38.1 mm'],
  [1.234, 'metric', '1.23 mm'],
])('formatExactLength shows %d mm in %s as %s', (lengthMm, units, expected) => {
  expect(formatExactLength(lengthMm, units)).toBe(expected);
});

test.each([
  [101.6, 'imperial', '4"'],
  [111.125, 'imperial', '4 3/8"'],
  [100, 'imperial', '100 mm'],
  [inchesToMm(3.9), 'imperial', '3.9"'],
  [101.6, 'metric', '101.6 mm'],
  [111.125, 'metric', '111.125 mm'],
])('formatLimit shows %d mm in %s as %s', (limitMm, units, expected) => {
  expect(formatLimit(limitMm, units)).toBe(expected);
});

test.each([
  [68.4375, '68 7/16"'],
  [67.6, '67 5/8"'],
])('formatTapeLength shows %d inches at eighths as %s', (inches, expected) => {
  expect(formatTapeLength(inchesToMm(inches), EIGHTHS)).toBe(expected);
});

test.each([
  [36.8699, '36.9°'],
  [45, '45°'],
])('formatAngle shows %d as %s', (angleDeg, expected) => {
  expect(formatAngle(angleDeg)).toBe(expected);
});

test.each([
  ['imperial', '255 ft'],
  ['metric', '77.7 m'],
])('formatLinearLength shows 85 balusters of 36" in %s', (units, expected) => {
  expect(formatLinearLength(85 * inchesToMm(36), units)).toBe(expected);
});

describe('formatting then parsing', () => {
  const options = { seed: 1, numRuns: 1000 };
  const anyLengthMm = fc.integer({ min: 0, max: 1e8 }).map((micrometers) => micrometers / 1000);

  test('returns a length on the tape exactly', () => {
    fc.assert(
      fc.property(
        fc.nat(12_000),
        fc.constantFrom(['imperial', 25.4 / 32], ['metric', 0.5]),
        (stepCount, [units, stepMm]) => {
          expect(
            parseLength(formatExactLength(stepCount * stepMm, units), units).lengthMm,
          ).toBeCloseTo(stepCount * stepMm, 6);
        },
      ),
      options,
    );
  });

  test('returns any entered length within its last decimal', () => {
    fc.assert(
      fc.property(anyLengthMm, fc.constantFrom('imperial', 'metric'), (lengthMm, units) => {
        expect(
          Math.abs(parseLength(formatExactLength(lengthMm, units), units).lengthMm - lengthMm),
        ).toBeLessThan(0.013);
      }),
      options,
    );
  });

  test('returns any rounded length within half a step', () => {
    fc.assert(
      fc.property(
        anyLengthMm,
        fc.constantFrom([EIGHTHS, 25.4 / 8], [SIXTEENTHS, 25.4 / 16], [METRIC, 1]),
        (lengthMm, [format, stepMm]) => {
          const parsedMm = parseLength(formatLength(lengthMm, format), format.units).lengthMm;
          expect(Math.abs(parsedMm - lengthMm)).toBeLessThan(stepMm / 2 + 1e-5);
        },
      ),
      options,
    );
  });
});
