import { ruleSchema } from '../jobs/catalogSchemas';
import { getCopyName } from '../jobs/getCopyName';
import type { RuleFields } from '../jobs/types';
import { createFieldReader } from './createFieldReader';
import { createLengthDraft, EMPTY_LENGTH, type LengthDraft } from './lengthDraft';
import { type EntryEvaluation, validateEntry } from './validateEntry';

/** The rule form as typed, under the keys of `RuleFields`. */
export interface RuleDraft {
  name: string;
  citation: string;
  appliesTo: RuleFields['appliesTo'];
  maxOpeningMm: LengthDraft;
  /** Empty turns the triangle check off. A rule for flat rails ignores it. */
  triangleLimitMm: LengthDraft;
  /** Empty selects `citation`. */
  triangleCitation: string;
}

export const EMPTY_RULE_DRAFT: RuleDraft = {
  name: '',
  citation: '',
  appliesTo: 'both',
  maxOpeningMm: EMPTY_LENGTH,
  triangleLimitMm: EMPTY_LENGTH,
  triangleCitation: '',
};

export function createRuleDraft(rule: RuleFields): RuleDraft {
  return {
    name: rule.name,
    citation: rule.citation,
    appliesTo: rule.appliesTo,
    maxOpeningMm: createLengthDraft(rule.maxOpeningMm),
    triangleLimitMm: createLengthDraft(rule.triangleLimitMm),
    triangleCitation: rule.triangleCitation ?? '',
  };
}

export function createRuleCopyDraft(rule: RuleFields): RuleDraft {
  return createRuleDraft({ ...rule, name: getCopyName(rule.name, 'copy') });
}

export function evaluateRuleDraft(draft: RuleDraft): EntryEvaluation<RuleFields> {
  const reader = createFieldReader<keyof RuleDraft>();
  const triangleLimitMm =
    draft.appliesTo === 'flat'
      ? null
      : reader.readOptionalLength('triangleLimitMm', draft.triangleLimitMm);
  const hasTriangleCitation = triangleLimitMm !== null && draft.triangleCitation.trim() !== '';

  const fields: RuleFields = {
    ...draft,
    maxOpeningMm: reader.readLength('maxOpeningMm', draft.maxOpeningMm),
    triangleLimitMm,
    triangleCitation: hasTriangleCitation ? draft.triangleCitation : null,
  };
  return validateEntry(ruleSchema, fields, reader);
}
