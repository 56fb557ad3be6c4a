import { useQuery } from '@tanstack/react-query';

import { countAllData } from '@/lib/database/deleteAllData';
import { useDatabase } from '@/providers/DatabaseProvider';

export function useDataCounts() {
  const database = useDatabase();
  return useQuery({ queryKey: ['dataCounts'], queryFn: () => countAllData(database) });
}
