import { useMemo } from 'react';

import { getRegionRuleId } from '@/lib/catalog/selectRule';
import { useServices } from '@/providers/ServicesProvider';

import { useSettings } from './useSettings';

/** The rules to select, in order, when a layout's rule is gone or does not cover its rail type. */
export function useFallbackRuleIds(): string[] {
  const { defaultCodeRuleId } = useSettings();
  const { getRegion } = useServices();
  return useMemo(
    () => [defaultCodeRuleId, getRegionRuleId(getRegion())],
    [defaultCodeRuleId, getRegion],
  );
}
