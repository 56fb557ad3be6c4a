import { countSteps } from '../length/roundToStep';
import { isAtMost, isBelow } from '../length/tolerance';
import type { SplitError } from './errors';
import { MAX_BAY_COUNT, MAX_OVERALL_LENGTH_MM } from './limits';
import { getHorizontalRunMm, toAlongRail, type Rake } from './slope';
import { validateAngle, validateLength } from './validation';

export interface SplitInput {
  /** Outside of the first post to outside of the last, on rake.runAxis. */
  overallLengthMm: number;
  postWidthMm: number;
  /** The longest clear opening between posts, along the rail. */
  maxOpeningMm: number;
  rake?: Rake;
}

/** Lengths are along the rail, so a section made from a rake split has runAxis 'slope'. */
export interface RunSplit {
  bayCount: number;
  insideRunMm: number;
  postCount: number;
  /** To each post's center from the outside face of the first (lower) post, not rounded. */
  postMarksMm: number[];
}

export type SplitResult = { ok: true; split: RunSplit } | { ok: false; error: SplitError };

/** Divides a run into the fewest equal bays, and no fewer than `minBayCount`. */
export function splitRun(input: SplitInput, minBayCount = 1): SplitResult {
  const error = validateInput(input);
  if (error) return { ok: false, error };

  const angleDeg = input.rake?.angleDeg ?? 0;
  const overallMm = toAlongRail(getHorizontalRunMm(input.overallLengthMm, input.rake), angleDeg);
  const postMm = toAlongRail(input.postWidthMm, angleDeg);
  const outerCentersMm = overallMm - postMm;
  const bayCount = Math.max(
    minBayCount,
    countSteps(outerCentersMm, input.maxOpeningMm + postMm, 'up'),
  );
  if (bayCount > MAX_BAY_COUNT)
    return { ok: false, error: { field: 'maxOpening', code: 'tooManyBays' } };

  const onCenterMm = outerCentersMm / bayCount;
  if (!isBelow(postMm, onCenterMm))
    return { ok: false, error: { field: 'overallLength', code: 'postsDoNotFit' } };

  const postCount = bayCount + 1;
  const postMarksMm = Array.from(
    { length: postCount },
    (_, index) => postMm / 2 + index * onCenterMm,
  );
  return {
    ok: true,
    split: { bayCount, insideRunMm: onCenterMm - postMm, postCount, postMarksMm },
  };
}

function validateInput(input: SplitInput): SplitError | null {
  return (
    validateOverallLength(input.overallLengthMm) ??
    validateLength('postWidth', input.postWidthMm) ??
    validateLength('maxOpening', input.maxOpeningMm) ??
    (input.rake ? validateAngle('angle', input.rake.angleDeg) : null)
  );
}

function validateOverallLength(lengthMm: number): SplitError | null {
  if (lengthMm > 0 && isAtMost(lengthMm, MAX_OVERALL_LENGTH_MM)) return null;
  return { field: 'overallLength', code: lengthMm > 0 ? 'overallTooLong' : 'notPositive' };
}
