import { useDialogs } from '@/hooks/useDialogs';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { useSplitForm } from '@/hooks/useSplitForm';
import { useWrite } from '@/hooks/useWrite';
import { createSection } from '@/lib/database/sections';
import type { SectionFields } from '@/lib/jobs/types';

import { CatalogFields } from '../layoutForm/CatalogFields';
import { LabelField } from '../section/LabelField';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AddSplitButton } from './AddSplitButton';
import { KeypadSplit } from './KeypadSplit';
import { PostMarks } from './PostMarks';
import { SplitFields } from './SplitFields';
import { SplitResultCard } from './SplitResultCard';

export function SplitRunEditor({ project, sections }: ProjectWithSections) {
  const form = useSplitForm(sections);
  const { draft, evaluation, labelRef, labelError, changeDraft } = form;
  const { runWrite, isPending } = useWrite(createSection, { isSingleUse: true });
  const releaseGuard = useDiscardGuard(form.isEdited);
  const { showToast } = useDialogs();
  const goBack = useGoBack();

  async function addAndClose(fields: SectionFields) {
    const result = await runWrite(project.id, fields);
    if (!result.ok) return;
    releaseGuard();
    showToast(`Added “${result.value.label}”`);
    goBack();
  }

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title="Split a long run" />}
      initialField="overallLength"
      keypadSummary={<KeypadSplit evaluation={evaluation} />}
      footer={<AddSplitButton form={form} isSaving={isPending} onAdd={addAndClose} />}
    >
      <SplitResultCard form={form} />
      <SplitFields form={form} />
      <CatalogFields editor={form.bayEditor} />
      <LabelField
        ref={labelRef}
        value={draft.label}
        error={labelError}
        selectTextOnFocus
        onChangeText={(label) => changeDraft({ label })}
      />
      {evaluation.state === 'valid' && <PostMarks split={evaluation} />}
    </Screen>
  );
}
