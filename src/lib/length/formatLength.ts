import { countSteps, isMultipleOfStep, roundToStep, type Rounding } from './roundToStep';
import {
  FINEST_STEP_MM,
  getTapeStepMm,
  MM_PER_FOOT,
  MM_PER_INCH,
  type LengthFormat,
  type Units,
} from './units';

const THIRTY_SECOND_MM = FINEST_STEP_MM.imperial;

/** Rounds to the tape step of `format`: `3 3/4"`, `95 mm`. */
export function formatLength(
  lengthMm: number,
  format: LengthFormat,
  rounding: Rounding = 'nearest',
): string {
  return formatExactLength(roundToStep(lengthMm, getTapeStepMm(format), rounding), format.units);
}

/** For entered values: `1 13/32"`, `1.418"`, `38.1 mm`. parseLength accepts every result. */
export function formatExactLength(lengthMm: number, units: Units): string {
  if (units === 'metric') return `${formatDecimal(lengthMm, 2)} mm`;
  if (isMultipleOfStep(lengthMm, THIRTY_SECOND_MM)) return formatInchFraction(lengthMm);
  return `${formatDecimal(lengthMm / MM_PER_INCH, 3)}"`;
}

/** For runs and cut lengths: exact where a tape can show the value, else rounded to its step. */
export function formatTapeLength(lengthMm: number, format: LengthFormat): string {
  return isMultipleOfStep(lengthMm, FINEST_STEP_MM[format.units])
    ? formatExactLength(lengthMm, format.units)
    : formatLength(lengthMm, format);
}

/** Never rounds a code limit: 100 mm has no exact form in inches, so it stays `100 mm`. */
export function formatLimit(limitMm: number, units: Units): string {
  const isExactInInches =
    isMultipleOfStep(limitMm, THIRTY_SECOND_MM) || isMultipleOfStep(limitMm, MM_PER_INCH / 1000);
  return units === 'imperial' && isExactInInches
    ? formatExactLength(limitMm, units)
    : `${formatDecimal(limitMm, 6)} mm`;
}

export function formatAngle(angleDeg: number): string {
  return `${formatDecimal(angleDeg, 1)}°`;
}

/** For totals of stock: `255 ft`, `77.7 m`. */
export function formatLinearLength(lengthMm: number, units: Units): string {
  return `${formatLinearAmount(lengthMm, units)} ${units === 'metric' ? 'm' : 'ft'}`;
}

/** The number of formatLinearLength without its unit. */
export function formatLinearAmount(lengthMm: number, units: Units): string {
  return formatDecimal(lengthMm / (units === 'metric' ? 1000 : MM_PER_FOOT), 1);
}

function formatDecimal(value: number, maxDecimals: number): string {
  return String(Number(value.toFixed(maxDecimals)));
}

function formatInchFraction(lengthMm: number): string {
  const stepCount = countSteps(Math.abs(lengthMm), THIRTY_SECOND_MM, 'nearest');
  const sign = lengthMm < 0 && stepCount > 0 ? '-' : '';
  const whole = Math.floor(stepCount / 32);
  let numerator = stepCount % 32;
  let denominator = 32;
  if (numerator === 0) return `${sign}${whole}"`;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${sign}${whole > 0 ? `${whole} ` : ''}${numerator}/${denominator}"`;
}
