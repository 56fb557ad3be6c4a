import { useQuery } from '@tanstack/react-query';

import { countProjects } from '@/lib/database/projectList';
import { useDatabase } from '@/providers/DatabaseProvider';

export interface ProjectCounts {
  activeCount: number;
  archivedCount: number;
}

/** Counts the projects of one client, or of all clients without `clientName`. */
export function useProjectCounts(clientName?: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['projectCounts', clientName],
    queryFn: (): Promise<ProjectCounts> =>
      database.read(async (reader) => ({
        activeCount: await countProjects(reader, { clientName, isArchived: false }),
        archivedCount: await countProjects(reader, { clientName, isArchived: true }),
      })),
  });
}
