import type { RailResult, TreadResult, ValidSectionResult } from '../layout/results';
import { toHorizontal } from '../layout/slope';
import { formatAngle, formatLength, formatTapeLength } from '../length/formatLength';
import { isBelow, isSameLength } from '../length/tolerance';
import type { LengthFormat } from '../length/units';
import { formatCount } from './formatCount';
import { formatOpening } from './formatOpening';
import type { LabeledValue, ResultDescription } from './types';

type Figures = Pick<ResultDescription, 'count' | 'figures' | 'details'>;

export function describeFigures(result: ValidSectionResult, format: LengthFormat): Figures {
  const [gap, ...gapDetails] = describeGaps(result, format);
  const { layout } = result;
  const onCenter = {
    label: 'On center',
    value: result.balusterCount === 0 ? '–' : formatLength(layout.onCenterMm, format),
  };
  const cutAngle = { label: 'Cut angle', value: formatAngle(layout.angleDeg) };

  if (result.kind === 'treads') {
    return {
      count: { label: 'Per tread', value: String(result.layout.countPerTread) },
      figures: [gap, onCenter],
      details: [...gapDetails, describeTotal(result), cutAngle],
    };
  }
  return {
    count: {
      label: result.balusterCount === 1 ? 'Baluster' : 'Balusters',
      value: String(result.balusterCount),
    },
    figures: [gap, result.inputs.kind === 'rake' ? cutAngle : onCenter],
    details: [
      ...gapDetails,
      ...describeFixedSpacing(result, format),
      ...describeRail(result, format),
    ],
  };
}

/** The primary gap, then the other when the clear gap and the widest opening differ. */
function describeGaps(
  result: ValidSectionResult,
  format: LengthFormat,
): [LabeledValue, ...LabeledValue[]] {
  const { layout } = result;
  const { widestOpeningMm, maxOpeningMm } = layout;
  const isRake = result.inputs.kind === 'rake';
  const gapMm = isRake ? toHorizontal(layout.clearGapMm, layout.angleDeg) : layout.clearGapMm;
  const gapLabel = isRake ? 'Level gap' : 'Clear gap';
  const widestValue = formatOpening(widestOpeningMm, maxOpeningMm, format);
  if (isSameLength(gapMm, widestOpeningMm)) return [{ label: gapLabel, value: widestValue }];

  const gap = { label: gapLabel, value: formatOpening(gapMm, maxOpeningMm, format) };
  const widest = { label: isRake ? 'Widest level opening' : 'Widest opening', value: widestValue };
  // The first figure of a FAIL must not be under the limit.
  return layout.status === 'fail' && isBelow(gapMm, maxOpeningMm) ? [widest, gap] : [gap, widest];
}

function describeTotal({ balusterCount, inputs }: TreadResult): LabeledValue {
  return {
    label: 'Total',
    value: `${formatCount(balusterCount, 'baluster')} on ${formatCount(inputs.treadCount, 'tread')}`,
  };
}

function describeFixedSpacing(
  { inputs, layout }: RailResult,
  format: LengthFormat,
): LabeledValue[] {
  if (inputs.fixedOnCenterMm === null || layout.balusterCount === 0) return [];
  const endGapMm = toHorizontal(layout.endGapMm, layout.angleDeg);
  return [
    {
      label: inputs.kind === 'rake' ? 'Level end gap' : 'End gap',
      value: formatOpening(endGapMm, layout.maxOpeningMm, format),
    },
    { label: 'At the center', value: layout.balusterCount % 2 === 1 ? 'A baluster' : 'A gap' },
  ];
}

function describeRail(result: RailResult, format: LengthFormat): LabeledValue[] {
  const { inputs, layout, triangle } = result;
  const isRake = inputs.kind === 'rake';
  const details: LabeledValue[] = [];
  if (isRake && layout.balusterCount > 0) {
    const gap = formatLength(layout.clearGapMm, format);
    const onCenter = formatLength(layout.onCenterMm, format);
    details.push({ label: 'Along the rail', value: `Gap ${gap} · on center ${onCenter}` });
  }
  if (!isSameLength(layout.insideRunMm, inputs.runLengthMm)) {
    const insideRun = formatTapeLength(layout.insideRunMm, format);
    details.push({
      label: 'Inside run',
      value: isRake ? `${insideRun} along the rail` : insideRun,
    });
  }
  if (inputs.bracketAllowanceMm > 0) {
    details.push({
      label: 'Rail cut length',
      value: formatTapeLength(result.railCutLengthMm, format),
    });
  }
  if (triangle.kind === 'checked') {
    const sphere = formatOpening(triangle.sphereMm, triangle.limitMm, format);
    details.push({
      label: 'Stair triangle',
      value: `${sphere} · ${triangle.status === 'pass' ? 'passes' : 'fails'}`,
    });
  }
  return details;
}
