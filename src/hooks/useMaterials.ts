import { useMemo } from 'react';

import type { SectionFields } from '@/lib/jobs/types';
import { calculateBillOfMaterials } from '@/lib/materials/calculateBillOfMaterials';
import { describeMaterials } from '@/lib/messages/describeMaterials';

import { useCatalog } from './useCatalog';
import { useSettings } from './useSettings';

export function useMaterials(sections: SectionFields[]) {
  const catalog = useCatalog();
  const format = useSettings();
  return useMemo(() => {
    const bill = calculateBillOfMaterials(sections, catalog);
    return { bill, description: describeMaterials(bill, format) };
  }, [sections, catalog, format]);
}
