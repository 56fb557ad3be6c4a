import fc from 'fast-check';
import { splitRun } from '@/lib/layout/splitRun';

const EXAMPLE = { overallLengthMm: 6230, postWidthMm: 40, maxOpeningMm: 1830 };

test('6230 mm with 40 mm posts and openings up to 1830 mm is 4 bays of 1507.5 mm', () => {
  expect(splitRun(EXAMPLE).split).toEqual({
    bayCount: 4,
    insideRunMm: 1507.5,
    postCount: 5,
    postMarksMm: [20, 1567.5, 3115, 4662.5, 6210],
  });
});

test('an opening equal to the longest allowed needs no extra bay', () => {
  expect(
    splitRun({ overallLengthMm: 5842, postWidthMm: 88.9, maxOpeningMm: 1828.8 }).split.bayCount,
  ).toBe(3);
});

test('a level measurement on a rake gives bays along the rail', () => {
  const rake = { angleDeg: 36.86989764584402, runAxis: 'horizontal' };
  const { split } = splitRun({ overallLengthMm: 4000, postWidthMm: 80, maxOpeningMm: 2400, rake });
  expect(split).toMatchObject({ bayCount: 2, insideRunMm: expect.closeTo(2350) });
});

test('accepts 100 m in 99 bays', () => {
  expect(
    splitRun({ overallLengthMm: 100_000, postWidthMm: 10, maxOpeningMm: 1000 }).split.bayCount,
  ).toBe(99);
});

test.each([
  [{ overallLengthMm: 100_001 }, 'overallLength', 'overallTooLong'],
  [{ overallLengthMm: NaN }, 'overallLength', 'notPositive'],
  [{ overallLengthMm: 80 }, 'overallLength', 'postsDoNotFit'],
  [{ overallLengthMm: 100_000, postWidthMm: 10, maxOpeningMm: 999 }, 'maxOpening', 'tooManyBays'],
  [{ postWidthMm: 0 }, 'postWidth', 'notPositive'],
  [{ maxOpeningMm: 10_000 }, 'maxOpening', 'tooLong'],
  [{ rake: { angleDeg: 50, runAxis: 'slope' } }, 'angle', 'angleTooHigh'],
])('%j is refused at %s with %s', (overrides, field, code) => {
  expect(splitRun({ ...EXAMPLE, ...overrides })).toEqual({ ok: false, error: { field, code } });
});

describe('for any run', () => {
  const anyInput = fc.record({
    overallLengthMm: fc.integer({ min: 1000, max: 100_000 }),
    postWidthMm: fc.integer({ min: 30, max: 150 }),
    maxOpeningMm: fc.integer({ min: 1000, max: 4000 }),
    rake: fc.option(
      fc.record({ angleDeg: fc.integer({ min: 20, max: 45 }), runAxis: fc.constant('slope') }),
      { nil: undefined },
    ),
  });

  function assertForAnySplit(assertion) {
    fc.assert(
      fc.property(anyInput, (input) => {
        const postMm = input.postWidthMm / Math.cos(((input.rake?.angleDeg ?? 0) * Math.PI) / 180);
        assertion({ ...input, ...splitRun(input).split, postMm });
      }),
      { seed: 1, numRuns: 500 },
    );
  }

  test('bays and posts add up to the overall length', () => {
    assertForAnySplit(({ bayCount, insideRunMm, postCount, postMm, overallLengthMm }) => {
      expect(bayCount * insideRunMm + postCount * postMm).toBeCloseTo(overallLengthMm, 6);
    });
  });

  test('no bay exceeds the longest opening', () => {
    assertForAnySplit(({ insideRunMm, maxOpeningMm }) =>
      expect(insideRunMm).toBeLessThan(maxOpeningMm + 1e-6),
    );
  });

  test('one bay fewer would exceed the longest opening', () => {
    assertForAnySplit(({ bayCount, postMm, overallLengthMm, maxOpeningMm }) => {
      expect((bayCount - 1) * maxOpeningMm + bayCount * postMm).toBeLessThan(overallLengthMm);
    });
  });
});
