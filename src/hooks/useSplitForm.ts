import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { getSplitErrors } from '@/lib/draft/evaluateSplitDraft';
import { createSplitDraft, type SplitDraft } from '@/lib/draft/splitDraft';
import { sectionDetailsSchema } from '@/lib/jobs/sectionSchema';
import type { SectionFields } from '@/lib/jobs/types';
import { planSplit } from '@/lib/split/planSplit';

import { useCatalog } from './useCatalog';
import { type LayoutEditor, useLayoutEditor } from './useLayoutEditor';
import { useSettings } from './useSettings';

export type SplitForm = ReturnType<typeof useSplitForm>;

/** The state of Split a long run, for a project that has `sections`. */
export function useSplitForm(sections: SectionFields[]) {
  const catalog = useCatalog();
  const settings = useSettings();
  const [initialDraft] = useState(() => createSplitDraft(sections, settings.defaultCodeRuleId));
  const [draft, setDraft] = useState(initialDraft);
  const [areEmptyFieldsErrors, setEmptyFieldsErrors] = useState(false);
  const labelRef = useRef<Pick<TextInput, 'focus'>>(null);
  const changeDraft = (changes: Partial<SplitDraft>) => setDraft({ ...draft, ...changes });
  /** A manual count applies to one bay length, so a change to the run drops it. */
  const changeRun = (changes: Partial<SplitDraft>) =>
    changeDraft({
      ...changes,
      layout: { ...draft.layout, ...changes.layout, overrideCount: null },
    });

  const { draft: layout, applyChanges } = useLayoutEditor(draft.layout, (nextLayout) =>
    changeDraft({ layout: nextLayout }),
  );
  const { evaluation, bay } = useMemo(
    () => planSplit({ ...draft, layout }, catalog, settings),
    [draft, layout, catalog, settings],
  );
  /** Its evaluation is that of one bay. */
  const bayEditor: LayoutEditor = { draft: layout, evaluation: bay, applyChanges };

  return {
    draft,
    evaluation,
    errors: getSplitErrors(evaluation, areEmptyFieldsErrors),
    bayEditor,
    balusterHeightMm: sections.at(-1)?.balusterHeightMm ?? null,
    labelRef,
    labelError: sectionDetailsSchema.shape.label.safeParse(draft.label).error?.issues[0]?.message,
    isEdited: draft !== initialDraft,
    changeDraft,
    changeRun,
    flagEmptyFields: () => setEmptyFieldsErrors(true),
  };
}
