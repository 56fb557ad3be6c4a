import { createCatalog, DEFAULT_RULE_ID, DEFAULT_STYLE_ID } from '@/lib/catalog/builtInCatalog';
import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import type { BalusterChoice, EvaluatedLayout, LayoutSpec } from '@/lib/catalog/types';
import type { SectionFields } from '@/lib/jobs/types';
import type {
  FlatInputs,
  RakeInputs,
  SectionInputs,
  Slope,
  TreadInputs,
} from '@/lib/layout/inputs';
import type { LengthFormat } from '@/lib/length/units';

export const SIXTEENTHS: LengthFormat = { units: 'imperial', precision: 16 };
export const EIGHTHS: LengthFormat = { units: 'imperial', precision: 8 };
export const METRIC: LengthFormat = { units: 'metric', precision: 16 };

export const BUILT_IN_CATALOG = createCatalog([], []);

export function inchesToMm(inches: number): number {
  return inches * 25.4;
}

/** A 72" inside run between 3 1/2" posts. */
export function buildFlatInputs(overrides: Partial<FlatInputs> = {}): FlatInputs {
  return {
    kind: 'flat',
    runLengthMm: 1828.8,
    runMode: 'inside',
    postWidthMm: 88.9,
    overrideCount: null,
    markReference: 'center',
    fixedOnCenterMm: null,
    bracketAllowanceMm: 0,
    ...overrides,
  };
}

type StepSlope = Extract<Slope, { kind: 'steps' }>;

/** 7 1/2 on 10 with a 1 1/4" nosing. */
export function buildSlope(overrides: Partial<StepSlope> = {}): StepSlope {
  return {
    kind: 'steps',
    riseMm: inchesToMm(7.5),
    treadMm: inchesToMm(10),
    nosingMm: inchesToMm(1.25),
    railClearanceMm: null,
    ...overrides,
  };
}

/** 72" along the slope of buildSlope. */
export function buildRakeInputs(overrides: Partial<RakeInputs> = {}): RakeInputs {
  return {
    ...buildFlatInputs(),
    kind: 'rake',
    runAxis: 'slope',
    slope: buildSlope(),
    ...overrides,
  };
}

/** Twelve treads of buildSlope. */
export function buildTreadInputs(overrides: Partial<TreadInputs> = {}): TreadInputs {
  const { riseMm, treadMm, nosingMm } = buildSlope();
  const { postWidthMm, overrideCount, markReference } = buildFlatInputs();
  return {
    kind: 'treads',
    treadCount: 12,
    riseMm,
    treadMm,
    nosingMm,
    postWidthMm,
    overrideCount,
    markReference,
    ...overrides,
  };
}

export function buildStyleChoice(styleId: string): BalusterChoice {
  return { kind: 'style', styleId };
}

export function buildCustomChoice(widthMm: number, narrowestWidthMm = widthMm): BalusterChoice {
  return { kind: 'custom', widthMm, narrowestWidthMm };
}

/** Wood 2x2 under the IRC guard rule. */
export function buildSpec(overrides: Partial<LayoutSpec> = {}): LayoutSpec {
  return {
    inputs: buildFlatInputs(),
    baluster: buildStyleChoice(DEFAULT_STYLE_ID),
    codeRuleId: DEFAULT_RULE_ID,
    ...overrides,
  };
}

/** Passes with 13 balusters of 1 1/2". */
export function buildSection(overrides: Partial<SectionFields> = {}): SectionFields {
  return {
    ...buildSpec(),
    label: 'Front',
    quantity: 1,
    balusterHeightMm: null,
    postCount: null,
    notes: '',
    ...overrides,
  };
}

export function buildLayout(
  inputs: SectionInputs = buildFlatInputs(),
  overrides: Partial<LayoutSpec> = {},
): EvaluatedLayout {
  const evaluation = evaluateSpec(buildSpec({ inputs, ...overrides }), BUILT_IN_CATALOG);
  if (!evaluation.ok) throw new Error(`Invalid layout spec: ${JSON.stringify(evaluation.error)}`);
  return evaluation.layout;
}
