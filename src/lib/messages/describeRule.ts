import type { CodeRule } from '../catalog/types';
import type { RuleFields } from '../jobs/types';
import { formatLimit } from '../length/formatLength';
import type { Units } from '../length/units';
import type { LabeledValue } from './types';

const SCOPE_SENTENCES: Record<CodeRule['appliesTo'], string> = {
  both: 'Applies to flat rails and stairs.',
  flat: 'Applies to flat rails only.',
  rake: 'Applies to stairs only.',
};

const SCOPE_PHRASES: Record<CodeRule['appliesTo'], string> = {
  both: 'on all rails',
  flat: 'on flat rails',
  rake: 'on stairs',
};

/** `IRC 2021 R312.1.3 · under 4"`. */
export function describeRule(rule: CodeRule, units: Units): string {
  return `${rule.citation} · under ${formatLimit(rule.maxOpeningMm, units)}`;
}

/** `Openings under 4 3/8" on stairs`. */
export function summarizeRule({ maxOpeningMm, appliesTo }: RuleFields, units: Units): string {
  return `Openings under ${formatLimit(maxOpeningMm, units)} ${SCOPE_PHRASES[appliesTo]}`;
}

export function describeRuleFigures(rule: CodeRule, units: Units): LabeledValue[] {
  const opening = { label: 'Opening limit', value: formatLimit(rule.maxOpeningMm, units) };
  return rule.triangleLimitMm === null || rule.appliesTo === 'flat'
    ? [opening]
    : [opening, { label: 'Stair triangle limit', value: formatLimit(rule.triangleLimitMm, units) }];
}

/** One paragraph for each thing that the rule checks or notes. */
export function explainRule(rule: CodeRule, units: Units): string[] {
  const limit = formatLimit(rule.maxOpeningMm, units);
  const paragraphs = [
    `Every opening must be under ${limit}, measured level at its widest. A gap of exactly ${limit} fails.`,
    SCOPE_SENTENCES[rule.appliesTo],
  ];
  if (rule.appliesTo !== 'flat') paragraphs.push(explainTriangle(rule, units));
  if (rule.handrail) {
    const { minHeightMm, maxHeightMm, citation } = rule.handrail;
    const range = `${formatLimit(minHeightMm, units)} to ${formatLimit(maxHeightMm, units)}`;
    paragraphs.push(
      `A stair handrail goes ${range} above the nosings (${citation}). Its height is not checked here.`,
    );
  }
  return paragraphs;
}

function explainTriangle({ triangleLimitMm, triangleCitation }: CodeRule, units: Units): string {
  if (triangleLimitMm === null) return 'The triangle under a stair’s bottom rail is not checked.';
  const citation = triangleCitation ? ` (${triangleCitation})` : '';
  return (
    `Stair guard triangle: the opening between riser, tread and bottom rail must stop a ${formatLimit(triangleLimitMm, units)} ball${citation}. ` +
    'It is checked on stairs with closed risers once you enter the rise, tread and bottom rail clearance.'
  );
}
