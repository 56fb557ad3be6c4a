import { useRouter } from 'expo-router';

import { QuickCalcContent, QuickCalcKeypadResult } from '@/components/quickCalc/QuickCalcContent';
import { QuickCalcHeader } from '@/components/quickCalc/QuickCalcHeader';
import { LayoutAidNote } from '@/components/result/LayoutAidNote';
import { Screen } from '@/components/ui/Screen';

/** Its parts read the draft themselves, so that a key press does not render the whole screen. */
export default function QuickCalcScreen() {
  const router = useRouter();
  const saveToProject = () => router.navigate('/edit/save-to-project');
  const startMarking = (index: number) =>
    router.navigate({ pathname: '/marking/quick-calc', params: { index } });

  return (
    <Screen
      presentation="tab"
      header={<QuickCalcHeader onSave={saveToProject} />}
      keypadSummary={<QuickCalcKeypadResult />}
    >
      <QuickCalcContent onSave={saveToProject} onStartMarking={startMarking} />
      <LayoutAidNote />
    </Screen>
  );
}
