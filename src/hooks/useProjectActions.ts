import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import {
  archiveProject,
  deleteProject,
  duplicateProject,
  unarchiveProject,
} from '@/lib/database/projects';
import type { ProjectSummary } from '@/lib/jobs/types';
import { describeProjectDeletion } from '@/lib/messages/describeProject';
import type { MenuItem } from '@/providers/DialogProvider';

import { useDialogs } from './useDialogs';
import { useWrite } from './useWrite';

type TargetProject = Pick<ProjectSummary, 'id' | 'name' | 'archivedAt' | 'sectionCount'>;

export type ProjectActions = ReturnType<typeof useProjectActions>;

export function useProjectActions({ onDeleted }: { onDeleted?: () => void } = {}) {
  const router = useRouter();
  const { requestConfirmation, showMenu, showToast } = useDialogs();
  const duplication = useWrite(duplicateProject);
  const archiving = useWrite(archiveProject);
  const unarchiving = useWrite(unarchiveProject);
  const deletion = useWrite(deleteProject);

  function openProject(projectId: string) {
    Keyboard.dismiss();
    router.navigate({ pathname: '/projects/[projectId]', params: { projectId } });
  }

  function editProject(projectId: string) {
    router.navigate({ pathname: '/edit/project', params: { projectId } });
  }

  async function duplicateAndOpenProject({ id }: TargetProject) {
    const result = await duplication.runWrite(id);
    if (!result.ok) return;
    showToast(`Added “${result.value.name}”`);
    openProject(result.value.id);
  }

  async function toggleArchived({ id, name, archivedAt }: TargetProject) {
    const isActive = archivedAt === null;
    const result = await (isActive ? archiving : unarchiving).runWrite(id);
    if (result.ok) showToast(`${isActive ? 'Archived' : 'Unarchived'} “${name}”`);
  }

  async function confirmAndDeleteProject({ id, name, sectionCount }: TargetProject) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: describeProjectDeletion(sectionCount),
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await deletion.runWrite(id);
    if (!result.ok) return;
    showToast(`Deleted “${name}”`);
    onDeleted?.();
  }

  /** `leadingItem` goes above the items that every project menu has. */
  function showProjectMenu(project: TargetProject, leadingItem: MenuItem) {
    showMenu(project.name, [
      leadingItem,
      {
        label: 'Duplicate project',
        icon: 'copy-outline',
        onSelect: () => duplicateAndOpenProject(project),
      },
      {
        label: project.archivedAt === null ? 'Archive project' : 'Unarchive project',
        icon: 'archive-outline',
        onSelect: () => toggleArchived(project),
      },
      {
        label: 'Delete project',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => confirmAndDeleteProject(project),
      },
    ]);
  }

  return { openProject, editProject, toggleArchived, confirmAndDeleteProject, showProjectMenu };
}
