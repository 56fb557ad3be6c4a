/** Absorbs floating-point error: an exact 4" gap can evaluate to 101.59999999999998 mm. */
export const TOLERANCE_MM = 1e-6;

export function isBelow(lengthMm: number, limitMm: number): boolean {
  return lengthMm < limitMm - TOLERANCE_MM;
}

export function isAtMost(lengthMm: number, limitMm: number): boolean {
  return lengthMm <= limitMm + TOLERANCE_MM;
}

export function isSameLength(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) <= TOLERANCE_MM;
}
