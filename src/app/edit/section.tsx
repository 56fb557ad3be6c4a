import { useLocalSearchParams } from 'expo-router';

import { NewSectionEditor } from '@/components/section/NewSectionEditor';
import { NewSectionGate } from '@/components/section/NewSectionGate';
import { SavedSectionEditor } from '@/components/section/SavedSectionEditor';

export default function SectionEditorScreen() {
  const { projectId = '', sectionId } = useLocalSearchParams<{
    projectId?: string;
    sectionId?: string;
  }>();

  if (sectionId !== undefined) return <SavedSectionEditor key={sectionId} sectionId={sectionId} />;
  return (
    <NewSectionGate key={projectId} projectId={projectId}>
      {(data) => <NewSectionEditor {...data} />}
    </NewSectionGate>
  );
}
