import { useMemo } from 'react';

import { type DraftEvaluation, evaluateDraft } from '@/lib/draft/evaluateDraft';
import type { LayoutDraft } from '@/lib/draft/layoutDraft';
import { reconcileDraft, updateDraft } from '@/lib/draft/updateDraft';

import { useCatalog } from './useCatalog';
import { useFallbackRuleIds } from './useFallbackRuleIds';
import { useSettings } from './useSettings';

/** The controlled state that the layout form, the result card and the tape marks share. */
export interface LayoutEditor {
  draft: LayoutDraft;
  evaluation: DraftEvaluation;
  applyChanges: (changes: Partial<LayoutDraft>) => void;
}

export function useLayoutEditor(
  value: LayoutDraft,
  onChange: (draft: LayoutDraft) => void,
): LayoutEditor {
  const catalog = useCatalog();
  const settings = useSettings();
  const fallbackRuleIds = useFallbackRuleIds();

  const draft = useMemo(
    () => reconcileDraft(value, catalog, fallbackRuleIds),
    [value, catalog, fallbackRuleIds],
  );
  const evaluation = useMemo(
    () => evaluateDraft(draft, catalog, settings),
    [draft, catalog, settings],
  );

  return {
    draft,
    evaluation,
    applyChanges: (changes) => onChange(updateDraft(draft, changes, catalog, fallbackRuleIds)),
  };
}
