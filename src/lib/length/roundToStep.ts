import { isSameLength, TOLERANCE_MM } from './tolerance';

/** 'nearest' rounds half up. */
export type Rounding = 'nearest' | 'down' | 'up';

export function roundToStep(
  lengthMm: number,
  stepMm: number,
  rounding: Rounding = 'nearest',
): number {
  return countSteps(lengthMm, stepMm, rounding) * stepMm;
}

export function countSteps(lengthMm: number, stepMm: number, rounding: Rounding): number {
  const stepCount = Math.floor((lengthMm + TOLERANCE_MM) / stepMm);
  switch (rounding) {
    case 'down':
      return stepCount;
    case 'up':
      return isSameLength(stepCount * stepMm, lengthMm) ? stepCount : stepCount + 1;
    case 'nearest':
      return Math.floor((lengthMm + TOLERANCE_MM) / stepMm + 0.5);
  }
}

export function isMultipleOfStep(lengthMm: number, stepMm: number): boolean {
  return isSameLength(roundToStep(lengthMm, stepMm), lengthMm);
}

/** The largest multiple of stepMm that is strictly below limitMm. */
export function getStepBelow(limitMm: number, stepMm: number): number {
  return (countSteps(limitMm, stepMm, 'up') - 1) * stepMm;
}

/** The smallest multiple of stepMm that is strictly above limitMm. */
export function getStepAbove(limitMm: number, stepMm: number): number {
  return (countSteps(limitMm, stepMm, 'down') + 1) * stepMm;
}
