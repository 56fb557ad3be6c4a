import type { LayoutError, RangeErrorCode } from '../layout/errors';
import {
  MAX_ANGLE_DEG,
  MAX_BALUSTER_COUNT,
  MAX_LENGTH_MM,
  MAX_TREAD_COUNT,
  MIN_ANGLE_DEG,
} from '../layout/limits';
import { formatExactLength, formatLength } from '../length/formatLength';
import { getStepBelow } from '../length/roundToStep';
import { getTapeStepMm, type LengthFormat } from '../length/units';

const ANGLE_RANGE = `${MIN_ANGLE_DEG}° to ${MAX_ANGLE_DEG}°`;

export function describeLayoutError(error: LayoutError, format: LengthFormat): string {
  switch (error.code) {
    case 'runWithinPosts':
      return 'Enter a run longer than the post width';
    case 'notAboveBalusterWidth':
      return `Balusters do not fit. Enter more than their ${formatExactLength(error.balusterWidthMm, format.units)} width`;
    case 'narrowestAboveWidth':
      return 'Enter no more than the baluster width';
    case 'balustersDoNotFit':
      return `Balusters do not fit. ${error.field === 'count' ? 'Remove one' : 'Choose a narrower one'}`;
    case 'tooManyBalusters':
      return `Over ${MAX_BALUSTER_COUNT} balusters. ${error.field === 'count' ? 'Remove one' : 'Split this into sections'}`;
    case 'countOutOfRange':
      return `Use a whole number of balusters, ${error.minCount} or more`;
    case 'treadCountOutOfRange':
      return `Enter 1 to ${MAX_TREAD_COUNT} treads`;
    case 'bracketTooLong':
      return describeBracketLimit(error.limitMm, format);
    case 'styleMissing':
      return 'This baluster style is gone. Choose another';
    case 'ruleMissing':
      return 'This code rule is gone. Choose another';
    case 'ruleNotApplicable':
      return 'This rule does not cover this rail type. Choose another';
    default:
      return describeRangeError(error.code, format);
  }
}

export function describeRangeError(code: RangeErrorCode, format: LengthFormat): string {
  switch (code) {
    case 'notPositive':
      return 'Enter more than 0';
    case 'negative':
      return 'Enter 0 or more';
    case 'tooLong':
      return format.units === 'metric'
        ? `Enter less than ${MAX_LENGTH_MM / 1000} m`
        : `Enter ${formatLength(MAX_LENGTH_MM, format, 'down')} or less`;
    case 'angleTooLow':
      return `Too shallow. A stair must be ${ANGLE_RANGE}`;
    case 'angleTooHigh':
      return `Too steep. A stair must be ${ANGLE_RANGE}`;
  }
}

function describeBracketLimit(limitMm: number, format: LengthFormat): string {
  const maxAllowanceMm = Math.max(0, getStepBelow(limitMm, getTapeStepMm(format)));
  return `Too long for the end gap. Enter ${formatExactLength(maxAllowanceMm, format.units)} or less`;
}
