import { getSectionMarks } from '../layout/getTapeMarks';
import { TIGHT_MARGIN_MM } from '../layout/limits';
import type { ValidSectionResult } from '../layout/results';
import { formatLength } from '../length/formatLength';
import { isAtMost } from '../length/tolerance';
import { getTapeStepMm, type LengthFormat, type Units } from '../length/units';

export function describeTightLayout(result: ValidSectionResult, units: Units): string {
  const margin = formatLength(TIGHT_MARGIN_MM, { units, precision: 16 }, 'up');
  return `Tight: within ${margin} of the limit. ${describeRemedy(result)} for more room.`;
}

export function hasTapeMarks(result: ValidSectionResult, format: LengthFormat): boolean {
  const options = { stepMm: getTapeStepMm(format), markReference: result.inputs.markReference };
  return getSectionMarks(result, options).marksMm.length > 0;
}

/** True for a PASS whose balusters no tape step can mark. */
export function isUnmarkable(result: ValidSectionResult, format: LengthFormat): boolean {
  // Only a tight layout qualifies: the finest step moves an opening by less than TIGHT_MARGIN_MM.
  return result.isTight && result.balusterCount > 0 && !hasTapeMarks(result, format);
}

export function describeUnmarkableLayout(result: ValidSectionResult): string {
  return `Too tight to mark with a tape. ${describeRemedy(result)}.`;
}

/** At a fixed spacing, another baluster narrows only the end gaps. */
function describeRemedy(result: ValidSectionResult): string {
  if (result.kind === 'treads') return 'Add a baluster to each tread';
  const { inputs, layout } = result;
  const isSpacingTight =
    inputs.fixedOnCenterMm !== null &&
    layout.balusterCount > 1 &&
    isAtMost(
      layout.maxOpeningMm - TIGHT_MARGIN_MM,
      inputs.fixedOnCenterMm - layout.narrowestWidthMm,
    );
  return isSpacingTight ? 'Reduce the spacing' : 'Add a baluster';
}
