import { STORAGE_KEYS } from '../storage/keys';
import type { KeyValueStore } from '../storage/types';
import { type LayoutDraft, layoutDraftSchema } from './layoutDraft';

/** Rejects when the stored text is not a draft. */
export async function readStoredDraft(store: KeyValueStore): Promise<LayoutDraft | null> {
  const text = await store.getItem(STORAGE_KEYS.quickCalcDraft);
  return text === null ? null : layoutDraftSchema.parse(JSON.parse(text));
}

export function writeStoredDraft(store: KeyValueStore, draft: LayoutDraft): Promise<void> {
  return store.setItem(STORAGE_KEYS.quickCalcDraft, JSON.stringify(draft));
}
