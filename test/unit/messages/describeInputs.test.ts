import { describeInputs } from '@/lib/messages/describeInputs';
import { describeRun } from '@/lib/messages/describeRun';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildSlope,
  buildTreadInputs,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const listInputs = (inputs, spec) =>
  describeInputs(buildLayout(inputs, spec), SIXTEENTHS).map(
    ({ label, value }) => `${label}: ${value}`,
  );

test('describeInputs omits the options of a plain rail', () => {
  expect(listInputs(buildFlatInputs())).toEqual([
    'Rail: Flat',
    'Inside run: 72"',
    'Post width: 3 1/2"',
    'Baluster: Wood 2x2 · 1 1/2" square',
    'Code rule: IRC 2021 R312.1.3 · under 4"',
  ]);
});

test.each([
  [
    'Center to center, level: 72"',
    buildRakeInputs({ runMode: 'centerToCenter', runAxis: 'horizontal' }),
  ],
  ['Bottom rail clearance: 0"', buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }) })],
  ['Angle: 37°', buildRakeInputs({ slope: { kind: 'angle', angleDeg: 37 } })],
  ['Fixed on center: 5"', buildFlatInputs({ fixedOnCenterMm: 127 })],
  ['Bracket allowance, each end: 1/4"', buildFlatInputs({ bracketAllowanceMm: 6.35 })],
  ['Count: Set by hand (automatic is 13)', buildFlatInputs({ overrideCount: 14 })],
  ['Treads: 12', buildTreadInputs()],
])('describeInputs lists [%s]', (row, inputs) => {
  expect(listInputs(inputs)).toContain(row);
});

test('describeInputs does not round a custom width to the tape', () => {
  expect(listInputs(buildFlatInputs(), { baluster: buildCustomChoice(36) })).toContain(
    'Baluster: Custom width · 1.417" wide',
  );
});

test.each([
  ['72"', buildFlatInputs()],
  ['72" · 36.9°', buildRakeInputs()],
  ['12 treads · 36.9°', buildTreadInputs()],
])('describeRun gives %s', (expected, inputs) => {
  expect(describeRun(buildLayout(inputs), SIXTEENTHS)).toBe(expected);
});
