import { evaluateSection } from '@/lib/layout/evaluateSection';
import {
  buildFlatInputs,
  buildRakeInputs,
  buildSlope,
  inchesToMm,
} from '../../support/layoutBuilders';

const LIMITS = { maxOpeningMm: 101.6, triangleLimitMm: 152.4 };

function evaluateInputs(inputs, widthMm = 38.1) {
  return evaluateSection(inputs, { widthMm, narrowestWidthMm: widthMm }, LIMITS);
}

test('a failing stair triangle fails a section whose gaps pass', () => {
  const result = evaluateInputs(
    buildRakeInputs({ slope: buildSlope({ railClearanceMm: inchesToMm(2) }) }),
  );
  expect(result).toMatchObject({ status: 'fail', layout: { status: 'pass' } });
});

test('a passing stair triangle does not pass failing gaps', () => {
  const result = evaluateInputs(
    buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }), overrideCount: 9 }),
  );
  expect(result).toMatchObject({ status: 'fail', triangle: { status: 'pass' } });
});

test('the stair triangle never sets the count', () => {
  expect(
    evaluateInputs(buildRakeInputs({ slope: buildSlope({ railClearanceMm: inchesToMm(2) }) }))
      .balusterCount,
  ).toBe(10);
});

test('accepts a rise equal to the tread', () => {
  expect(
    evaluateInputs(buildRakeInputs({ slope: buildSlope({ riseMm: 203.2, treadMm: 203.2 }) }))
      .status,
  ).toBe('pass');
});

test('a bottom rail over twelve 10" treads takes 27 iron balusters', () => {
  expect(
    evaluateInputs(buildRakeInputs({ runLengthMm: inchesToMm(120), runAxis: 'horizontal' }), 12.7)
      .balusterCount,
  ).toBe(27);
});

test.each([
  [3.875, false],
  [3.9375, true],
  [3.99, true],
  [4, false],
])('a gap of %d" has isTight %s', (gap, isTight) => {
  expect(
    evaluateInputs(buildFlatInputs({ runLengthMm: inchesToMm(2 * gap + 1.5), overrideCount: 1 }))
      .isTight,
  ).toBe(isTight);
});

test('a bracket allowance shortens the rail at both ends', () => {
  expect(
    evaluateInputs(buildFlatInputs({ bracketAllowanceMm: inchesToMm(0.25) })).railCutLengthMm,
  ).toBeCloseTo(inchesToMm(71.5));
});

test('a bracket allowance does not change the layout', () => {
  expect(evaluateInputs(buildFlatInputs({ bracketAllowanceMm: inchesToMm(2) })).layout).toEqual(
    evaluateInputs(buildFlatInputs()).layout,
  );
});

test.each([
  [
    'equal to the end gap',
    buildFlatInputs({ bracketAllowanceMm: inchesToMm(3.75) }),
    'bracketTooLong',
  ],
  [
    'that leaves no rail',
    buildFlatInputs({ runLengthMm: 80, bracketAllowanceMm: 40 }),
    'bracketTooLong',
  ],
  ['of NaN', buildFlatInputs({ bracketAllowanceMm: NaN }), 'negative'],
])('refuses a bracket allowance %s', (_, inputs, code) => {
  expect(evaluateInputs(inputs).error).toMatchObject({ field: 'bracketAllowance', code });
});

test.each([
  [{ riseMm: 0 }, 'rise', 'notPositive'],
  [{ riseMm: 50 }, 'rise', 'angleTooLow'],
  [{ treadMm: Infinity }, 'tread', 'tooLong'],
  [{ railClearanceMm: -1 }, 'railClearance', 'negative'],
])('a slope with %j is invalid at %s with %s', (overrides, field, code) => {
  expect(evaluateInputs(buildRakeInputs({ slope: buildSlope(overrides) })).error).toEqual({
    field,
    code,
  });
});
