import type { RailType } from '../layout/inputs';
import type { Region } from '../settings/types';
import { DEFAULT_RULE_ID } from './builtInCatalog';
import type { Catalog, CodeRule } from './types';

const RULE_ID_BY_REGION_CODE = new Map<string | null, string>([
  ['CA', 'canada'],
  ['AU', 'australia'],
  ['NZ', 'new-zealand'],
  // Phones in the United Kingdom may report a non-metric measurement system.
  ['GB', 'england'],
]);

const STRICTEST_METRIC_RULE_ID = 'england';

export function getRegionRuleId({ regionCode, isMetric }: Region): string {
  return (
    RULE_ID_BY_REGION_CODE.get(regionCode) ??
    (isMetric ? STRICTEST_METRIC_RULE_ID : DEFAULT_RULE_ID)
  );
}

export function coversRailType(rule: CodeRule, railType: RailType): boolean {
  return rule.appliesTo === 'both' || rule.appliesTo === railType;
}

export function getRulesForRailType(catalog: Catalog, railType: RailType): CodeRule[] {
  return catalog.rules.filter((rule) => coversRailType(rule, railType));
}

/** The first of preferredRuleIds that exists and covers railType, or else DEFAULT_RULE_ID. */
export function selectRuleId(
  catalog: Catalog,
  railType: RailType,
  preferredRuleIds: string[],
): string {
  const ruleIds = getRulesForRailType(catalog, railType).map((rule) => rule.id);
  return preferredRuleIds.find((id) => ruleIds.includes(id)) ?? DEFAULT_RULE_ID;
}
