import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { readSection } from '@/lib/database/sections';
import { evaluateDraft } from '@/lib/draft/evaluateDraft';
import {
  getMarksKey,
  readMarkingPosition,
  writeMarkingPosition,
} from '@/lib/marking/markingPosition';
import { createQuickCalcSubject, createSectionSubject } from '@/lib/marking/markingSubject';
import { describeMarking } from '@/lib/messages/describeMarking';
import { useAppData } from '@/providers/AppDataProvider';
import { useQuickCalcStore } from '@/providers/QuickCalcProvider';

import { useStores } from './useStores';

/** Reopens the mark that was showing when the process ended, if the marks are unchanged. Mount it once. */
export function useResumeMarking(): void {
  const router = useRouter();
  const pathname = usePathname();
  const { database, keyValueStore } = useStores();
  const { settings, catalog, isDisclaimerAccepted } = useAppData();
  const quickCalcStore = useQuickCalcStore();

  async function readSubject(sectionId: string | null) {
    if (sectionId === null) {
      const { draft } = quickCalcStore.getState();
      return draft && createQuickCalcSubject(evaluateDraft(draft, catalog, settings));
    }
    const section = await readSection(database, sectionId);
    return section && createSectionSubject(section, catalog);
  }

  const resumeMarking = useEffectEvent(async () => {
    // A link that launched the app takes priority, and so does the disclaimer sheet.
    if (pathname !== '/' || !isDisclaimerAccepted) return;
    const position = await readMarkingPosition(keyValueStore);
    if (!position) return;

    const { sectionId, index, marksKey } = position;
    const subject = await readSubject(sectionId);
    const marking = subject && describeMarking(subject, settings);
    if (!marking || getMarksKey(marking) !== marksKey) {
      await writeMarkingPosition(keyValueStore, null);
    } else if (sectionId === null) {
      router.navigate({ pathname: '/marking/quick-calc', params: { index } });
    } else {
      router.navigate({ pathname: '/sections/[sectionId]', params: { sectionId } });
      router.navigate({ pathname: '/marking/[sectionId]', params: { sectionId, index } });
    }
  });

  useEffect(() => {
    // An unreadable position leaves the user on Quick Calc, and the next marking overwrites it.
    resumeMarking().catch(() => null);
  }, []);
}
