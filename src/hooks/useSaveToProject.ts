import type { LayoutSpec } from '@/lib/catalog/types';
import { createProjectWithSection, createSection, listSections } from '@/lib/database/sections';
import type { Database } from '@/lib/database/types';
import { getDefaultLabel } from '@/lib/jobs/getDefaultLabel';
import type { SavedSection } from '@/lib/jobs/types';

import type { Destination } from './useProjectChooser';
import { useWrite } from './useWrite';

/** An empty `label` selects the default label of the destination. */
async function saveToProject(
  database: Database,
  { kind, project }: Destination,
  spec: LayoutSpec,
  label: string,
): Promise<SavedSection> {
  const sections = kind === 'existing' ? await listSections(database, project.id) : [];
  const fields = {
    ...spec,
    label: label || getDefaultLabel(sections.map((section) => section.label)),
    quantity: 1,
    balusterHeightMm: null,
    postCount: null,
    notes: '',
  };
  return kind === 'existing'
    ? createSection(database, project.id, fields)
    : createProjectWithSection(database, project, fields);
}

export function useSaveToProject() {
  return useWrite(saveToProject, { isSingleUse: true });
}
