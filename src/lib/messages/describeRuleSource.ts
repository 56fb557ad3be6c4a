import { BUILT_IN_RULES } from '../catalog/builtInCatalog';
import type { CodeRule } from '../catalog/types';
import { formatLimit } from '../length/formatLength';
import type { Units } from '../length/units';

const WIDEST_BUILT_IN_OPENING_MM = Math.max(...BUILT_IN_RULES.map((rule) => rule.maxOpeningMm));

export const VERIFY_EDITION_NOTICE =
  'Codes differ and change. Verify against the edition adopted where you build.';

export function describeRuleSource({ builtIn, citation }: CodeRule): string {
  if (!builtIn)
    return `You entered these figures, citing ${citation}. Evenrail does not check them.`;
  const source = `The figures for ${citation} come from municipal adoptions and secondary sources. They have not been compared with the publisher’s own edition.`;
  return citation.startsWith('IRC 2021')
    ? `${source} The 2024 IRC numbers the same limits R321.1.3.`
    : source;
}

/** Warns of a likely typing mistake, such as 100 inches for 100 mm, which would pass any layout. */
export function describeLooseLimit(maxOpeningMm: number, units: Units): string | null {
  return maxOpeningMm > WIDEST_BUILT_IN_OPENING_MM
    ? `${formatLimit(maxOpeningMm, units)} is a wider opening than any built-in rule allows. Check the figure and its unit.`
    : null;
}
