import { useGoBack } from '@/hooks/useGoBack';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';

import { ExportButton } from '../project/ExportButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MaterialList } from './MaterialList';

export function ProjectMaterials({ project, sections }: ProjectWithSections) {
  const goBack = useGoBack();
  const hasSections = sections.length > 0;
  return (
    <Screen
      presentation="stack"
      header={<ScreenHeader exit="back" title="Bill of materials" />}
      footer={hasSections && <ExportButton projectId={project.id} />}
    >
      {hasSections ? (
        <MaterialList projectName={project.name} sections={sections} />
      ) : (
        <EmptyState
          icon="list-outline"
          title="Nothing to order yet"
          message="Add a section to this project to see its balusters, rails and posts."
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
