import type { SplitError } from '../layout/errors';
import { MAX_BAY_COUNT, MAX_OVERALL_LENGTH_MM } from '../layout/limits';
import { MM_PER_FOOT, type LengthFormat } from '../length/units';
import { describeRangeError } from './describeLayoutError';

export function describeSplitError(error: SplitError, format: LengthFormat): string {
  switch (error.code) {
    case 'overallTooLong':
      return format.units === 'metric'
        ? `Enter ${MAX_OVERALL_LENGTH_MM / 1000} m or less`
        : `Enter ${Math.floor(MAX_OVERALL_LENGTH_MM / MM_PER_FOOT)} ft or less`;
    case 'postsDoNotFit':
      return 'The posts fill this run. Enter a longer one';
    case 'tooManyBays':
      return `Over ${MAX_BAY_COUNT} bays. Allow a longer opening`;
    default:
      return describeRangeError(error.code, format);
  }
}
