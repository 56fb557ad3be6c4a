import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Catalog } from '@/lib/catalog/types';
import { readCatalog } from '@/lib/database/catalog';
import { useDatabase } from '@/providers/DatabaseProvider';

import { useCatalog } from './useCatalog';

/** One style or rule, built-in or custom. The data is null when `id` does not exist. */
export function useCatalogEntry<Key extends keyof Catalog>(
  catalogKey: Key,
  id: string,
): UseQueryResult<Catalog[Key][number] | null> {
  const database = useDatabase();
  const loadedCatalog = useCatalog();
  const findEntry = (catalog: Catalog) => catalog[catalogKey].find((entry) => entry.id === id);

  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => readCatalog(database),
    select: (catalog) => findEntry(catalog) ?? null,
    // Avoids a spinner. Right after a save the loaded catalog can lack the entry.
    placeholderData: findEntry(loadedCatalog) && loadedCatalog,
  });
}
