import type { Slope } from './inputs';
import { getOpeningStatus } from './openings';
import type { TriangleCheck } from './results';

/**
 * Finds the largest sphere between the tread, the riser and the bottom rail: the incircle of that
 * right triangle. Holds for closed risers only. `slope` must be valid.
 */
export function checkStairTriangle(slope: Slope, limitMm: number | null): TriangleCheck {
  if (limitMm === null) return { kind: 'notApplicable' };
  if (slope.kind === 'angle') return { kind: 'needsSteps' };

  const { riseMm, treadMm, nosingMm, railClearanceMm } = slope;
  const semiperimeterMm = (riseMm + treadMm + Math.hypot(riseMm, treadMm)) / 2;
  const stepAreaMm2 = riseMm * (treadMm + nosingMm);
  const maxClearanceMm = (limitMm * semiperimeterMm - stepAreaMm2) / treadMm;
  if (railClearanceMm === null) return { kind: 'needsClearance', maxClearanceMm };

  const sphereMm = (stepAreaMm2 + railClearanceMm * treadMm) / semiperimeterMm;
  return {
    kind: 'checked',
    status: getOpeningStatus(sphereMm, limitMm),
    sphereMm,
    limitMm,
    maxClearanceMm,
  };
}
