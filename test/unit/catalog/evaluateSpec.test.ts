import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildSpec,
  buildStyleChoice,
  buildTreadInputs,
  BUILT_IN_CATALOG,
} from '../../support/layoutBuilders';

const evaluateOverrides = (overrides) => evaluateSpec(buildSpec(overrides), BUILT_IN_CATALOG);

test('returns the result with its style and rule', () => {
  expect(evaluateOverrides().layout).toMatchObject({
    result: { balusterCount: 13 },
    style: { name: 'Wood 2x2' },
    rule: { name: 'Guard openings' },
  });
});

test('a custom width has no style', () => {
  expect(evaluateOverrides({ baluster: buildCustomChoice(38.1) }).layout.style).toBeNull();
});

test('a stair-only rule covers balusters on treads', () => {
  expect(evaluateOverrides({ inputs: buildTreadInputs(), codeRuleId: 'irc-stair-guard' }).ok).toBe(
    true,
  );
});

test.each([
  ['styleMissing', { baluster: buildStyleChoice('deleted') }],
  ['ruleMissing', { codeRuleId: 'deleted' }],
  ['ruleNotApplicable', { codeRuleId: 'irc-stair-guard' }],
  ['notPositive', { inputs: buildFlatInputs({ runLengthMm: 0 }) }],
])('reports %s as an error', (code, overrides) => {
  expect(evaluateOverrides(overrides)).toMatchObject({ ok: false, error: { code } });
});
