import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { readCatalog } from '@/lib/database/catalog';
import { readSettings } from '@/lib/database/settings';
import type { Database } from '@/lib/database/types';
import { STORAGE_KEYS } from '@/lib/storage/keys';
import type { AppData } from '@/providers/AppDataProvider';
import { useDatabaseState } from '@/providers/DatabaseProvider';
import { useQuickCalcStore } from '@/providers/QuickCalcProvider';
import type { Services } from '@/providers/services/types';
import { useServices } from '@/providers/ServicesProvider';
import { useWorksite } from '@/providers/WorksiteProvider';

import { useAppFonts } from './useAppFonts';

type Startup =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'ready'; data: AppData };

async function readAppData(database: Database, services: Services): Promise<AppData> {
  const [settings, catalog, acceptedAt] = await Promise.all([
    readSettings(database, services.getRegion()),
    readCatalog(database),
    services.keyValueStore.getItem(STORAGE_KEYS.disclaimerAcceptedAt),
  ]);
  return { settings, catalog, isDisclaimerAccepted: acceptedAt !== null };
}

export function useStartup(): Startup {
  const services = useServices();
  const connection = useDatabaseState();
  const areFontsLoaded = useAppFonts();
  const isWorksiteLoaded = useWorksite().isLoaded;
  const isDraftLoaded = useStore(useQuickCalcStore(), (state) => state.isLoaded);
  const { data, error, refetch } = useQuery({
    queryKey: ['appData'],
    queryFn:
      connection.status === 'ready' ? () => readAppData(connection.database, services) : skipToken,
  });

  if (!areFontsLoaded || !isWorksiteLoaded || !isDraftLoaded) return { status: 'loading' };
  if (data) return { status: 'ready', data };
  if (connection.status === 'error') return connection;
  if (error) return { status: 'error', error, retry: () => void refetch() };
  return { status: 'loading' };
}
