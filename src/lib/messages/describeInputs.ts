import type { EvaluatedLayout } from '../catalog/types';
import type { FlatInputs, RakeInputs, SectionInputs, Slope, Steps } from '../layout/inputs';
import { formatAngle, formatExactLength } from '../length/formatLength';
import type { LengthFormat, Units } from '../length/units';
import { describeRule } from './describeRule';
import { describeBaluster } from './describeStyle';
import type { LabeledValue } from './types';

const RAIL_TYPE_LABELS: Record<SectionInputs['kind'], string> = {
  flat: 'Flat',
  rake: 'Stair rake',
  treads: 'Stair, balusters on the treads',
};

/** What was entered, unrounded. Options at their defaults are omitted. */
export function describeInputs(
  { result, style, rule }: EvaluatedLayout,
  { units }: LengthFormat,
): LabeledValue[] {
  const { inputs, layout } = result;
  const size = { widthMm: layout.balusterWidthMm, narrowestWidthMm: layout.narrowestWidthMm };
  const rows = [
    { label: 'Rail', value: RAIL_TYPE_LABELS[inputs.kind] },
    ...(inputs.kind === 'treads'
      ? [{ label: 'Treads', value: String(inputs.treadCount) }, ...describeSteps(inputs, units)]
      : describeRail(inputs, units)),
    describeLength('Post width', inputs.postWidthMm, units),
    {
      label: 'Baluster',
      value: `${style?.name ?? 'Custom width'} · ${describeBaluster(style ?? size, units)}`,
    },
    { label: 'Code rule', value: describeRule(rule, units) },
  ];
  if (inputs.overrideCount !== null) {
    rows.push({ label: 'Count', value: `Set by hand (automatic is ${layout.automaticCount})` });
  }
  return rows;
}

function describeRail(inputs: FlatInputs | RakeInputs, units: Units): LabeledValue[] {
  const runLabel = inputs.runMode === 'inside' ? 'Inside run' : 'Center to center';
  const rows: LabeledValue[] = [];
  if (inputs.kind === 'rake') {
    const axis = inputs.runAxis === 'slope' ? 'on the slope' : 'level';
    rows.push(
      describeLength(`${runLabel}, ${axis}`, inputs.runLengthMm, units),
      ...describeSlope(inputs.slope, units),
    );
  } else {
    rows.push(describeLength(runLabel, inputs.runLengthMm, units));
  }
  if (inputs.fixedOnCenterMm !== null) {
    const label = inputs.kind === 'rake' ? 'Fixed on center, level' : 'Fixed on center';
    rows.push(describeLength(label, inputs.fixedOnCenterMm, units));
  }
  if (inputs.bracketAllowanceMm > 0) {
    rows.push(describeLength('Bracket allowance, each end', inputs.bracketAllowanceMm, units));
  }
  return rows;
}

function describeSlope(slope: Slope, units: Units): LabeledValue[] {
  if (slope.kind === 'angle') return [{ label: 'Angle', value: formatAngle(slope.angleDeg) }];
  const rows = describeSteps(slope, units);
  if (slope.railClearanceMm !== null)
    rows.push(describeLength('Bottom rail clearance', slope.railClearanceMm, units));
  return rows;
}

function describeSteps(steps: Steps, units: Units): LabeledValue[] {
  return [
    describeLength('Rise', steps.riseMm, units),
    describeLength('Tread', steps.treadMm, units),
    describeLength('Nosing', steps.nosingMm, units),
  ];
}

function describeLength(label: string, lengthMm: number, units: Units): LabeledValue {
  return { label, value: formatExactLength(lengthMm, units) };
}
