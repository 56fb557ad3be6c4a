import { describePassCaveat } from '@/lib/messages/describePassCaveat';

import {
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildSlope,
  buildTreadInputs,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const UNCHECKED = 'Stair triangle not checked';

test.each([
  ['a flat rail', buildFlatInputs(), null],
  ['a rake without a clearance', buildRakeInputs(), UNCHECKED],
  ['a rake by angle', buildRakeInputs({ slope: { kind: 'angle', angleDeg: 35 } }), UNCHECKED],
  ['a checked rake', buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }) }), null],
  ['a failing rake', buildRakeInputs({ overrideCount: 3 }), null],
  ['treads', buildTreadInputs(), 'Newel gaps not checked'],
  [
    'an unmarkable rail',
    buildFlatInputs({ runLengthMm: 1638.2, fixedOnCenterMm: 139.69, overrideCount: 12 }),
    'Too tight to mark',
  ],
])('the caveat of %s', (_name, inputs, expectedCaveat) => {
  expect(describePassCaveat(buildLayout(inputs), SIXTEENTHS)).toBe(expectedCaveat);
});

test('a rule with no triangle limit leaves the triangle unchecked', () => {
  const inputs = buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }) });

  expect(describePassCaveat(buildLayout(inputs, { codeRuleId: 'australia' }), SIXTEENTHS)).toBe(
    UNCHECKED,
  );
});
