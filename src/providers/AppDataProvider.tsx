import type { PropsWithChildren } from 'react';

import type { Catalog } from '@/lib/catalog/types';
import type { Settings } from '@/lib/settings/types';

import { createRequiredContext } from './createRequiredContext';

/** What nearly every screen reads. It is loaded before the first screen, and refreshed by writes. */
export interface AppData {
  settings: Settings;
  catalog: Catalog;
  isDisclaimerAccepted: boolean;
}

const [AppDataContext, useAppData] = createRequiredContext<AppData>('AppDataProvider');

export { useAppData };

export function AppDataProvider({ data, children }: PropsWithChildren<{ data: AppData }>) {
  return <AppDataContext value={data}>{children}</AppDataContext>;
}
