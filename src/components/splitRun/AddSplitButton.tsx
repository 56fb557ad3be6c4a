import { useDialogs } from '@/hooks/useDialogs';
import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import { useSettings } from '@/hooks/useSettings';
import type { SplitForm } from '@/hooks/useSplitForm';
import type { PendingEvaluation } from '@/lib/draft/describePending';
import type { SectionFields } from '@/lib/jobs/types';
import { describeSplit } from '@/lib/messages/describeSplit';
import { formatCount } from '@/lib/messages/formatCount';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { Button } from '../ui/Button';

interface AddSplitButtonProps {
  form: SplitForm;
  isSaving: boolean;
  onAdd: (fields: SectionFields) => void;
}

/** Passes a valid split's section to `onAdd`, and otherwise takes the user to the field at fault. */
export function AddSplitButton({ form, isSaving, onAdd }: AddSplitButtonProps) {
  const { evaluation, bayEditor, draft } = form;
  const format = useSettings();
  const { activateField } = useKeypadStore().getState();
  const { showMessage } = useDialogs();
  const shape = useIsKeypadOpen() ? 'pill' : 'block';

  function showBayError(bay: PendingEvaluation) {
    const isWidthField = bay.field === 'balusterWidth' || bay.field === 'narrowestWidth';
    if (isWidthField && bayEditor.draft.styleId === null) activateField(bay.field);
    else if (bay.state === 'invalid') {
      showMessage('No baluster layout for these bays', bay.errors[bay.field]);
    }
  }

  function submitSplit() {
    if (evaluation.state !== 'valid') {
      form.flagEmptyFields();
      return activateField(evaluation.field);
    }
    if (bayEditor.evaluation.state !== 'valid') return showBayError(bayEditor.evaluation);
    if (form.labelError !== undefined) return form.labelRef.current?.focus();
    onAdd({
      ...bayEditor.evaluation.spec,
      label: draft.label,
      quantity: evaluation.split.bayCount,
      balusterHeightMm: form.balusterHeightMm,
      postCount: null,
      notes: describeSplit(evaluation, format).notes,
    });
  }

  const bays = evaluation.state === 'valid' ? formatCount(evaluation.split.bayCount, 'bay') : null;
  return (
    <Button
      label={bays === null ? 'Add to project' : `Add ${bays} to project`}
      shape={shape}
      isBusy={isSaving}
      onPress={submitSplit}
    />
  );
}
