import fc from 'fast-check';
import { calculateLayout } from '@/lib/layout/calculateLayout';

const OPTIONS = { seed: 1, numRuns: 1000 };

const anyInput = fc
  .record({
    runLengthMm: fc.integer({ min: 200, max: 6200 }).map((sixteenths) => (sixteenths * 25.4) / 16),
    runMode: fc.constantFrom('inside', 'centerToCenter'),
    postWidthMm: fc.integer({ min: 30, max: 100 }),
    balusterWidthMm: fc.integer({ min: 10, max: 64 }),
    taperRatio: fc.constantFrom(1, 0.5),
    maxOpeningMm: fc.constantFrom(100, 101.6, 111.125, 125),
    rake: fc.option(
      fc.record({
        angleDeg: fc.integer({ min: 20, max: 45 }),
        runAxis: fc.constantFrom('slope', 'horizontal'),
      }),
      { nil: undefined, freq: 2 },
    ),
  })
  .map((input) => ({ ...input, narrowestWidthMm: input.balusterWidthMm * input.taperRatio }));

const anyFixedInput = fc
  .tuple(anyInput, fc.integer({ min: 10, max: 250 }))
  .map(([input, gapMm]) => ({ ...input, fixedOnCenterMm: input.balusterWidthMm + gapMm }));

function getCosine(input) {
  return Math.cos(((input.rake?.angleDeg ?? 0) * Math.PI) / 180);
}

function getLevelRunMm(input) {
  const levelMm = input.runLengthMm * (input.rake?.runAxis === 'slope' ? getCosine(input) : 1);
  return levelMm - (input.runMode === 'centerToCenter' ? input.postWidthMm : 0);
}

test('gaps and balusters add up to the inside run', () => {
  fc.assert(
    fc.property(fc.oneof(anyInput, anyFixedInput), (input) => {
      const { balusterCount, clearGapMm, endGapMm } = calculateLayout(input);
      const gapsMm = (2 * endGapMm + (balusterCount - 1) * clearGapMm) * getCosine(input);
      expect(gapsMm + balusterCount * input.balusterWidthMm).toBeCloseTo(getLevelRunMm(input), 6);
    }),
    OPTIONS,
  );
});

test('the automatic count keeps the widest opening 1 mm under the limit', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      expect(calculateLayout(input).widestOpeningMm).toBeLessThan(input.maxOpeningMm - 1 + 1e-6);
    }),
    OPTIONS,
  );
});

test('one baluster fewer than the automatic count leaves less than 1 mm of margin', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      const overrideCount = calculateLayout(input).balusterCount - 1;
      expect(calculateLayout({ ...input, overrideCount }).widestOpeningMm).toBeGreaterThan(
        input.maxOpeningMm - 1,
      );
    }),
    OPTIONS,
  );
});

test('plain balusters on a flat rail take ceil((L - g) / (b + g))', () => {
  fc.assert(
    fc.property(anyInput, (generated) => {
      const input = { ...generated, rake: undefined, narrowestWidthMm: generated.balusterWidthMm };
      const targetMm = input.maxOpeningMm - 1;
      const quotient = (getLevelRunMm(input) - targetMm) / (input.balusterWidthMm + targetMm);
      expect(calculateLayout(input).balusterCount).toBe(Math.ceil(quotient - 1e-9));
    }),
    OPTIONS,
  );
});

test('the fixed spacing count matches an exhaustive search', () => {
  fc.assert(
    fc.property(anyFixedInput, (input) => {
      const { balusterWidthMm, narrowestWidthMm, fixedOnCenterMm, maxOpeningMm } = input;
      const getEndGapMm = (count) =>
        (getLevelRunMm(input) - balusterWidthMm - (count - 1) * fixedOnCenterMm) / 2;
      const getMismatch = (count) =>
        Math.round(1e5 * Math.abs(getEndGapMm(count) - (fixedOnCenterMm - balusterWidthMm)));
      const fitting = Array.from({ length: 500 }, (_, index) => index + 1).filter(
        (count) => getEndGapMm(count) > -1e-6,
      );
      const passing = fitting.filter(
        (count) =>
          getEndGapMm(count) + (balusterWidthMm - narrowestWidthMm) / 2 < maxOpeningMm - 1 + 1e-6,
      );
      const expected = passing.sort((a, b) => getMismatch(a) - getMismatch(b))[0] ?? fitting.at(-1);
      expect(calculateLayout(input).balusterCount).toBe(expected);
    }),
    OPTIONS,
  );
});
