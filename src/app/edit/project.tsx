import { useLocalSearchParams } from 'expo-router';

import { ProjectEditor } from '@/components/project/ProjectEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProject } from '@/hooks/useProject';

export default function ProjectEditorScreen() {
  const { projectId, clientName } = useLocalSearchParams<{
    projectId?: string;
    clientName?: string;
  }>();
  return projectId === undefined ? (
    <ProjectEditor initialFields={{ clientName }} />
  ) : (
    <SavedProjectEditor projectId={projectId} />
  );
}

function SavedProjectEditor({ projectId }: { projectId: string }) {
  return (
    <QueryScreen query={useProject(projectId)} recordName="Project" presentation="modal">
      {(project) => <ProjectEditor projectId={projectId} initialFields={project} />}
    </QueryScreen>
  );
}
