import type { Settings } from '@/lib/settings/types';
import { useAppData } from '@/providers/AppDataProvider';

/** The result is also a `LengthFormat`. */
export function useSettings(): Settings {
  return useAppData().settings;
}
