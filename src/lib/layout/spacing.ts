import { countSteps } from '../length/roundToStep';
import { isAtMost } from '../length/tolerance';
import { MAX_BALUSTER_COUNT, SAFETY_MARGIN_MM } from './limits';

/** All lengths in this module are horizontal. */
export interface Bay {
  insideRunMm: number;
  balusterWidthMm: number;
  narrowestWidthMm: number;
  maxOpeningMm: number;
  fixedOnCenterMm?: number;
}

export interface Spacing {
  /** Between balusters; equals endGapMm with fewer than two. */
  clearGapMm: number;
  /** Negative when the balusters do not fit. */
  endGapMm: number;
  onCenterMm: number;
  widestOpeningMm: number;
}

export function calculateSpacing(bay: Bay, count: number): Spacing {
  const { insideRunMm, balusterWidthMm, fixedOnCenterMm } = bay;
  const equalGapMm = (insideRunMm - count * balusterWidthMm) / (count + 1);
  const onCenterMm = fixedOnCenterMm ?? equalGapMm + balusterWidthMm;
  if (count === 0) {
    return {
      clearGapMm: insideRunMm,
      endGapMm: insideRunMm,
      onCenterMm,
      widestOpeningMm: insideRunMm,
    };
  }

  const taperMm = balusterWidthMm - bay.narrowestWidthMm;
  const endGapMm = (insideRunMm - balusterWidthMm - (count - 1) * onCenterMm) / 2;
  const endOpeningMm = endGapMm + taperMm / 2;
  if (count === 1)
    return { clearGapMm: endGapMm, endGapMm, onCenterMm, widestOpeningMm: endOpeningMm };

  const clearGapMm = onCenterMm - balusterWidthMm;
  return {
    clearGapMm,
    endGapMm: fixedOnCenterMm === undefined ? clearGapMm : endGapMm,
    onCenterMm,
    widestOpeningMm: Math.max(clearGapMm + taperMm, endOpeningMm),
  };
}

/** May exceed MAX_BALUSTER_COUNT, or give a negative gap, when no layout is possible. */
export function getAutomaticCount(bay: Bay): number {
  const targetMm = bay.maxOpeningMm - SAFETY_MARGIN_MM;
  if (isAtMost(bay.insideRunMm, targetMm)) return 0;
  if (bay.fixedOnCenterMm !== undefined)
    return getFixedSpacingCount(bay, bay.fixedOnCenterMm, targetMm);

  let count = 1;
  while (
    count <= MAX_BALUSTER_COUNT &&
    !isAtMost(calculateSpacing(bay, count).widestOpeningMm, targetMm)
  ) {
    count += 1;
  }
  return count;
}

/** The count whose end gap best matches the inner gap, among those that fit and pass at the ends. */
function getFixedSpacingCount(bay: Bay, onCenterMm: number, targetMm: number): number {
  const { insideRunMm, balusterWidthMm, narrowestWidthMm } = bay;
  const getCountForEndGap = (endGapMm: number, rounding: 'down' | 'up') =>
    1 + countSteps(insideRunMm - balusterWidthMm - 2 * endGapMm, onCenterMm, rounding);

  const maxCount = getCountForEndGap(0, 'down');
  const minCount = getCountForEndGap(targetMm - (balusterWidthMm - narrowestWidthMm) / 2, 'up');
  // End gaps lie onCenterMm / 2 apart, so the nearest is at most onCenterMm / 4 above the inner gap.
  const nearestCount = getCountForEndGap(onCenterMm - balusterWidthMm + onCenterMm / 4, 'up');
  return Math.min(maxCount, Math.max(1, minCount, nearestCount));
}
