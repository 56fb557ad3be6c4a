import { evaluateSpec } from '../catalog/evaluateSpec';
import type { Catalog, LayoutSpec } from '../catalog/types';
import type { ValidSectionResult } from '../layout/results';
import type { EditImpact, ResultSnapshot } from './types';

export interface SnapshotChange {
  before: ResultSnapshot;
  after: ResultSnapshot;
}

export function createSnapshot(spec: LayoutSpec, catalog: Catalog, time: number): ResultSnapshot {
  const evaluation = evaluateSpec(spec, catalog);
  if (!evaluation.ok) {
    return {
      status: 'invalid',
      reason: evaluation.error.code,
      balusterCount: 0,
      clearGapMm: null,
      onCenterMm: null,
      centerMarksMm: [],
      computedAt: time,
    };
  }
  const { result } = evaluation.layout;
  return {
    status: result.status,
    reason: getFailedCheck(result),
    balusterCount: result.balusterCount,
    clearGapMm: result.layout.clearGapMm,
    onCenterMm: result.layout.onCenterMm,
    centerMarksMm: result.layout.centerMarksMm,
    computedAt: time,
  };
}

export function hasResultChanged({ before, after }: SnapshotChange): boolean {
  return (
    before.status !== after.status ||
    before.reason !== after.reason ||
    before.balusterCount !== after.balusterCount ||
    before.clearGapMm !== after.clearGapMm ||
    before.centerMarksMm.join() !== after.centerMarksMm.join()
  );
}

export function summarizeChanges(changes: SnapshotChange[]): EditImpact {
  const statusChanges = changes.filter(({ before, after }) => before.status !== after.status);
  const countChanges = changes.filter(
    ({ before, after }) =>
      before.status !== 'invalid' &&
      after.status !== 'invalid' &&
      before.balusterCount !== after.balusterCount,
  );
  return {
    sectionCount: changes.length,
    changedCount: changes.filter(hasResultChanged).length,
    countChangedCount: countChanges.length,
    statusChangedCount: statusChanges.length,
    newlyFailingCount: statusChanges.filter(({ after }) => after.status === 'fail').length,
    newlyInvalidCount: statusChanges.filter(({ after }) => after.status === 'invalid').length,
  };
}

function getFailedCheck(result: ValidSectionResult): 'opening' | 'triangle' | null {
  if (result.status === 'pass') return null;
  return result.layout.status === 'fail' ? 'opening' : 'triangle';
}
