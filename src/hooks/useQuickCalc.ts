import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { createDefaultDraft, type LayoutDraft } from '@/lib/draft/layoutDraft';
import { writeStoredDraft } from '@/lib/draft/storedDraft';
import { updateDraft } from '@/lib/draft/updateDraft';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { useQuickCalcStore } from '@/providers/QuickCalcProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useCatalog } from './useCatalog';
import { useDialogs } from './useDialogs';
import { useFallbackRuleIds } from './useFallbackRuleIds';
import { type LayoutEditor, useLayoutEditor } from './useLayoutEditor';
import { useSettings } from './useSettings';

function useSaveDraft(): (draft: LayoutDraft) => void {
  const store = useQuickCalcStore();
  const { keyValueStore } = useServices();
  const { showToast } = useDialogs();

  return function saveDraft(draft) {
    store.setState({ draft });
    writeStoredDraft(keyValueStore, draft).catch((error) => showToast(describeSaveError(error)));
  };
}

export function useQuickCalc(): LayoutEditor {
  const { defaultCodeRuleId } = useSettings();
  const storedDraft = useStore(useQuickCalcStore(), (state) => state.draft);
  const defaultDraft = useMemo(() => createDefaultDraft(defaultCodeRuleId), [defaultCodeRuleId]);
  return useLayoutEditor(storedDraft ?? defaultDraft, useSaveDraft());
}

/** Carries an edited style or a changed default rule into the stored draft. Mount it once. */
export function useQuickCalcSync(): void {
  const store = useQuickCalcStore();
  const catalog = useCatalog();
  const { defaultCodeRuleId } = useSettings();
  const fallbackRuleIds = useFallbackRuleIds();
  const saveDraft = useSaveDraft();
  const previousRuleId = useRef(defaultCodeRuleId);

  const syncDraft = useEffectEvent(() => {
    const { draft } = store.getState();
    const changes =
      previousRuleId.current === defaultCodeRuleId ? {} : { codeRuleId: defaultCodeRuleId };
    previousRuleId.current = defaultCodeRuleId;
    if (draft) saveDraft(updateDraft(draft, changes, catalog, fallbackRuleIds));
  });
  useEffect(() => syncDraft(), [catalog, defaultCodeRuleId]);
}
