import { useQuery } from '@tanstack/react-query';

import { readProject } from '@/lib/database/projects';
import { listSections } from '@/lib/database/sections';
import type { SqlReader } from '@/lib/database/types';
import type { Project, SavedSection } from '@/lib/jobs/types';
import { useDatabase } from '@/providers/DatabaseProvider';

export interface ProjectWithSections {
  project: Project;
  sections: SavedSection[];
}

async function readProjectWithSections(
  reader: SqlReader,
  projectId: string,
): Promise<ProjectWithSections | null> {
  const project = await readProject(reader, projectId);
  return project && { project, sections: await listSections(reader, projectId) };
}

export function useProjectWithSections(projectId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['projectWithSections', projectId],
    queryFn: () => database.read((reader) => readProjectWithSections(reader, projectId)),
  });
}
