import builtInRules from './builtInRules.json';
import builtInStyles from './builtInStyles.json';
import type { BalusterStyle, Catalog, CodeRule } from './types';

// Saved sections reference these entries by id, so an id must never change or be removed.
// JSON imports widen literals to string; the catalog tests check the values behind the casts.

export const BUILT_IN_STYLES = builtInStyles.map((style) => ({
  ...style,
  builtIn: true,
})) as BalusterStyle[];

export const BUILT_IN_RULES = builtInRules.map((rule) => ({
  ...rule,
  builtIn: true,
})) as CodeRule[];

export const DEFAULT_STYLE_ID = 'wood-square-1-1-2';

/** Applies to every rail type. */
export const DEFAULT_RULE_ID = 'irc-guard';

export function createCatalog(customStyles: BalusterStyle[], customRules: CodeRule[]): Catalog {
  return {
    styles: [...customStyles, ...BUILT_IN_STYLES],
    rules: [...customRules, ...BUILT_IN_RULES],
  };
}
