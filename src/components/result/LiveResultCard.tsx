import { StyleSheet } from 'react-native';

import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { useResultFeedback } from '@/hooks/useResultFeedback';
import { useRetainedHeight } from '@/hooks/useRetainedHeight';
import { useSettings } from '@/hooks/useSettings';
import { getAdjustableCount } from '@/lib/draft/getAdjustableCount';
import { isKeypadField } from '@/lib/draft/isKeypadField';
import type { LayoutField } from '@/lib/layout/errors';
import { describeResult } from '@/lib/messages/describeResult';
import { BLOCK_GAP } from '@/lib/theme/metrics';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { Card } from '../ui/Card';
import { CountStepper } from './CountStepper';
import { ManualCountRow } from './ManualCountRow';
import { PendingResult } from './PendingResult';
import { ResultSummary } from './ResultSummary';

/** The result of a form that is being edited. The card never shrinks under the user's typing. */
export function LiveResultCard({ editor }: { editor: LayoutEditor }) {
  const { draft, evaluation, applyChanges } = editor;
  const format = useSettings();
  const keypadStore = useKeypadStore();
  const layout = evaluation.state === 'valid' ? evaluation.layout : null;
  const description = layout && describeResult(layout, format);
  const { minHeight, onLayout } = useRetainedHeight(useIsKeypadOpen(), draft.kind);
  useResultFeedback(description);

  const { count, minCount, automaticCount } = getAdjustableCount(draft, layout);
  const setCount = (nextCount: number | null) =>
    applyChanges({ overrideCount: nextCount === automaticCount ? null : nextCount });

  function activateFormField(field: LayoutField) {
    if (isKeypadField(field)) keypadStore.getState().activateField(field);
  }

  const stepper = (
    <CountStepper
      count={description?.count ?? { label: 'Balusters', value: String(count ?? '–') }}
      onRemove={count !== null && count > minCount ? () => setCount(count - 1) : undefined}
      onAdd={count !== null && layout ? () => setCount(count + 1) : undefined}
    />
  );
  const countFooter = draft.overrideCount !== null && (
    <ManualCountRow automaticCount={automaticCount} onReset={() => setCount(null)} />
  );

  return (
    <Card variant="result" onLayout={onLayout} style={[styles.card, { minHeight }]}>
      {layout && description && (
        <ResultSummary
          layout={layout}
          description={description}
          stepper={stepper}
          countFooter={countFooter}
        />
      )}
      {evaluation.state !== 'valid' && (
        <PendingResult
          kind={draft.kind}
          onPress={() => activateFormField(evaluation.field)}
          evaluation={evaluation}
          stepper={stepper}
          countFooter={countFooter}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: BLOCK_GAP } });
