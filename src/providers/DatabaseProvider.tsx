import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { openDatabase } from '@/lib/database/openDatabase';
import type { Database } from '@/lib/database/types';

import { createRequiredContext } from './createRequiredContext';
import type { Services } from './services/types';
import { useServices } from './ServicesProvider';

type DatabaseState =
  | { status: 'opening' }
  | { status: 'ready'; database: Database }
  | { status: 'error'; error: unknown };

const [DatabaseContext, useDatabaseState] = createRequiredContext<
  DatabaseState & { retry: () => void }
>('DatabaseProvider');

export { useDatabaseState };

async function connectDatabase(services: Services): Promise<DatabaseState> {
  try {
    const connection = await services.openDatabase();
    const environment = { createId: services.createId, getTime: Date.now };
    return { status: 'ready', database: await openDatabase(connection, environment) };
  } catch (error) {
    return { status: 'error', error };
  }
}

export function DatabaseProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<DatabaseState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (isOpening) void connectDatabase(services).then(setState);
  }, [isOpening, services]);

  const value = useMemo(
    () => ({ ...state, retry: () => setState({ status: 'opening' }) }),
    [state],
  );
  return <DatabaseContext value={value}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  const state = useDatabaseState();
  if (state.status !== 'ready') {
    throw new Error(`useDatabase requires status "ready", but status is "${state.status}"`);
  }
  return state.database;
}
