import * as z from 'zod/mini';

import type { MarksDescription } from '../messages/types';
import { STORAGE_KEYS } from '../storage/keys';
import type { KeyValueStore } from '../storage/types';

const markingPositionSchema = z.object({
  /** Null stands for Quick Calc. */
  sectionId: z.nullable(z.string()),
  index: z.int().check(z.nonnegative()),
  marksKey: z.string(),
});

export type MarkingPosition = z.infer<typeof markingPositionSchema>;

/** Two descriptions have equal keys when their reference, origin and marks are equal. */
export function getMarksKey({ referenceLabel, originLabel, marks }: MarksDescription): string {
  return [referenceLabel, originLabel, ...marks.map(({ text }) => text)].join('|');
}

/** Rejects when the stored text is not a position. */
export async function readMarkingPosition(store: KeyValueStore): Promise<MarkingPosition | null> {
  const text = await store.getItem(STORAGE_KEYS.markingPosition);
  return text === null ? null : markingPositionSchema.parse(JSON.parse(text));
}

/** A null `position` removes the stored one. */
export function writeMarkingPosition(
  store: KeyValueStore,
  position: MarkingPosition | null,
): Promise<void> {
  return position
    ? store.setItem(STORAGE_KEYS.markingPosition, JSON.stringify(position))
    : store.removeItem(STORAGE_KEYS.markingPosition);
}
