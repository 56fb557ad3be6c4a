import { openDatabase } from '@/lib/database/openDatabase';

import { createFakeServices } from './fakeServices';

/** Opens the storage of `services`, so that a test can fill it before `renderApp` and read it after. */
export async function openStores(services = createFakeServices()) {
  const environment = { createId: services.createId, getTime: Date.now };
  const database = await openDatabase(await services.openDatabase(), environment);
  return { services, database, files: services.files, keyValueStore: services.keyValueStore };
}
