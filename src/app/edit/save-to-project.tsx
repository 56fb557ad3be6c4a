import { SaveToProject } from '@/components/section/SaveToProject';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';
import { useQuickCalc } from '@/hooks/useQuickCalc';
import { describePending } from '@/lib/draft/describePending';

export default function SaveToProjectScreen() {
  const { evaluation } = useQuickCalc();
  const goBack = useGoBack();

  if (evaluation.state === 'valid') {
    return <SaveToProject spec={evaluation.spec} layout={evaluation.layout} />;
  }
  return (
    <Screen presentation="modal" header={<ScreenHeader exit="close" />}>
      <EmptyState
        icon="calculator-outline"
        title="Nothing to save yet"
        message={`${describePending(evaluation)} in Quick Calc first.`}
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
