import type { BalusterStyle } from '../catalog/types';
import { DEFAULT_NOSING_MM } from '../layout/limits';
import { getOpeningStatus, measureRailOpenings } from '../layout/openings';
import type { RailResult, TreadResult, ValidSectionResult } from '../layout/results';
import { toHorizontal } from '../layout/slope';
import { MM_PER_INCH } from '../length/units';
import type { RailModel, TreadModel } from './elevationTypes';
import { convertToRadians } from './geometry';
import type { BalusterShape } from './silhouette';

/** Drawn where the inputs do not give the value. */
const NOMINAL_TREAD_MM = 10 * MM_PER_INCH;
const NOMINAL_CLEARANCE_MM = MM_PER_INCH / 2;

function getBalusterShape(
  { layout }: ValidSectionResult,
  style: BalusterStyle | null,
): BalusterShape {
  const { balusterWidthMm, narrowestWidthMm } = layout;
  return { profile: style?.profile ?? 'round', widthMm: balusterWidthMm, narrowestWidthMm };
}

function getStair({ inputs, triangle }: RailResult): RailModel['stair'] {
  if (inputs.kind === 'flat') return null;
  const { slope } = inputs;
  if (slope.kind === 'angle') {
    return {
      riseMm: NOMINAL_TREAD_MM * Math.tan(convertToRadians(slope.angleDeg)),
      treadMm: NOMINAL_TREAD_MM,
      nosingMm: DEFAULT_NOSING_MM,
      railClearanceMm: NOMINAL_CLEARANCE_MM,
      isTriangleFailing: false,
    };
  }
  return {
    ...slope,
    railClearanceMm: slope.railClearanceMm ?? NOMINAL_CLEARANCE_MM,
    isTriangleFailing: triangle.kind === 'checked' && triangle.status === 'fail',
  };
}

export function createRailModel(result: RailResult, style: BalusterStyle | null): RailModel {
  const { inputs, layout } = result;
  const { angleDeg, centerMarksMm, maxOpeningMm } = layout;
  return {
    angleDeg,
    runMm: toHorizontal(layout.insideRunMm, angleDeg),
    postWidthMm: inputs.postWidthMm,
    baluster: getBalusterShape(result, style),
    centersMm: centerMarksMm.map((centerMm) => toHorizontal(centerMm, angleDeg)),
    failingOpeningIndexes: measureRailOpenings(layout, centerMarksMm).flatMap((openingMm, index) =>
      getOpeningStatus(openingMm, maxOpeningMm) === 'fail' ? [index] : [],
    ),
    bracketAllowanceMm: inputs.bracketAllowanceMm,
    stair: getStair(result),
  };
}

export function createTreadModel(result: TreadResult, style: BalusterStyle | null): TreadModel {
  const { riseMm, treadMm, nosingMm, treadCount, postWidthMm } = result.inputs;
  return {
    riseMm,
    treadMm,
    nosingMm,
    treadCount,
    postWidthMm,
    angleDeg: result.layout.angleDeg,
    baluster: getBalusterShape(result, style),
    centersMm: result.layout.centerMarksMm,
    isFailing: result.status === 'fail',
  };
}
