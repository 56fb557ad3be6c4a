import { useRouter } from 'expo-router';

import { deleteSection, duplicateSection } from '@/lib/database/sections';
import type { SavedSection } from '@/lib/jobs/types';

import { useDialogs } from './useDialogs';
import { useWrite } from './useWrite';

interface SectionMenuOptions {
  onDeleted?: () => void;
}

export function useSectionMenu(): (section: SavedSection, options?: SectionMenuOptions) => void {
  const router = useRouter();
  const { requestConfirmation, showMenu, showToast } = useDialogs();
  const duplication = useWrite(duplicateSection);
  const deletion = useWrite(deleteSection);

  async function copySection({ id }: SavedSection) {
    const result = await duplication.runWrite(id);
    if (result.ok) showToast(`Added “${result.value.label}”`);
  }

  async function confirmAndDeleteSection({ id, label }: SavedSection, onDeleted?: () => void) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${label}”?`,
      message: 'Its measurements, marks and notes will be deleted. This cannot be undone.',
      confirmLabel: 'Delete section',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await deletion.runWrite(id);
    if (!result.ok) return;
    showToast(`Deleted “${label}”`);
    onDeleted?.();
  }

  return function showSectionMenu(section, { onDeleted } = {}) {
    const params = { sectionId: section.id };
    showMenu(section.label, [
      {
        label: 'Edit section',
        icon: 'create-outline',
        onSelect: () => router.navigate({ pathname: '/edit/section', params }),
      },
      { label: 'Duplicate section', icon: 'copy-outline', onSelect: () => copySection(section) },
      {
        label: 'Move to another project',
        icon: 'arrow-redo-outline',
        onSelect: () => router.navigate({ pathname: '/edit/move-section', params }),
      },
      {
        label: 'Delete section',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => confirmAndDeleteSection(section, onDeleted),
      },
    ]);
  };
}
