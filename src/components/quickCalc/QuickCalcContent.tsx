import { useDeferredValue, useMemo } from 'react';

import { useQuickCalc } from '@/hooks/useQuickCalc';
import { useSettings } from '@/hooks/useSettings';
import { hasTapeMarks } from '@/lib/messages/describeTightness';

import { LayoutForm } from '../layoutForm/LayoutForm';
import { KeypadResult } from '../result/KeypadResult';
import { LiveResultCard } from '../result/LiveResultCard';
import { TapeMarks } from '../result/TapeMarks';
import { Button } from '../ui/Button';

interface QuickCalcContentProps {
  onSave: () => void;
  onStartMarking: (index: number) => void;
}

export function QuickCalcContent({ onSave, onStartMarking }: QuickCalcContentProps) {
  const editor = useQuickCalc();
  const format = useSettings();
  // The marks render after the result card, so that a long list never delays a key press.
  const markedEvaluation = useDeferredValue(editor.evaluation);
  const hasMarks = useMemo(
    () =>
      markedEvaluation.state === 'valid' && hasTapeMarks(markedEvaluation.layout.result, format),
    [markedEvaluation, format],
  );

  return (
    <>
      <LiveResultCard editor={editor} />
      <LayoutForm editor={editor} />
      {markedEvaluation.state === 'valid' && (
        <>
          <TapeMarks
            layout={markedEvaluation.layout}
            onChangeReference={(markReference) => editor.applyChanges({ markReference })}
            onPressMark={onStartMarking}
          />
          {hasMarks && (
            <Button label="Start marking" icon="play" onPress={() => onStartMarking(0)} />
          )}
          <Button
            label="Save to project"
            icon="bookmark-outline"
            variant="secondary"
            onPress={onSave}
          />
        </>
      )}
    </>
  );
}

export function QuickCalcKeypadResult() {
  return <KeypadResult evaluation={useQuickCalc().evaluation} />;
}
