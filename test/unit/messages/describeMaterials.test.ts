import { calculateBillOfMaterials } from '@/lib/materials/calculateBillOfMaterials';
import { calculateCutList } from '@/lib/materials/calculateCutList';
import { describeCutListRow } from '@/lib/messages/describeCutListRow';
import { describeMaterials } from '@/lib/messages/describeMaterials';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildRakeInputs,
  buildSection,
  buildTreadInputs,
  BUILT_IN_CATALOG,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const describeSection = (section) =>
  describeMaterials(
    calculateBillOfMaterials([buildSection(section)], BUILT_IN_CATALOG),
    SIXTEENTHS,
  );

test('describes the totals and rows of a bill', () => {
  expect(
    describeSection({ quantity: 5, inputs: buildFlatInputs({ overrideCount: 17 }) }),
  ).toMatchObject({
    totals: [
      { label: 'To order', value: '90' },
      { label: 'Balusters', value: '85' },
      { label: '5% spare', value: '5' },
      { label: 'Feet, no spares', value: '255' },
    ],
    balusters: [{ label: 'Wood 2x2 · 36" long', value: '85 + 5', linearLength: '255 ft' }],
    rails: [{ label: 'Top and bottom rail · 72" long', value: '5 each' }],
    posts: [{ label: 'Posts · 3 1/2" wide', value: '6' }],
    notices: [],
  });
});

test('shows an unknown total length as a dash, not 0', () => {
  expect(describeSection({ baluster: buildCustomChoice(38.1) }).totals[3].value).toBe('–');
});

test.each([
  ['Counted, but failing: Front', { inputs: buildFlatInputs({ overrideCount: 11 }) }],
  ['Left out until fixed: Front', { codeRuleId: 'deleted' }],
  ['Handrail not listed, so measure between the newels: Front', { inputs: buildTreadInputs() }],
  [
    'Custom widths with no baluster height are left out of the total length',
    { baluster: buildCustomChoice(38.1) },
  ],
])('notes [%s]', (text, section) => {
  expect(describeSection(section).notices).toMatchObject([{ text }]);
});

test.each([
  ['Square', buildFlatInputs()],
  ['36.9°', buildRakeInputs()],
  ['36.9° top only', buildTreadInputs()],
])('a cut list row has the cut [%s]', (cut, inputs) => {
  const [row] = calculateCutList([buildSection({ inputs })], BUILT_IN_CATALOG);
  expect(describeCutListRow(row, SIXTEENTHS).cut).toBe(cut);
});
