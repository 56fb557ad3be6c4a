import type { Catalog } from '../catalog/types';
import { type DraftEvaluation, evaluateDraft } from '../draft/evaluateDraft';
import { evaluateSplitDraft, type PendingSplit } from '../draft/evaluateSplitDraft';
import { createBayDraft, type SplitDraft } from '../draft/splitDraft';
import { getPostMarks } from '../layout/getPostMarks';
import type { TapeMarks } from '../layout/getTapeMarks';
import { type RunSplit, type SplitInput, splitRun } from '../layout/splitRun';
import type { LengthFormat } from '../length/units';
import { describeSplitError } from '../messages/describeSplitError';

/** A split whose rounded post marks keep every bay and every baluster gap within its limit. */
export interface MarkedSplit {
  state: 'valid';
  input: SplitInput;
  split: RunSplit;
  postMarks: TapeMarks;
  /** Whether no tape step sufficed for the fewest bays. */
  hasExtraBay: boolean;
  /** Whether no tape step sufficed for the automatic baluster count. */
  hasExtraBaluster: boolean;
}

export interface SplitPlan {
  evaluation: MarkedSplit | PendingSplit;
  /** The layout of one bay. */
  bay: DraftEvaluation;
}

/** `draft.layout` must be reconciled. Its `overrideCount` is the lowest count to consider. */
export function planSplit(draft: SplitDraft, catalog: Catalog, format: LengthFormat): SplitPlan {
  const evaluateBay = (split: RunSplit | null, overrideCount: number | null) =>
    evaluateDraft({ ...createBayDraft(draft.layout, split), overrideCount }, catalog, format);

  const fewestBays = evaluateSplitDraft(draft, format);
  const evaluation =
    fewestBays.state === 'valid' ? fitBays(fewestBays.input, fewestBays.split, format) : fewestBays;
  if (evaluation.state !== 'valid') return { evaluation, bay: evaluateBay(null, null) };

  const { input, split } = evaluation;
  let bay = evaluateBay(split, draft.layout.overrideCount);
  let hasExtraBaluster = false;
  while (bay.state === 'valid' && bay.layout.result.kind === 'rail') {
    const { layout } = bay.layout.result;
    const postMarks = getPostMarks(split, { format, maxOpeningMm: input.maxOpeningMm, layout });
    if (postMarks) return { evaluation: { ...evaluation, postMarks, hasExtraBaluster }, bay };
    bay = evaluateBay(split, layout.balusterCount + 1);
    hasExtraBaluster = true;
  }
  return { evaluation, bay };
}

/** Adds bays to `split` until its rounded post marks leave none over `input.maxOpeningMm`. */
function fitBays(
  input: SplitInput,
  split: RunSplit,
  format: LengthFormat,
  hasExtraBay = false,
): MarkedSplit | PendingSplit {
  const postMarks = getPostMarks(split, { format, maxOpeningMm: input.maxOpeningMm, layout: null });
  if (postMarks) {
    return { state: 'valid', input, split, postMarks, hasExtraBay, hasExtraBaluster: false };
  }

  const result = splitRun(input, split.bayCount + 1);
  if (result.ok) return fitBays(input, result.split, format, true);
  const { field } = result.error;
  return { state: 'invalid', field, errors: { [field]: describeSplitError(result.error, format) } };
}
