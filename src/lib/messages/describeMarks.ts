import type { EvaluatedLayout } from '../catalog/types';
import { getSectionMarks } from '../layout/getTapeMarks';
import type { MarkReference, SectionInputs } from '../layout/inputs';
import type { ValidSectionResult } from '../layout/results';
import {
  formatExactLength,
  formatLength,
  formatLimit,
  formatTapeLength,
} from '../length/formatLength';
import { roundToStep } from '../length/roundToStep';
import { getTapeStepMm, type LengthFormat } from '../length/units';
import { describeSpacer } from './describeSpacer';
import { describeUnmarkableLayout } from './describeTightness';
import type { MarksDescription } from './types';

export const MARK_REFERENCE_LABELS: Record<MarkReference, string> = {
  nearEdge: 'Near edge',
  center: 'Center',
  farEdge: 'Far edge',
};

/** On treads, balusterHeightMm is the length of the first (shortest) baluster. */
export function describeMarks(
  { result }: EvaluatedLayout,
  format: LengthFormat,
  balusterHeightMm: number | null = null,
): MarksDescription {
  const { units } = format;
  const { markReference } = result.inputs;
  const requestedStepMm = getTapeStepMm(format);
  const { stepMm, marksMm } = getSectionMarks(result, { stepMm: requestedStepMm, markReference });
  const hasMarks = marksMm.length > 0;
  const limit = formatLimit(result.layout.maxOpeningMm, units);

  return {
    stepMm,
    marks: marksMm.map((lengthMm, index) => ({
      lengthMm,
      text: formatExactLength(lengthMm, units),
      detail: describeBalusterLength(result, index, balusterHeightMm, format),
    })),
    referenceLabel: MARK_REFERENCE_LABELS[markReference],
    originLabel: describeOrigin(result.inputs),
    firstCenter: hasMarks ? describeFirstCenter(result, stepMm, format) : null,
    stepNotice:
      hasMarks && stepMm < requestedStepMm
        ? `Marked to ${formatExactLength(stepMm, units)} to keep every gap under ${limit}`
        : null,
    spacerNotice: hasMarks ? describeSpacer(result, format) : null,
    emptyReason: hasMarks ? null : describeEmptyReason(result),
  };
}

function describeOrigin(inputs: SectionInputs): string {
  if (inputs.kind === 'treads') return 'back from each nosing';
  const hasBrackets = inputs.bracketAllowanceMm > 0;
  if (inputs.kind === 'flat')
    return hasBrackets ? 'from the left cut end of the rail' : 'from the left post face';
  return hasBrackets
    ? 'along the rail from its lower cut end'
    : 'along the rail from the lower post face';
}

function describeFirstCenter(
  result: ValidSectionResult,
  stepMm: number,
  format: LengthFormat,
): string {
  const [centerMm = 0] = result.layout.centerMarksMm;
  const originMm = result.kind === 'rail' ? result.inputs.bracketAllowanceMm : 0;
  return formatExactLength(roundToStep(centerMm - originMm, stepMm), format.units);
}

function describeBalusterLength(
  result: ValidSectionResult,
  index: number,
  balusterHeightMm: number | null,
  format: LengthFormat,
): string | null {
  if (result.kind !== 'treads') return null;
  const extraLengthMm = result.layout.extraLengthsMm[index] ?? 0;
  if (balusterHeightMm !== null)
    return `${formatTapeLength(balusterHeightMm + extraLengthMm, format)} long`;
  return index === 0 ? 'Shortest' : `${formatLength(extraLengthMm, format)} longer`;
}

function describeEmptyReason(result: ValidSectionResult): string {
  return result.balusterCount === 0 ? 'No balusters to mark.' : describeUnmarkableLayout(result);
}
