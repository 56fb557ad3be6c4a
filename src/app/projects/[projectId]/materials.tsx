import { useLocalSearchParams } from 'expo-router';

import { ProjectMaterials } from '@/components/materials/ProjectMaterials';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectWithSections } from '@/hooks/useProjectWithSections';

export default function ProjectMaterialsScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectWithSections(projectId);
  return (
    <QueryScreen query={query} recordName="Project" presentation="stack">
      {(data) => <ProjectMaterials {...data} />}
    </QueryScreen>
  );
}
