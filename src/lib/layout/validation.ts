import { isAtMost, isBelow } from '../length/tolerance';
import type { LayoutError, RangeErrorCode } from './errors';
import type { BalusterSize, Steps } from './inputs';
import { MAX_ANGLE_DEG, MAX_BALUSTER_COUNT, MAX_LENGTH_MM, MIN_ANGLE_DEG } from './limits';
import { getStepAngleDeg } from './slope';

// Each validator returns null for a valid value. Comparisons are written so that NaN is invalid.

type FieldError<Field> = { field: Field; code: RangeErrorCode } | null;

export function validateLength<Field extends string>(
  field: Field,
  lengthMm: number,
): FieldError<Field> {
  return lengthMm > 0 ? validateLengthOrZero(field, lengthMm) : { field, code: 'notPositive' };
}

export function validateLengthOrZero<Field extends string>(
  field: Field,
  lengthMm: number,
): FieldError<Field> {
  if (isBelow(lengthMm, MAX_LENGTH_MM) && lengthMm >= 0) return null;
  return { field, code: lengthMm > 0 ? 'tooLong' : 'negative' };
}

export function validateAngle<Field extends string>(
  field: Field,
  angleDeg: number,
): FieldError<Field> {
  if (angleDeg >= MIN_ANGLE_DEG && angleDeg <= MAX_ANGLE_DEG) return null;
  return { field, code: angleDeg > MAX_ANGLE_DEG ? 'angleTooHigh' : 'angleTooLow' };
}

export function validateSteps(steps: Steps): LayoutError | null {
  return (
    validateLength('rise', steps.riseMm) ??
    validateLength('tread', steps.treadMm) ??
    validateAngle('rise', getStepAngleDeg(steps)) ??
    validateLengthOrZero('nosing', steps.nosingMm)
  );
}

export function validateBalusterSize({
  widthMm,
  narrowestWidthMm,
}: BalusterSize): LayoutError | null {
  return (
    validateLength('balusterWidth', widthMm) ??
    validateLength('narrowestWidth', narrowestWidthMm) ??
    (isAtMost(narrowestWidthMm, widthMm)
      ? null
      : { field: 'narrowestWidth', code: 'narrowestAboveWidth' })
  );
}

export function validateAboveBalusterWidth(
  field: 'runLength' | 'tread' | 'fixedOnCenter',
  horizontalMm: number,
  balusterWidthMm: number,
): LayoutError | null {
  return isBelow(balusterWidthMm, horizontalMm)
    ? null
    : { field, code: 'notAboveBalusterWidth', balusterWidthMm };
}

export function validateManualCount(count: number | null, minCount: number): LayoutError | null {
  const isValid = count === null || (Number.isInteger(count) && count >= minCount);
  return isValid ? null : { field: 'count', code: 'countOutOfRange', minCount };
}

/** `field` is the input that determined the count: 'count' when it is manual. */
export function validateCount(
  count: number,
  gapMm: number,
  field: 'count' | 'runLength' | 'treadCount',
): LayoutError | null {
  if (isBelow(gapMm, 0))
    return { field: field === 'count' ? field : 'balusterWidth', code: 'balustersDoNotFit' };
  return count > MAX_BALUSTER_COUNT ? { field, code: 'tooManyBalusters' } : null;
}
