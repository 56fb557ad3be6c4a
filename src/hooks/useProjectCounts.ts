import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { countProjects } from '@/lib/database/projectList';
import type { ProjectFilter } from '@/lib/jobs/types';
import { useDatabase } from '@/providers/DatabaseProvider';

export interface ProjectCounts {
  activeCount: number;
  archivedCount: number;
}

export function useProjectCounts(filter: Omit<ProjectFilter, 'isArchived'> = {}) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['projectCounts', filter],
    queryFn: () =>
      database.read(async (reader): Promise<ProjectCounts> => ({
        activeCount: await countProjects(reader, { ...filter, isArchived: false }),
        archivedCount: await countProjects(reader, { ...filter, isArchived: true }),
      })),
    placeholderData: keepPreviousData,
  });
}
