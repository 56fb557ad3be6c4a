import { isBelow } from '../length/tolerance';
import type { LayoutError } from './errors';
import type { RunMode } from './inputs';
import { MIN_MANUAL_COUNT } from './limits';
import { getOpeningStatus } from './openings';
import type { InvalidLayout, ValidLayout } from './results';
import { getHorizontalRunMm, toAlongRail, type Rake } from './slope';
import { calculateSpacing, getAutomaticCount } from './spacing';
import {
  validateAboveBalusterWidth,
  validateAngle,
  validateBalusterSize,
  validateCount,
  validateLength,
  validateManualCount,
} from './validation';

export interface LayoutInput {
  runLengthMm: number;
  runMode: RunMode;
  postWidthMm: number;
  balusterWidthMm: number;
  narrowestWidthMm: number;
  maxOpeningMm: number;
  rake?: Rake;
  overrideCount?: number;
  /** Horizontal. */
  fixedOnCenterMm?: number;
}

/** Lays out plumb balusters between two posts horizontally, then projects onto the rail. */
export function calculateLayout(input: LayoutInput): ValidLayout | InvalidLayout {
  const { balusterWidthMm, narrowestWidthMm, maxOpeningMm, fixedOnCenterMm } = input;
  const postDeductionMm = input.runMode === 'centerToCenter' ? input.postWidthMm : 0;
  const insideRunMm = getHorizontalRunMm(input.runLengthMm, input.rake) - postDeductionMm;
  const error = validateRanges(input) ?? validateFit(input, insideRunMm);
  if (error) return { status: 'invalid', error };

  const bay = { insideRunMm, balusterWidthMm, narrowestWidthMm, maxOpeningMm, fixedOnCenterMm };
  const automaticCount = getAutomaticCount(bay);
  const balusterCount = input.overrideCount ?? automaticCount;
  const spacing = calculateSpacing(bay, balusterCount);
  const isManual = input.overrideCount !== undefined;
  const countError = validateCount(
    balusterCount,
    spacing.endGapMm,
    isManual ? 'count' : 'runLength',
  );
  if (countError) return { status: 'invalid', error: countError };

  const angleDeg = input.rake?.angleDeg ?? 0;
  const firstCenterMm = spacing.endGapMm + balusterWidthMm / 2;
  return {
    status: getOpeningStatus(spacing.widestOpeningMm, maxOpeningMm),
    balusterCount,
    automaticCount,
    insideRunMm: toAlongRail(insideRunMm, angleDeg),
    clearGapMm: toAlongRail(spacing.clearGapMm, angleDeg),
    endGapMm: toAlongRail(spacing.endGapMm, angleDeg),
    onCenterMm: toAlongRail(spacing.onCenterMm, angleDeg),
    centerMarksMm: Array.from({ length: balusterCount }, (_, index) =>
      toAlongRail(firstCenterMm + index * spacing.onCenterMm, angleDeg),
    ),
    angleDeg,
    widestOpeningMm: spacing.widestOpeningMm,
    balusterWidthMm,
    narrowestWidthMm,
    maxOpeningMm,
  };
}

function validateRanges(input: LayoutInput): LayoutError | null {
  return (
    validateLength('runLength', input.runLengthMm) ??
    validateLength('postWidth', input.postWidthMm) ??
    validateBalusterSize({
      widthMm: input.balusterWidthMm,
      narrowestWidthMm: input.narrowestWidthMm,
    }) ??
    validateLength('codeRule', input.maxOpeningMm) ??
    (input.rake ? validateAngle('angle', input.rake.angleDeg) : null) ??
    validateManualCount(input.overrideCount ?? null, MIN_MANUAL_COUNT.flat)
  );
}

function validateFit(input: LayoutInput, horizontalRunMm: number): LayoutError | null {
  const { balusterWidthMm, fixedOnCenterMm } = input;
  if (input.runMode === 'centerToCenter' && !isBelow(0, horizontalRunMm)) {
    return { field: 'runLength', code: 'runWithinPosts' };
  }
  const runError = validateAboveBalusterWidth('runLength', horizontalRunMm, balusterWidthMm);
  if (runError || fixedOnCenterMm === undefined) return runError;
  return (
    validateLength('fixedOnCenter', fixedOnCenterMm) ??
    validateAboveBalusterWidth('fixedOnCenter', fixedOnCenterMm, balusterWidthMm)
  );
}
