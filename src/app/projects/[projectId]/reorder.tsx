import { useLocalSearchParams } from 'expo-router';

import { SectionReorder } from '@/components/project/SectionReorder';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectWithSections } from '@/hooks/useProjectWithSections';

export default function SectionReorderScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectWithSections(projectId);
  return (
    <QueryScreen query={query} recordName="Project" presentation="stack">
      {(data) => <SectionReorder {...data} />}
    </QueryScreen>
  );
}
