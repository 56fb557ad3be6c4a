import { checkStairTriangle } from '@/lib/layout/checkStairTriangle';
import { buildSlope, inchesToMm } from '../../support/layoutBuilders';

const LIMIT_MM = inchesToMm(6);

describe.each([
  [7.5, 10, 0, 1 + 7 / 16],
  [7.5, 10, 1, 11 / 16],
  [7.5, 10, 1.25, 1 / 2],
  [7, 11, 0, 1 + 7 / 16],
  [7, 11, 1, 13 / 16],
  [7, 11, 1.25, 5 / 8],
])('%d on %d with a %d" nosing', (rise, tread, nosing, maxClearance) => {
  function getStatus(clearance) {
    const slope = buildSlope({
      riseMm: inchesToMm(rise),
      treadMm: inchesToMm(tread),
      nosingMm: inchesToMm(nosing),
      railClearanceMm: inchesToMm(clearance),
    });
    return checkStairTriangle(slope, LIMIT_MM).status;
  }

  test(`passes at ${maxClearance}" of clearance`, () => {
    expect(getStatus(maxClearance)).toBe('pass');
  });

  test('fails at 1/16" more', () => {
    expect(getStatus(maxClearance + 1 / 16)).toBe('fail');
  });
});

test('the sphere is the incircle: 5" in a 7 1/2, 10, 12 1/2 triangle', () => {
  expect(
    checkStairTriangle(buildSlope({ nosingMm: 0, railClearanceMm: 0 }), LIMIT_MM).sphereMm,
  ).toBeCloseTo(inchesToMm(5));
});

test('without a clearance, gives the clearance at which the sphere reaches the limit', () => {
  expect(checkStairTriangle(buildSlope({ nosingMm: 0 }), LIMIT_MM)).toEqual({
    kind: 'needsClearance',
    maxClearanceMm: expect.closeTo(inchesToMm(1.5)),
  });
});

test('an angle alone cannot be checked', () => {
  expect(checkStairTriangle({ kind: 'angle', angleDeg: 37 }, LIMIT_MM)).toEqual({
    kind: 'needsSteps',
  });
});

test('a rule without a triangle limit has no check', () => {
  expect(checkStairTriangle(buildSlope({ railClearanceMm: 500 }), null)).toEqual({
    kind: 'notApplicable',
  });
});
