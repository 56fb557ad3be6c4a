export type Units = 'imperial' | 'metric';

/** Denominator of the smallest imperial fraction shown. */
export type Precision = 8 | 16;

export interface LengthFormat {
  units: Units;
  precision: Precision;
}

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;

export function getTapeStepMm(format: LengthFormat): number {
  return format.units === 'metric' ? 1 : MM_PER_INCH / format.precision;
}

/** The finest graduation that a tape can be read to. */
export const FINEST_STEP_MM: Record<Units, number> = { imperial: MM_PER_INCH / 32, metric: 0.5 };
