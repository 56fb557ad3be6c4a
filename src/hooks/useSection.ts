import { useQuery } from '@tanstack/react-query';

import { readSection } from '@/lib/database/sections';
import { useDatabase } from '@/providers/DatabaseProvider';

export function useSection(sectionId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['section', sectionId],
    queryFn: () => readSection(database, sectionId),
  });
}
