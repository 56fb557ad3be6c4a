import { useState } from 'react';

import { useDialogs } from '@/hooks/useDialogs';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { useSectionForm } from '@/hooks/useSectionForm';
import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import { createSection } from '@/lib/database/sections';
import { createNextSectionDraft, getRunField } from '@/lib/draft/sectionDraft';
import type { SectionFields } from '@/lib/jobs/types';

import { KeypadResult } from '../result/KeypadResult';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SavedConfirmation } from './SavedConfirmation';
import { SectionEditorFooter } from './SectionEditorFooter';
import { SectionFormFields } from './SectionFormFields';

export function NewSectionEditor({ project, sections }: ProjectWithSections) {
  const { defaultCodeRuleId } = useSettings();
  const form = useSectionForm(() => createNextSectionDraft(sections, defaultCodeRuleId));
  const { runWrite, isPending } = useWrite(createSection);
  const releaseGuard = useDiscardGuard(form.isEdited);
  const goBack = useGoBack();
  const { showToast } = useDialogs();
  const [savedLabel, setSavedLabel] = useState<string | null>(null);
  const [isClosing, setClosing] = useState(false);

  async function saveAndClose(fields: SectionFields) {
    const result = await runWrite(project.id, fields);
    if (!result.ok) return;
    setClosing(true);
    releaseGuard();
    showToast(`Saved “${result.value.label}”`);
    goBack();
  }

  async function saveAndReset(fields: SectionFields) {
    const result = await runWrite(project.id, fields);
    if (!result.ok) return false;
    form.resetForm(createNextSectionDraft([...sections, result.value], defaultCodeRuleId));
    setSavedLabel(result.value.label);
    return true;
  }

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title="New section" />}
      initialField={getRunField(form.editor.draft)}
      keypadSummary={
        savedLabel === null || form.isEdited ? (
          <KeypadResult evaluation={form.editor.evaluation} />
        ) : (
          <SavedConfirmation label={savedLabel} />
        )
      }
      footer={
        <SectionEditorFooter
          form={form}
          isSaving={isPending || isClosing}
          onSave={saveAndClose}
          onSaveAndAdd={saveAndReset}
        />
      }
    >
      <SectionFormFields form={form} />
    </Screen>
  );
}
