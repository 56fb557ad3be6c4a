import { getRegionRuleId, getRulesForRailType, selectRuleId } from '@/lib/catalog/selectRule';
import { BUILT_IN_CATALOG } from '../../support/layoutBuilders';

test.each([
  ['US', false, 'irc-guard'],
  [null, false, 'irc-guard'],
  ['CA', true, 'canada'],
  ['CA', false, 'canada'],
  ['AU', true, 'australia'],
  ['NZ', true, 'new-zealand'],
  ['GB', false, 'england'],
  ['DE', true, 'england'],
])('region %s with isMetric %s starts on %s', (regionCode, isMetric, expected) => {
  expect(getRegionRuleId({ regionCode, isMetric })).toBe(expected);
});

test.each([
  ['flat', false],
  ['rake', true],
])('the rules for %s include the stair-only rule: %s', (railType, expected) => {
  expect(
    getRulesForRailType(BUILT_IN_CATALOG, railType).some(({ id }) => id === 'irc-stair-guard'),
  ).toBe(expected);
});

test.each([
  ['keeps a rule that applies', 'rake', 'irc-stair-guard', 'canada', 'irc-stair-guard'],
  ['replaces one that does not with the default', 'flat', 'irc-stair-guard', 'canada', 'canada'],
  ['replaces a deleted rule with the default', 'flat', 'deleted', 'canada', 'canada'],
  [
    'uses the guard rule when neither applies',
    'flat',
    'irc-stair-guard',
    'irc-stair-guard',
    'irc-guard',
  ],
])('selectRuleId %s', (_, railType, currentRuleId, defaultRuleId, expected) => {
  expect(selectRuleId(BUILT_IN_CATALOG, railType, [currentRuleId, defaultRuleId])).toBe(expected);
});
