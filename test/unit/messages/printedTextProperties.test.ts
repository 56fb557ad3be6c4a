import fc from 'fast-check';
import { BUILT_IN_RULES, BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import { parseLength } from '@/lib/length/parseLength';
import { describeMarks } from '@/lib/messages/describeMarks';
import { describeResult } from '@/lib/messages/describeResult';
import {
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildStyleChoice,
  buildTreadInputs,
  BUILT_IN_CATALOG,
  EIGHTHS,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const generateLengthMm = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const anyFormat = fc.constantFrom(EIGHTHS, SIXTEENTHS, METRIC);
const markReference = fc.constantFrom('nearEdge', 'center', 'farEdge');
const railFields = {
  markReference,
  runLengthMm: generateLengthMm(300, 6000),
  runMode: fc.constantFrom('inside', 'centerToCenter'),
  fixedOnCenterMm: fc.option(generateLengthMm(105, 145), { freq: 2 }),
  bracketAllowanceMm: fc.oneof(fc.constant(0), generateLengthMm(1, 20)),
};
const rakeFields = {
  ...railFields,
  runAxis: fc.constantFrom('slope', 'horizontal'),
  slope: fc.integer({ min: 20, max: 45 }).map((angleDeg) => ({ kind: 'angle', angleDeg })),
};
const treadFields = {
  markReference,
  treadMm: generateLengthMm(200, 400),
  nosingMm: generateLengthMm(0, 32),
};

/** Layouts with balusters, at the automatic count or one fewer, which is near or over the limit. */
function generateLayouts(anyInputs) {
  return fc
    .tuple(
      anyInputs,
      fc.constantFrom(...BUILT_IN_STYLES),
      fc.constantFrom(...BUILT_IN_RULES),
      fc.boolean(),
    )
    .map(([inputs, style, rule, isReduced]) => {
      const spec = { inputs, baluster: buildStyleChoice(style.id), codeRuleId: rule.id };
      const { layout } = evaluateSpec(spec, BUILT_IN_CATALOG);
      if (!layout || !isReduced) return layout;
      const overrideCount = layout.result.layout.automaticCount - 1;
      return evaluateSpec({ ...spec, inputs: { ...inputs, overrideCount } }, BUILT_IN_CATALOG)
        .layout;
    })
    .filter((layout) => layout?.result.balusterCount > 0);
}

const parseLengthMm = (text) => parseLength(text, 'imperial').lengthMm;

/** Positions a baluster at each printed mark and measures the level openings, from the inputs alone. */
function measureWidestOpeningMm({ result: { inputs }, style }, marks) {
  const cosine = inputs.kind === 'rake' ? Math.cos((inputs.slope.angleDeg * Math.PI) / 180) : 1;
  const markToNearEdgeMm = { nearEdge: 0, center: style.widthMm / 2, farEdge: style.widthMm }[
    inputs.markReference
  ];
  const insetMm = (style.widthMm - style.narrowestWidthMm) / 2;
  const leftEdgesMm = marks.map(
    ({ text }) =>
      (parseLengthMm(text) + (inputs.bracketAllowanceMm ?? 0)) * cosine -
      markToNearEdgeMm +
      insetMm,
  );
  const rightEdgesMm = leftEdgesMm.map((edgeMm) => edgeMm + style.narrowestWidthMm);
  const measureWidestGap = (startsMm, endsMm) =>
    Math.max(...startsMm.map((startMm, index) => endsMm[index] - startMm));

  if (inputs.kind === 'treads')
    return measureWidestGap(rightEdgesMm, [
      ...leftEdgesMm.slice(1),
      leftEdgesMm[0] + inputs.treadMm,
    ]);
  const levelRunMm = inputs.runLengthMm * (inputs.runAxis === 'slope' ? cosine : 1);
  const farPostMm = levelRunMm - (inputs.runMode === 'centerToCenter' ? inputs.postWidthMm : 0);
  return measureWidestGap([0, ...rightEdgesMm], [...leftEdgesMm, farPostMm]);
}

describe.each([
  ['flat', fc.record(railFields).map(buildFlatInputs)],
  ['rake', fc.record(rakeFields).map(buildRakeInputs)],
  ['tread', fc.record(treadFields).map(buildTreadInputs)],
])('any %s layout', (_, anyInputs) => {
  function assertForStatus(status, assertion) {
    const anyLayout = generateLayouts(anyInputs).filter(({ result }) => result.status === status);
    fc.assert(fc.property(anyLayout, anyFormat, assertion), {
      seed: 1,
      numRuns: 1000,
    });
  }

  test('that passes has printed marks that leave every opening under the limit', () => {
    assertForStatus('pass', (layout, format) => {
      const { marks } = describeMarks(layout, format);
      fc.pre(marks.length > 0);
      expect(measureWidestOpeningMm(layout, marks)).toBeLessThan(layout.rule.maxOpeningMm - 1e-7);
    });
  });

  test('that passes has a warning exactly when it has no marks', () => {
    assertForStatus('pass', (layout, format) => {
      expect(describeResult(layout, format).unmarkableNotice).toBe(
        describeMarks(layout, format).emptyReason,
      );
    });
  });

  test('with automatic equal gaps has marks', () => {
    assertForStatus('pass', (layout, format) => {
      const { overrideCount, fixedOnCenterMm } = layout.result.inputs;
      fc.pre(overrideCount === null && !fixedOnCenterMm);
      expect(describeMarks(layout, format).marks).not.toHaveLength(0);
    });
  });

  test('that passes displays every gap under the limit', () => {
    assertForStatus('pass', (layout, format) => {
      const { figures, details } = describeResult(layout, format);
      const gaps = [...figures, ...details].filter(({ label }) => /gap|opening/.test(label));
      expect(Math.max(...gaps.map(({ value }) => parseLengthMm(value)))).toBeLessThan(
        layout.rule.maxOpeningMm - 1e-7,
      );
    });
  });

  test('that fails has a first figure at or over the limit', () => {
    assertForStatus('fail', (layout, format) => {
      expect(parseLengthMm(describeResult(layout, format).figures[0].value)).toBeGreaterThanOrEqual(
        layout.rule.maxOpeningMm,
      );
    });
  });

  test('that fails never understates its excess', () => {
    assertForStatus('fail', (layout, format) => {
      const [, excess = '0'] = describeResult(layout, format).reason.split(' by ');
      expect(layout.rule.maxOpeningMm + parseLengthMm(excess)).toBeGreaterThan(
        layout.result.layout.widestOpeningMm - 1e-6,
      );
    });
  });
});

test('manual counts within 2 mm of the limit either have safe marks or a warning', () => {
  const anyCount = fc.integer({ min: 1, max: 30 });
  const anyMarginMm = fc.integer({ min: 1, max: 200 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(
      anyCount,
      anyMarginMm,
      markReference,
      anyFormat,
      (overrideCount, marginMm, reference, format) => {
        const runLengthMm = overrideCount * 38.1 + (overrideCount + 1) * (101.6 - marginMm);
        const layout = buildLayout(
          buildFlatInputs({ runLengthMm, overrideCount, markReference: reference }),
        );
        const { marks } = describeMarks(layout, format);
        const hasSafeMarks =
          marks.length > 0 && measureWidestOpeningMm(layout, marks) < 101.6 - 1e-7;
        expect(hasSafeMarks).toBe(describeResult(layout, format).unmarkableNotice === null);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
