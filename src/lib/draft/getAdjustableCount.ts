import type { EvaluatedLayout } from '../catalog/types';
import { MIN_MANUAL_COUNT } from '../layout/limits';
import type { LayoutDraft } from './layoutDraft';

interface AdjustableCount {
  /** The number that − and + change: per tread on treads. Null when there is none to change. */
  count: number | null;
  minCount: number;
  automaticCount: number | null;
}

export function getAdjustableCount(
  draft: LayoutDraft,
  layout: EvaluatedLayout | null,
): AdjustableCount {
  const automaticCount = layout?.result.layout.automaticCount ?? null;
  return {
    count: draft.overrideCount ?? automaticCount,
    minCount: MIN_MANUAL_COUNT[draft.kind],
    automaticCount,
  };
}
