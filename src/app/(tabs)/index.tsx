import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { LayoutForm } from '@/components/layoutForm/LayoutForm';
import { KeypadResult } from '@/components/result/KeypadResult';
import { LayoutAidNote } from '@/components/result/LayoutAidNote';
import { LiveResultCard } from '@/components/result/LiveResultCard';
import { TapeMarks } from '@/components/result/TapeMarks';
import { WorksiteButton } from '@/components/shell/WorksiteButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useQuickCalc } from '@/hooks/useQuickCalc';

export default function QuickCalcScreen() {
  const router = useRouter();
  const editor = useQuickCalc();
  const { evaluation, applyChanges } = editor;

  const saveToProject = () => router.navigate('/edit/save-to-project');
  const startMarking = useCallback(
    (index: number) => router.navigate({ pathname: '/marking/quick-calc', params: { index } }),
    [router],
  );

  const header = (
    <ScreenHeader title="Quick Calc">
      <WorksiteButton />
      <IconButton
        icon="bookmark-outline"
        accessibilityLabel="Save this layout"
        isDisabled={evaluation.state !== 'valid'}
        onPress={saveToProject}
      />
    </ScreenHeader>
  );

  return (
    <Screen
      presentation="tab"
      header={header}
      keypadSummary={<KeypadResult evaluation={evaluation} />}
    >
      <LiveResultCard editor={editor} />
      <LayoutForm editor={editor} />
      {evaluation.state === 'valid' && (
        <>
          <TapeMarks
            layout={evaluation.layout}
            onChangeReference={(markReference) => applyChanges({ markReference })}
            onStartMarking={startMarking}
          />
          <Button
            label="Save to project"
            icon="bookmark-outline"
            variant="secondary"
            onPress={saveToProject}
          />
        </>
      )}
      <LayoutAidNote />
    </Screen>
  );
}
