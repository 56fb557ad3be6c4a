import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useSection } from '@/hooks/useSection';
import { useSectionForm } from '@/hooks/useSectionForm';
import { useWrite } from '@/hooks/useWrite';
import { updateSection } from '@/lib/database/sections';
import { createSectionDraft } from '@/lib/draft/sectionDraft';
import type { SavedSection, SectionFields } from '@/lib/jobs/types';

import { KeypadResult } from '../result/KeypadResult';
import { Notice } from '../ui/Notice';
import { QueryScreen } from '../ui/QueryScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionEditorFooter } from './SectionEditorFooter';
import { SectionFormFields } from './SectionFormFields';

export function SavedSectionEditor({ sectionId }: { sectionId: string }) {
  return (
    <QueryScreen query={useSection(sectionId)} recordName="Section" presentation="modal">
      {(section) => <LoadedEditor section={section} />}
    </QueryScreen>
  );
}

function LoadedEditor({ section }: { section: SavedSection }) {
  const form = useSectionForm(() => createSectionDraft(section));
  const { runWrite, isPending } = useWrite(updateSection, { isSingleUse: true });
  const releaseGuard = useDiscardGuard(form.isEdited);
  const goBack = useGoBack();

  async function saveAndClose(fields: SectionFields) {
    const result = await runWrite(section.id, fields);
    if (!result.ok) return;
    releaseGuard();
    goBack();
  }

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title="Edit section" />}
      keypadSummary={<KeypadResult evaluation={form.editor.evaluation} />}
      footer={<SectionEditorFooter form={form} isSaving={isPending} onSave={saveAndClose} />}
    >
      {section.snapshot.reason === 'ruleNotApplicable' && (
        <Notice tone="warning">
          The saved code rule no longer covers this kind of rail, so another is selected. Check it
          before you save.
        </Notice>
      )}
      <SectionFormFields form={form} />
    </Screen>
  );
}
