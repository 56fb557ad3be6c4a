import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { parseMarkIndex } from '@/lib/marking/parseMarkIndex';
import { describeStep, type Marking } from '@/lib/messages/describeMarking';
import { useServices } from '@/providers/ServicesProvider';

/** The finish has its buttons where Back and Next are, so a double tap would press one of each. */
const DOUBLE_TAP_INTERVAL_MS = 700;

/** `index` runs from 0 to the number of marks, which is the finish. */
export function useMarkingSteps(marking: Marking | null, indexParam: string | undefined) {
  const { haptics } = useServices();
  const markCount = marking?.marks.length ?? 0;
  const [index, setIndex] = useState(() => parseMarkIndex(indexParam, markCount));
  const lockedUntil = useRef(0);
  const announcement = marking && markCount > 0 ? describeStep(marking, index) : null;

  useEffect(() => {
    if (announcement !== null) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function runUnlessLocked(action: () => void) {
    if (performance.now() >= lockedUntil.current) action();
  }

  function goToIndex(nextIndex: number) {
    const isFinishing = markCount > 0 && nextIndex === markCount;
    if (isFinishing || index === markCount) {
      lockedUntil.current = performance.now() + DOUBLE_TAP_INTERVAL_MS;
    }
    if (isFinishing && marking) haptics.playStatus(marking.layout.result.status);
    else haptics.playStep();
    setIndex(nextIndex);
  }

  return { index, goToIndex, runUnlessLocked };
}
