import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { describePending } from '@/lib/draft/describePending';
import { evaluateDetails } from '@/lib/draft/evaluateDetails';
import type { DraftEvaluation } from '@/lib/draft/evaluateDraft';
import type { DetailsDraft, SectionDraft } from '@/lib/draft/sectionDraft';

import { useLayoutEditor } from './useLayoutEditor';

export type SectionForm = ReturnType<typeof useSectionForm>;

function requireComplete(evaluation: DraftEvaluation): DraftEvaluation {
  if (evaluation.state !== 'incomplete') return evaluation;
  const { field } = evaluation;
  return { state: 'invalid', field, errors: { [field]: describePending(evaluation) } };
}

/** The state of the Section Editor. `createInitialDraft` is called once. */
export function useSectionForm(createInitialDraft: () => SectionDraft) {
  const [draft, setDraft] = useState(createInitialDraft);
  const [uneditedDraft, setUneditedDraft] = useState(draft);
  const [areEmptyFieldsErrors, setEmptyFieldsErrors] = useState(false);
  const labelRef = useRef<Pick<TextInput, 'focus'>>(null);
  const notesRef = useRef<Pick<TextInput, 'focus'>>(null);

  const editor = useLayoutEditor(draft.layout, (layout) => setDraft({ ...draft, layout }));
  const detailsEvaluation = evaluateDetails(draft.details);

  function resetForm(nextDraft: SectionDraft) {
    setDraft(nextDraft);
    setUneditedDraft(nextDraft);
    setEmptyFieldsErrors(false);
  }

  return {
    editor,
    /** For the fields: after `flagEmptyFields`, an empty required field has an error. */
    fieldEditor: areEmptyFieldsErrors
      ? { ...editor, evaluation: requireComplete(editor.evaluation) }
      : editor,
    details: draft.details,
    detailsEvaluation,
    detailErrors: detailsEvaluation.state === 'invalid' ? detailsEvaluation.errors : {},
    labelRef,
    notesRef,
    isEdited: draft !== uneditedDraft,
    changeDetails: (changes: Partial<DetailsDraft>) =>
      setDraft({ ...draft, details: { ...draft.details, ...changes } }),
    flagEmptyFields: () => setEmptyFieldsErrors(true),
    resetForm,
  };
}
