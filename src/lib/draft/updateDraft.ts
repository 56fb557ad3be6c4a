import { selectRuleId } from '../catalog/selectRule';
import type { Catalog } from '../catalog/types';
import { getRailType } from '../layout/inputs';
import { getSizeFields } from './createDraftFromSpec';
import type { LayoutDraft } from './layoutDraft';

/** Every value that the automatic count depends on, as one comparable string. */
function getCountKey(draft: LayoutDraft): string {
  return JSON.stringify([
    draft.kind,
    draft.runMode,
    draft.runAxis,
    draft.runLength,
    draft.runMode === 'centerToCenter' && draft.postWidth,
    draft.rise,
    draft.tread,
    draft.angle,
    draft.fixedOnCenter,
    draft.balusterWidth,
    draft.narrowestWidth,
    draft.codeRuleId,
  ]);
}

/**
 * Makes the draft agree with the catalog. The width fields mirror the style, so a deleted style
 * leaves its dimensions as a custom width, and the rule is one that covers the rail type.
 */
export function reconcileDraft(
  draft: LayoutDraft,
  catalog: Catalog,
  fallbackRuleIds: string[],
): LayoutDraft {
  const style = catalog.styles.find(({ id }) => id === draft.styleId);
  return {
    ...draft,
    ...(style ? getSizeFields(style) : { styleId: null }),
    codeRuleId: selectRuleId(catalog, getRailType(draft.kind), [
      draft.codeRuleId,
      ...fallbackRuleIds,
    ]),
  };
}

/**
 * Applies an edit to a reconciled draft. An edit that can change the automatic count drops the
 * manual one.
 */
export function updateDraft(
  draft: LayoutDraft,
  changes: Partial<LayoutDraft>,
  catalog: Catalog,
  fallbackRuleIds: string[],
): LayoutDraft {
  const nextDraft = reconcileDraft({ ...draft, ...changes }, catalog, fallbackRuleIds);
  const isSameCount = getCountKey(nextDraft) === getCountKey(draft);
  return isSameCount ? nextDraft : { ...nextDraft, overrideCount: null };
}
