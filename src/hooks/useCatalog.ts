import type { Catalog } from '@/lib/catalog/types';
import { useAppData } from '@/providers/AppDataProvider';

export function useCatalog(): Catalog {
  return useAppData().catalog;
}
