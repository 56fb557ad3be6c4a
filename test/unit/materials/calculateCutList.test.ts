import { calculateCutList } from '@/lib/materials/calculateCutList';
import {
  buildFlatInputs,
  buildRakeInputs,
  buildSection,
  buildTreadInputs,
  BUILT_IN_CATALOG,
} from '../../support/layoutBuilders';

const calculateRows = (section) => calculateCutList([buildSection(section)], BUILT_IN_CATALOG);

test('a flat section has two rails and its balusters, cut square', () => {
  const rows = calculateRows({
    inputs: buildFlatInputs({ runLengthMm: 1800, bracketAllowanceMm: 5 }),
    quantity: 2,
    balusterHeightMm: 800,
  });
  expect(rows).toMatchObject([
    { sectionLabel: 'Front', piece: 'topRail', quantity: 2, lengthMm: 1790, sawAngleDeg: 0 },
    { piece: 'bottomRail', quantity: 2, lengthMm: 1790, sawAngleDeg: 0 },
    { piece: 'baluster', quantity: 26, lengthMm: 800, sawAngleDeg: 0 },
  ]);
});

test('every piece of a rake is cut at the stair angle', () => {
  expect(
    calculateRows({ inputs: buildRakeInputs() }).map((row) => row.sawAngleDeg.toFixed(1)),
  ).toEqual(['36.9', '36.9', '36.9']);
});

test('a section on treads has one row for each baluster length and no rails', () => {
  expect(
    calculateRows({
      inputs: buildTreadInputs({ riseMm: 200, overrideCount: 2 }),
      balusterHeightMm: 800,
    }),
  ).toMatchObject([
    { piece: 'treadBaluster', quantity: 12, lengthMm: 800 },
    { piece: 'treadBaluster', quantity: 12, lengthMm: 900 },
  ]);
});

test('a section without balusters lists only its rails', () => {
  expect(
    calculateRows({ inputs: buildFlatInputs({ runLengthMm: 90 }) }).map((row) => row.piece),
  ).toEqual(['topRail', 'bottomRail']);
});

test('an invalid section has no rows', () => {
  expect(calculateRows({ codeRuleId: 'deleted' })).toEqual([]);
});
