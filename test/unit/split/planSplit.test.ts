import fc from 'fast-check';

import { getSectionMarks } from '@/lib/layout/getTapeMarks';
import { getTapeStepMm } from '@/lib/length/units';

import {
  buildCustomChoice,
  EIGHTHS,
  inchesToMm,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';
import { buildSplitPlan } from '../../support/splitBuilders';

const FORMATS = [EIGHTHS, SIXTEENTHS, METRIC];
const LIMIT_MM = 101.6;
const EPSILON_MM = 1e-6;
const OFFSET_IN_WIDTHS = { nearEdge: -0.5, center: 0, farEdge: 0.5 };

function buildDeckRun(inches) {
  return { overallLengthMm: inchesToMm(inches), postWidthMm: 88.9, maxOpeningMm: 1828.8 };
}

const getCosine = ({ rake }) => Math.cos(((rake?.angleDeg ?? 0) * Math.PI) / 180);

/** Along the rail, with the end posts at their marks and with them flush with the run's ends. */
function measureBays({ input, postMarks: { marksMm } }) {
  const postMm = input.postWidthMm / getCosine(input);
  const flushMm = [postMm / 2, ...marksMm.slice(1, -1), input.overallLengthMm - postMm / 2];
  return [marksMm, flushMm].flatMap((centersMm) =>
    centersMm.slice(1).map((centerMm, index) => centerMm - centersMm[index] - postMm),
  );
}

/** The widest level opening beside a far post, over every bay and mark reference. */
function measureLastOpening(plan, format) {
  const { result } = plan.layout;
  const { balusterWidthMm, narrowestWidthMm } = result.layout;
  const cosine = getCosine(plan.input);
  const bayMm = Math.max(...measureBays(plan)) * cosine;
  const openingsMm = Object.entries(OFFSET_IN_WIDTHS).map(([markReference, offset]) => {
    const { marksMm } = getSectionMarks(result, { stepMm: getTapeStepMm(format), markReference });
    return bayMm - (marksMm.at(-1) * cosine - offset * balusterWidthMm) - narrowestWidthMm / 2;
  });
  return Math.max(...openingsMm);
}

test('312" of 2x2s at 1/16" has its post marks refined to 1/32"', () => {
  const plan = buildSplitPlan(buildDeckRun(312), SIXTEENTHS);

  expect(plan).toMatchObject({ postMarks: { stepMm: inchesToMm(1 / 32) } });
});

test('368 3/8" takes an extra baluster, since 1/32" post marks leave a 4" opening', () => {
  const { hasExtraBaluster, layout } = buildSplitPlan(buildDeckRun(368.375), SIXTEENTHS);

  expect(hasExtraBaluster).toBe(true);
  expect(layout.result.layout).toMatchObject({ automaticCount: 12, balusterCount: 13 });
});

test('bays of exactly the longest opening need no extra bay when the tape can mark them', () => {
  const plan = buildSplitPlan(buildDeckRun(230), EIGHTHS);

  expect(plan).toMatchObject({ split: { bayCount: 3 }, hasExtraBay: false });
});

test('bays of exactly the longest opening take an extra bay when the tape cannot', () => {
  const plan = buildSplitPlan(buildDeckRun(230), METRIC);

  expect(plan).toMatchObject({ split: { bayCount: 4 }, hasExtraBay: true });
});

test.each([EIGHTHS, SIXTEENTHS])('no whole-inch run opens to 4" at 1/$precision"', (format) => {
  for (let inches = 120; inches <= 600; inches += 1) {
    const plan = buildSplitPlan(buildDeckRun(inches), format);
    expect(measureLastOpening(plan, format)).toBeLessThan(LIMIT_MM - EPSILON_MM);
  }
});

describe('for any run, baluster and tape', () => {
  const anyInput = fc.record({
    overallLengthMm: fc
      .integer({ min: 8 * 60, max: 8 * 900 })
      .map((count) => inchesToMm(count / 8)),
    postWidthMm: fc.constantFrom(40, 45, 88.9, 92.075, 139.7),
    maxOpeningMm: fc.constantFrom(900, 1219.2, 1828.8, 2400),
    rake: fc.option(
      fc.record({ angleDeg: fc.integer({ min: 20, max: 45 }), runAxis: fc.constant('slope') }),
      { nil: undefined, freq: 2 },
    ),
  });
  const anyFormat = fc.constantFrom(...FORMATS);
  const anyBaluster = fc.constantFrom(
    buildCustomChoice(12.7),
    buildCustomChoice(38.1),
    buildCustomChoice(31.75, 15.875),
  );

  function assertForAnyPlan(assertion) {
    fc.assert(
      fc.property(anyInput, anyFormat, anyBaluster, (input, format, baluster) =>
        assertion(buildSplitPlan(input, format, baluster)),
      ),
      { seed: 1, numRuns: 3000 },
    );
  }

  test('no built bay has an opening at the limit, whichever tape marks the balusters', () => {
    assertForAnyPlan((plan) => {
      const openingsMm = FORMATS.map((format) => measureLastOpening(plan, format));
      expect(Math.max(...openingsMm)).toBeLessThan(LIMIT_MM - EPSILON_MM);
    });
  });

  test('no built bay exceeds the longest opening', () => {
    assertForAnyPlan((plan) => {
      expect(Math.max(...measureBays(plan))).toBeLessThan(plan.input.maxOpeningMm + EPSILON_MM);
    });
  });

  test('a count above the automatic one is one more, and is flagged', () => {
    assertForAnyPlan(({ layout: { result }, hasExtraBaluster }) => {
      expect(result.balusterCount).toBe(result.layout.automaticCount + (hasExtraBaluster ? 1 : 0));
    });
  });
});
