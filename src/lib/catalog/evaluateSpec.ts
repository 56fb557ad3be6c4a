import type { LayoutError } from '../layout/errors';
import { evaluateSection } from '../layout/evaluateSection';
import { getRailType } from '../layout/inputs';
import { coversRailType } from './selectRule';
import type { Catalog, EvaluatedLayout, LayoutSpec } from './types';

export type SpecEvaluation =
  { ok: true; layout: EvaluatedLayout } | { ok: false; error: LayoutError };

/** Resolves the style and the rule of `spec`, with no fallback for either, and evaluates it. */
export function evaluateSpec(spec: LayoutSpec, catalog: Catalog): SpecEvaluation {
  const { inputs, baluster, codeRuleId } = spec;
  const size =
    baluster.kind === 'custom'
      ? baluster
      : catalog.styles.find(({ id }) => id === baluster.styleId);
  if (!size) return { ok: false, error: { field: 'balusterWidth', code: 'styleMissing' } };

  const rule = catalog.rules.find(({ id }) => id === codeRuleId);
  if (!rule) return { ok: false, error: { field: 'codeRule', code: 'ruleMissing' } };
  if (!coversRailType(rule, getRailType(inputs.kind))) {
    return { ok: false, error: { field: 'codeRule', code: 'ruleNotApplicable' } };
  }

  const result = evaluateSection(inputs, size, rule);
  if (result.status === 'invalid') return { ok: false, error: result.error };
  return { ok: true, layout: { result, style: 'profile' in size ? size : null, rule } };
}
