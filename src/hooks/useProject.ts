import { useQuery } from '@tanstack/react-query';

import { readProject } from '@/lib/database/projects';
import { useDatabase } from '@/providers/DatabaseProvider';

export function useProject(projectId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['project', projectId],
    queryFn: () => readProject(database, projectId),
  });
}
