import { calculateTreadLayout } from '@/lib/layout/calculateTreadLayout';
import { buildTreadInputs, inchesToMm } from '../../support/layoutBuilders';

const IRON = { widthMm: 12.7, narrowestWidthMm: 12.7 };
const PIN_TOP = { widthMm: 31.75, narrowestWidthMm: 15.875 };

const expectInches = (inches) => expect.closeTo(inchesToMm(inches), 6);

test('twelve 7 1/2 on 10 treads take 3 iron balusters each, 36 in all', () => {
  expect(calculateTreadLayout(buildTreadInputs(), IRON, 101.6)).toMatchObject({
    status: 'pass',
    countPerTread: 3,
    balusterCount: 36,
  });
});

test('the first baluster is flush with the riser below', () => {
  const { centerMarksMm } = calculateTreadLayout(buildTreadInputs(), IRON, 101.6);
  expect(centerMarksMm).toEqual([1.5, 1.5 + 10 / 3, 1.5 + 20 / 3].map(expectInches));
});

test('each baluster is longer than the last by its share of the rise', () => {
  expect(calculateTreadLayout(buildTreadInputs(), IRON, 101.6).extraLengthsMm).toEqual(
    [0, 2.5, 5].map(expectInches),
  );
});

test('a 10 1/2" tread takes 3 balusters of 3/4" at 3 1/2"', () => {
  const layout = calculateTreadLayout(
    buildTreadInputs({ treadMm: inchesToMm(10.5) }),
    { widthMm: 31.75, narrowestWidthMm: 19.05 },
    101.6,
  );
  expect(layout).toMatchObject({ countPerTread: 3, onCenterMm: expectInches(3.5) });
});

test.each([
  [4, 'fail'],
  [4.375, 'pass'],
])('2 pin-tops on a 9 7/8" tread open 4 5/16": under %d" they %s', (limit, status) => {
  const inputs = buildTreadInputs({ treadMm: inchesToMm(9.875), overrideCount: 2 });
  expect(calculateTreadLayout(inputs, PIN_TOP, inchesToMm(limit))).toMatchObject({
    status,
    widestOpeningMm: expectInches(4.3125),
  });
});

test.each([
  [{ treadCount: 0 }, 'treadCount', 'treadCountOutOfRange'],
  [{ treadCount: 51 }, 'treadCount', 'treadCountOutOfRange'],
  [{ treadCount: 2.5 }, 'treadCount', 'treadCountOutOfRange'],
  [{ treadCount: NaN }, 'treadCount', 'treadCountOutOfRange'],
  [{ overrideCount: 0 }, 'count', 'countOutOfRange'],
  [{ overrideCount: 21 }, 'count', 'balustersDoNotFit'],
  [{ overrideCount: 11, treadCount: 50 }, 'count', 'tooManyBalusters'],
  [{ riseMm: 300 }, 'rise', 'angleTooHigh'],
  [{ treadMm: 0 }, 'tread', 'notPositive'],
  [{ riseMm: 7, treadMm: 10 }, 'tread', 'notAboveBalusterWidth'],
  [{ nosingMm: -1 }, 'nosing', 'negative'],
])('%j is invalid at %s with %s', (overrides, field, code) => {
  expect(calculateTreadLayout(buildTreadInputs(overrides), IRON, 101.6).error).toMatchObject({
    field,
    code,
  });
});
