import fc from 'fast-check';
import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import { buildElevation, getElevationHeight } from '@/lib/drawing/buildElevation';
import {
  BUILT_IN_CATALOG,
  buildFlatInputs,
  buildRakeInputs,
  buildSlope,
  buildSpec,
  buildStyleChoice,
  buildTreadInputs,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';
import { listPointsOutside } from './inspectDrawing';

const run = fc.record({
  runLengthMm: fc.integer({ min: 20, max: 9999 }),
  postWidthMm: fc.integer({ min: 1, max: 600 }),
  overrideCount: fc.option(fc.nat(20), { freq: 2 }),
});

const steps = fc
  .tuple(fc.integer({ min: 100, max: 600 }), fc.integer({ min: 37, max: 100 }), fc.nat(50))
  .map(([treadMm, percent, nosingMm]) => ({
    treadMm,
    riseMm: (treadMm * percent) / 100,
    nosingMm,
  }));

const inputs = fc.oneof(
  run.map(buildFlatInputs),
  fc
    .tuple(run, steps, fc.option(fc.nat(300)))
    .map(([fields, slope, railClearanceMm]) =>
      buildRakeInputs({ ...fields, slope: buildSlope({ ...slope, railClearanceMm }) }),
    ),
  fc
    .tuple(steps, fc.integer({ min: 1, max: 50 }))
    .map(([fields, treadCount]) => buildTreadInputs({ ...fields, treadCount })),
);

const baluster = fc.constantFrom(...BUILT_IN_CATALOG.styles.map(({ id }) => buildStyleChoice(id)));

const options = fc.oneof(
  fc.record({
    variant: fc.constantFrom('full' as const, 'marking' as const),
    width: fc.integer({ min: 240, max: 700 }),
    textScale: fc.constantFrom(1, 1.3, 2),
    format: fc.constantFrom(SIXTEENTHS, METRIC),
  }),
  fc.constant({ variant: 'thumbnail' as const, width: 64, format: SIXTEENTHS }),
);

test('every elevation stays inside a height that only its kind, width and variant decide', () => {
  fc.assert(
    fc.property(fc.record({ inputs, baluster }), options, (spec, elevationOptions) => {
      const evaluation = evaluateSpec(buildSpec(spec), BUILT_IN_CATALOG);
      fc.pre(evaluation.ok);
      const { width, variant } = elevationOptions;
      const drawing = buildElevation(evaluation.layout, elevationOptions);
      expect(drawing.height).toBe(getElevationHeight(spec.inputs.kind, width, variant));
      expect(listPointsOutside(drawing)).toEqual([]);
    }),
    { seed: 1, numRuns: 1500 },
  );
});
