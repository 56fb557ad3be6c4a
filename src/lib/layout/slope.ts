import type { RunAxis, Slope, Steps } from './inputs';

export interface Rake {
  angleDeg: number;
  runAxis: RunAxis;
}

export function getStepAngleDeg({ riseMm, treadMm }: Pick<Steps, 'riseMm' | 'treadMm'>): number {
  return (Math.atan2(riseMm, treadMm) * 180) / Math.PI;
}

export function getSlopeAngleDeg(slope: Slope): number {
  return slope.kind === 'angle' ? slope.angleDeg : getStepAngleDeg(slope);
}

export function toHorizontal(alongRailMm: number, angleDeg: number): number {
  return alongRailMm * Math.cos((angleDeg * Math.PI) / 180);
}

export function toAlongRail(horizontalMm: number, angleDeg: number): number {
  return horizontalMm / Math.cos((angleDeg * Math.PI) / 180);
}

export function getHorizontalRunMm(measuredMm: number, rake: Rake | undefined): number {
  return rake?.runAxis === 'slope' ? toHorizontal(measuredMm, rake.angleDeg) : measuredMm;
}
