import { calculateBillOfMaterials } from '@/lib/materials/calculateBillOfMaterials';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildSection,
  buildStyleChoice,
  buildTreadInputs,
  BUILT_IN_CATALOG,
  inchesToMm,
} from '../../support/layoutBuilders';

const calculateBill = (...sections) =>
  calculateBillOfMaterials(
    sections.map((section) => buildSection(section)),
    BUILT_IN_CATALOG,
  );

test('sums the balusters of all sections and their quantities', () => {
  expect(calculateBill({ quantity: 3 }, {}).totals).toEqual({
    balusterCount: 52,
    spareCount: 3,
    orderCount: 55,
    linearLengthMm: expect.closeTo(52 * inchesToMm(36)),
    postCount: 6,
  });
});

test.each([
  [1, 1],
  [3, 3],
  [7, 7],
])('%d sections of 20 balusters have exactly %d spares', (quantity, spareCount) => {
  expect(
    calculateBill({ quantity, inputs: buildFlatInputs({ overrideCount: 20 }) }).totals.spareCount,
  ).toBe(spareCount);
});

test('has a row with its own spares for each style and length', () => {
  const { balusters } = calculateBill(
    {},
    { balusterHeightMm: inchesToMm(36) },
    { balusterHeightMm: 800 },
    { baluster: buildStyleChoice('iron-square-1-2') },
  );
  expect(balusters).toMatchObject([
    { style: { name: 'Wood 2x2' }, count: 26, spareCount: 2 },
    { style: { name: 'Wood 2x2' }, lengthMm: 800, count: 13, spareCount: 1 },
    { style: { material: 'iron' }, count: 16, spareCount: 1 },
  ]);
});

test('a custom width without a height has no linear length', () => {
  expect(calculateBill({ baluster: buildCustomChoice(38.1) }).balusters).toMatchObject([
    { count: 13, lengthMm: null, linearLengthMm: null },
  ]);
});

test('different custom widths have separate rows', () => {
  expect(
    calculateBill({ baluster: buildCustomChoice(38) }, { baluster: buildCustomChoice(39) })
      .balusters,
  ).toHaveLength(2);
});

test('each baluster of a tread has a row for its length', () => {
  const { balusters } = calculateBill({
    inputs: buildTreadInputs({ riseMm: 200, overrideCount: 2 }),
    quantity: 2,
    balusterHeightMm: 800,
  });
  expect(balusters).toMatchObject([
    { lengthMm: 800, count: 24 },
    { lengthMm: 900, count: 24 },
  ]);
});

test('a failing section is counted and named', () => {
  expect(
    calculateBill({ label: 'Gate', inputs: buildFlatInputs({ overrideCount: 11 }) }),
  ).toMatchObject({ totals: { balusterCount: 11 }, failingSectionLabels: ['Gate'] });
});

test('an invalid section is left out and named', () => {
  expect(calculateBill({ label: 'Gate', codeRuleId: 'deleted' })).toMatchObject({
    balusters: [],
    rails: [],
    posts: [],
    invalidSectionLabels: ['Gate'],
  });
});

test('rails are listed at their cut length', () => {
  const inputs = buildFlatInputs({ runLengthMm: 1800, bracketAllowanceMm: 5 });
  expect(calculateBill({ inputs, quantity: 2 }, { inputs }).rails).toEqual([
    { lengthMm: 1790, count: 3 },
  ]);
});

test('posts are grouped by width, with a set count replacing quantity + 1', () => {
  const inputs = buildFlatInputs({ postWidthMm: 90 });
  const { posts } = calculateBill(
    { inputs, quantity: 2 },
    { inputs, postCount: 1 },
    { postCount: 0 },
    { inputs: buildFlatInputs({ postWidthMm: 140 }) },
  );
  expect(posts).toEqual([
    { widthMm: 90, count: 4 },
    { widthMm: 140, count: 2 },
  ]);
});
