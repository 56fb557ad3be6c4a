import { useLocalSearchParams } from 'expo-router';

import { ProjectDetail } from '@/components/project/ProjectDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectWithSections } from '@/hooks/useProjectWithSections';

export default function ProjectDetailScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectWithSections(projectId);
  return (
    <QueryScreen query={query} recordName="Project" presentation="stack">
      {(data) => <ProjectDetail {...data} />}
    </QueryScreen>
  );
}
