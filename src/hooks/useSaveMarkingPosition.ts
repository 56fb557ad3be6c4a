import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import {
  getMarksKey,
  type MarkingPosition,
  writeMarkingPosition,
} from '@/lib/marking/markingPosition';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import type { MarksDescription } from '@/lib/messages/types';
import { useServices } from '@/providers/ServicesProvider';

import { useDialogs } from './useDialogs';

/** Keeps the position stored while `index` is at a mark, and removes it when the screen closes. */
export function useSaveMarkingPosition(
  sectionId: string | null,
  description: MarksDescription | null,
  index: number,
): void {
  const navigation = useNavigation();
  const { keyValueStore } = useServices();
  const { showToast } = useDialogs();
  const marksKey = description?.marks[index] ? getMarksKey(description) : null;

  const savePosition = useEffectEvent((position: MarkingPosition | null) => {
    writeMarkingPosition(keyValueStore, position).catch((error) =>
      showToast(describeSaveError(error)),
    );
  });

  useEffect(() => {
    savePosition(marksKey === null ? null : { sectionId, index, marksKey });
  }, [sectionId, index, marksKey]);

  // Not an effect cleanup: Android also unmounts the tree when it reclaims a background activity.
  useEffect(() => navigation.addListener('beforeRemove', () => savePosition(null)), [navigation]);
}
