import { useQuery } from '@tanstack/react-query';

import { listUsages } from '@/lib/database/catalogUsage';
import type { CatalogReference } from '@/lib/jobs/types';
import { useDatabase } from '@/providers/DatabaseProvider';

/** The saved sections that use a style or a rule, archived projects included. */
export function useSectionUsages({ recordType, id }: CatalogReference) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['sectionUsages', recordType, id],
    queryFn: () => listUsages(database, { recordType, id }),
  });
}
