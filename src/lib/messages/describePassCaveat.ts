import type { EvaluatedLayout } from '../catalog/types';
import type { ValidSectionResult } from '../layout/results';
import type { LengthFormat } from '../length/units';
import { isUnmarkable } from './describeTightness';

/** What qualifies a PASS, in one line, for where the full notices do not fit. Otherwise null. */
export function describePassCaveat(
  layout: EvaluatedLayout | null,
  format: LengthFormat,
): string | null {
  if (layout?.result.status !== 'pass') return null;
  const { result } = layout;
  const caveats = [
    isUnmarkable(result, format) && 'Too tight to mark',
    describeSkippedCheck(result),
  ];
  return caveats.filter(Boolean).join(' · ') || null;
}

function describeSkippedCheck(result: ValidSectionResult): string | null {
  if (result.kind === 'treads') return 'Newel gaps not checked';
  const isUnchecked = result.inputs.kind === 'rake' && result.triangle.kind !== 'checked';
  return isUnchecked ? 'Stair triangle not checked' : null;
}
