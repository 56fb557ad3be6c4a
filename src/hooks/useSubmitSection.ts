import { describePending, type PendingEvaluation } from '@/lib/draft/describePending';
import type { DetailsField } from '@/lib/draft/evaluateDetails';
import { isKeypadField } from '@/lib/draft/isKeypadField';
import type { SectionFields } from '@/lib/jobs/types';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { useDialogs } from './useDialogs';
import type { SectionForm } from './useSectionForm';

/**
 * Returns a function that passes a valid form's fields to `onValid`, and otherwise takes the user
 * to the field at fault. Call it inside the `Screen` that owns the keypad.
 */
export function useSubmitSection(form: SectionForm) {
  const { editor, detailsEvaluation } = form;
  const { activateField } = useKeypadStore().getState();
  const { showMessage } = useDialogs();

  function showLayoutError(evaluation: PendingEvaluation) {
    form.flagEmptyFields();
    if (isKeypadField(evaluation.field)) activateField(evaluation.field);
    else if (evaluation.state === 'invalid') {
      showMessage(describePending(evaluation), evaluation.errors[evaluation.field]);
    }
  }

  function showDetailsError(field: DetailsField) {
    if (field === 'label') form.labelRef.current?.focus();
    else if (field === 'notes') form.notesRef.current?.focus();
    else activateField(field);
  }

  return function submitSection(onValid: (fields: SectionFields) => void) {
    if (editor.evaluation.state !== 'valid') showLayoutError(editor.evaluation);
    else if (detailsEvaluation.state !== 'valid') showDetailsError(detailsEvaluation.field);
    else onValid({ ...editor.evaluation.spec, ...detailsEvaluation.details });
  };
}
