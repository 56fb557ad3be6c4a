import { formatExactLength, formatLength, formatLimit } from '../length/formatLength';
import { getStepAbove, getStepBelow, roundToStep } from '../length/roundToStep';
import { isBelow, isSameLength } from '../length/tolerance';
import { getTapeStepMm, type LengthFormat } from '../length/units';

/** Rounds to the nearest tape step that lies on the same side of limitMm as openingMm. */
export function roundOpening(openingMm: number, limitMm: number, format: LengthFormat): number {
  const stepMm = getTapeStepMm(format);
  const nearestMm = roundToStep(openingMm, stepMm);
  if (isBelow(openingMm, limitMm)) return Math.min(nearestMm, getStepBelow(limitMm, stepMm));
  if (isSameLength(openingMm, limitMm)) return limitMm;
  return Math.max(nearestMm, getStepAbove(limitMm, stepMm));
}

export function formatOpening(openingMm: number, limitMm: number, format: LengthFormat): string {
  const roundedMm = roundOpening(openingMm, limitMm, format);
  return isSameLength(roundedMm, limitMm)
    ? formatLimit(limitMm, format.units)
    : formatExactLength(roundedMm, format.units);
}

/** For a failing opening. The excess is rounded up, so it never reads as 0. */
export function describeExcess(
  subject: string,
  openingMm: number,
  limitMm: number,
  format: LengthFormat,
): string {
  const limit = formatLimit(limitMm, format.units);
  return isBelow(limitMm, openingMm)
    ? `${subject} exceeds ${limit} by ${formatLength(openingMm - limitMm, format, 'up')}`
    : `${subject} is exactly ${limit}; it must be under`;
}
