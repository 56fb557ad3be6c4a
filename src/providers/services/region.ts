import { getLocales } from 'expo-localization';

import type { Region } from '@/lib/settings/types';

export function getRegion(): Region {
  const [{ regionCode, measurementSystem }] = getLocales();
  // The `uk` system keeps miles and pints, but UK builders work in millimetres.
  return { regionCode, isMetric: measurementSystem === 'metric' || measurementSystem === 'uk' };
}
