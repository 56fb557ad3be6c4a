import { useMemo } from 'react';

import { evaluateSpec } from '@/lib/catalog/evaluateSpec';
import type { EvaluatedLayout, LayoutSpec } from '@/lib/catalog/types';

import { useCatalog } from './useCatalog';

/** Null when the section is invalid. */
export function useSectionLayout(section: LayoutSpec): EvaluatedLayout | null {
  const catalog = useCatalog();
  return useMemo(() => {
    const evaluation = evaluateSpec(section, catalog);
    return evaluation.ok ? evaluation.layout : null;
  }, [section, catalog]);
}
