import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { MarkingScreen } from '@/components/marking/MarkingScreen';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuickCalc } from '@/hooks/useQuickCalc';
import { createQuickCalcSubject } from '@/lib/marking/markingSubject';

export default function QuickCalcMarkingScreen() {
  const { index } = useLocalSearchParams<{ index?: string }>();
  const { evaluation } = useQuickCalc();
  const subject = useMemo(() => createQuickCalcSubject(evaluation), [evaluation]);
  const goBack = useGoBack();

  return <MarkingScreen subject={subject} indexParam={index} onDone={goBack} />;
}
