import { listSections } from '@/lib/database/sections';
import type { SectionFields } from '@/lib/jobs/types';

import { seedProject } from './jobBuilders';
import { renderApp } from './renderApp';
import { openStores } from './openStores';

/** Seeds "Back deck" with `sectionOverrides`, then opens the app at the URL that `getUrl` returns. */
export async function renderWithProject(
  getUrl,
  sectionOverrides: Partial<SectionFields>[] = [],
  stores?: Awaited<ReturnType<typeof openStores>>,
) {
  const { services, database } = stores ?? (await openStores());
  const { project, sections } = await seedProject(database, {}, sectionOverrides);
  const initialUrl = getUrl({ projectId: project.id, sectionId: sections[0]?.id });
  const app = await renderApp({ services, initialUrl });
  const readSections = () => listSections(database, project.id);
  return { ...app, database, project, sections, readSections };
}
