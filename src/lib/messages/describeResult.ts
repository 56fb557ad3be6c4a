import type { EvaluatedLayout } from '../catalog/types';
import { formatLimit } from '../length/formatLength';
import type { LengthFormat } from '../length/units';
import { describeFigures } from './describeFigures';
import { describeStairNotices } from './describeStairNotices';
import { describeTightLayout, describeUnmarkableLayout, isUnmarkable } from './describeTightness';
import { describeExcess } from './formatOpening';
import type { ResultDescription } from './types';

export function describeResult(layout: EvaluatedLayout, format: LengthFormat): ResultDescription {
  const { result } = layout;
  return {
    status: result.status,
    ...describeStatus(layout, format),
    ...describeFigures(result, format),
    tightNotice: result.isTight ? describeTightLayout(result, format.units) : null,
    unmarkableNotice: isUnmarkable(result, format) ? describeUnmarkableLayout(result) : null,
    notices: describeStairNotices(layout, format),
  };
}

function describeStatus(
  { result, rule }: EvaluatedLayout,
  format: LengthFormat,
): Pick<ResultDescription, 'reason' | 'citation'> {
  const { status, widestOpeningMm, maxOpeningMm } = result.layout;
  const { citation } = rule;
  if (status === 'fail')
    return { reason: describeExcess('Gap', widestOpeningMm, maxOpeningMm, format), citation };

  if (
    result.kind === 'rail' &&
    result.triangle.kind === 'checked' &&
    result.triangle.status === 'fail'
  ) {
    const { sphereMm, limitMm } = result.triangle;
    return {
      reason: describeExcess('Stair triangle', sphereMm, limitMm, format),
      citation: rule.triangleCitation ?? citation,
    };
  }

  const subject = result.balusterCount === 0 ? 'The opening is' : 'Baluster gaps are';
  return { reason: `${subject} under ${formatLimit(maxOpeningMm, format.units)}`, citation };
}
