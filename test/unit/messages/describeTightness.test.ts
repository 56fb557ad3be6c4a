import { hasTapeMarks } from '@/lib/messages/describeTightness';

import {
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildSlope,
  inchesToMm,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

/** Leaves level gaps of 3.993", which no tape step keeps under 4". */
const TIGHT_RUN = { runLengthMm: inchesToMm(47.9375), overrideCount: 8 };

const FAILING_TRIANGLE = buildSlope({ railClearanceMm: inchesToMm(2) });

test.each([
  ['a passing rail', true, buildFlatInputs()],
  ['a failing rail', true, buildFlatInputs({ overrideCount: 11 })],
  ['a rail without balusters', false, buildFlatInputs({ runLengthMm: 90 })],
  ['an unmarkable rail', false, buildFlatInputs(TIGHT_RUN)],
  [
    'an unmarkable rake whose triangle fails',
    false,
    buildRakeInputs({ ...TIGHT_RUN, runAxis: 'horizontal', slope: FAILING_TRIANGLE }),
  ],
])('hasTapeMarks of %s is %s', (_name, expected, inputs) => {
  expect(hasTapeMarks(buildLayout(inputs).result, SIXTEENTHS)).toBe(expected);
});
