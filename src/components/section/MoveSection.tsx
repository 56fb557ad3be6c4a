import { useState } from 'react';

import { useDialogs } from '@/hooks/useDialogs';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useProject } from '@/hooks/useProject';
import { type Destination, useProjectChooser } from '@/hooks/useProjectChooser';
import { useWrite } from '@/hooks/useWrite';
import { moveSection, moveSectionToNewProject } from '@/lib/database/sections';
import type { Database } from '@/lib/database/types';
import type { SavedSection } from '@/lib/jobs/types';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ProjectChooserScreen } from './ProjectChooserScreen';

function moveToDestination(database: Database, sectionId: string, { kind, project }: Destination) {
  return kind === 'existing'
    ? moveSection(database, sectionId, project.id)
    : moveSectionToNewProject(database, sectionId, project);
}

export function MoveSection({ section }: { section: SavedSection }) {
  // Read once, so that the screen does not change between the move and closing.
  const [sourceProjectId] = useState(section.projectId);
  const sourceProject = useProject(sourceProjectId).data;
  const chooser = useProjectChooser(sourceProjectId);
  const { runWrite, isPending } = useWrite(moveToDestination, { isSingleUse: true });
  const releaseGuard = useDiscardGuard(chooser.isEdited);
  const { showToast } = useDialogs();
  const goBack = useGoBack();

  async function moveAndClose(destination: Destination) {
    const result = await runWrite(section.id, destination);
    if (!result.ok) return;
    releaseGuard();
    showToast(`Moved to “${destination.project.name}”`);
    goBack();
  }

  return (
    <ProjectChooserScreen
      title="Move section"
      createLabel="Create project and move"
      chooser={chooser}
      isBusy={isPending}
      onChoose={moveAndClose}
    >
      <ListGroup>
        <ListRow
          icon="arrow-redo-outline"
          title={section.label}
          detail={sourceProject ? `From ${sourceProject.name}` : undefined}
        />
      </ListGroup>
    </ProjectChooserScreen>
  );
}
