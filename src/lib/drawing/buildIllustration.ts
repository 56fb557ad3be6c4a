import { createCatalog, DEFAULT_RULE_ID, DEFAULT_STYLE_ID } from '../catalog/builtInCatalog';
import { evaluateSpec } from '../catalog/evaluateSpec';
import type { SectionInputs } from '../layout/inputs';
import { MM_PER_INCH, type LengthFormat } from '../length/units';
import { buildElevation } from './buildElevation';
import type { Drawing } from './shapes';

const COMMON = {
  postWidthMm: 2.5 * MM_PER_INCH,
  overrideCount: null,
  markReference: 'center',
} as const;
const RUN = { runMode: 'inside', fixedOnCenterMm: null, bracketAllowanceMm: 0 } as const;
const STEPS = { riseMm: 7 * MM_PER_INCH, treadMm: 11 * MM_PER_INCH, nosingMm: MM_PER_INCH };

const ILLUSTRATED_INPUTS: Record<SectionInputs['kind'], SectionInputs> = {
  flat: { kind: 'flat', ...COMMON, ...RUN, runLengthMm: 54 * MM_PER_INCH },
  rake: {
    kind: 'rake',
    ...COMMON,
    ...RUN,
    runLengthMm: 56 * MM_PER_INCH,
    runAxis: 'slope',
    slope: { kind: 'steps', ...STEPS, railClearanceMm: null },
  },
  treads: { kind: 'treads', ...COMMON, ...STEPS, treadCount: 4 },
};

/** A decorative rail with no dimension, as high as the 'full' elevation of the same kind. */
export function buildIllustration(
  kind: SectionInputs['kind'],
  options: { width: number; format: LengthFormat },
): Drawing {
  const baluster = { kind: 'style', styleId: DEFAULT_STYLE_ID } as const;
  const spec = { inputs: ILLUSTRATED_INPUTS[kind], baluster, codeRuleId: DEFAULT_RULE_ID };
  const evaluation = evaluateSpec(spec, createCatalog([], []));
  if (!evaluation.ok) {
    throw new Error(`ILLUSTRATED_INPUTS.${kind} is invalid: ${evaluation.error.code}`);
  }
  return buildElevation(evaluation.layout, { ...options, variant: 'full', hasDimension: false });
}
