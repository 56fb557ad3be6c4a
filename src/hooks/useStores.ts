import type { Stores } from '@/lib/database/types';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/ServicesProvider';

/** For work that spans the database, the files and the key-value store. */
export function useStores(): Stores {
  const { files, keyValueStore } = useServices();
  return { database: useDatabase(), files, keyValueStore };
}
