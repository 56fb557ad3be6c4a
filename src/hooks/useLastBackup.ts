import { useQuery } from '@tanstack/react-query';

import { readLastBackup } from '@/lib/database/lastBackup';
import { useDatabase } from '@/providers/DatabaseProvider';

export function useLastBackup() {
  const database = useDatabase();
  return useQuery({ queryKey: ['lastBackup'], queryFn: () => readLastBackup(database) });
}
