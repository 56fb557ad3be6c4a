import type { LayoutEditor } from '@/hooks/useLayoutEditor';

import { ManualCountRow } from '../result/ManualCountRow';
import { TextButton } from '../ui/TextButton';

/** The remedy for a tight bay, and the way back. There is no −, since the count is the lowest safe one. */
export function BayCountControls({ editor }: { editor: LayoutEditor }) {
  const { draft, evaluation, applyChanges } = editor;
  const result = evaluation.state === 'valid' ? evaluation.layout.result : null;

  return (
    <>
      {result?.isTight && (
        <TextButton
          icon="add"
          label="Add a baluster to each bay"
          color="cardAccent"
          onPress={() => applyChanges({ overrideCount: result.balusterCount + 1 })}
        />
      )}
      {draft.overrideCount !== null && (
        <ManualCountRow
          automaticCount={null}
          onReset={() => applyChanges({ overrideCount: null })}
        />
      )}
    </>
  );
}
