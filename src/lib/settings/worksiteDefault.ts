import { STORAGE_KEYS } from '../storage/keys';
import type { KeyValueStore } from '../storage/types';

/** Resolves to null when the user has not chosen. */
export async function readWorksiteDefault(store: KeyValueStore): Promise<boolean | null> {
  const value = await store.getItem(STORAGE_KEYS.worksiteDefault);
  return value === null ? null : value === 'true';
}

export function writeWorksiteDefault(store: KeyValueStore, isEnabled: boolean): Promise<void> {
  return store.setItem(STORAGE_KEYS.worksiteDefault, String(isEnabled));
}
