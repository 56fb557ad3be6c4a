import type { LengthErrorCode } from './errors';
import { MILLIMETER, type LengthUnit } from './unitNames';

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d*)$/;
const TWO_NUMBERS = /^\d+[ -]\d+([.,]\d*|[ -]\d+\/\d+)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2} \d{3}([.,]\d*)?$/;
const COMMA_GROUPED = /^[1-9]\d{0,2},\d{3}(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}\.\d{3}$/;

/** Parses the number in front of one unit. `text` is normalized and trimmed. */
export function parseAmount(
  text: string,
  unit: LengthUnit,
  isUnitWritten: boolean,
): number | LengthErrorCode {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    if (denominator === '') return 'unfinishedFraction';
    if (Number(denominator) === 0) return 'zeroDenominator';
    if (Number(numerator) >= Number(denominator)) return 'improperFraction';
    if (unit === MILLIMETER && !isUnitWritten) return 'fractionWithoutUnit';
    return Number(whole) + Number(numerator) / Number(denominator);
  }

  if (COMMA_GROUPED.test(text)) return 'ambiguousComma';
  if (unit === MILLIMETER && isPointAmbiguous(text, isUnitWritten)) return 'ambiguousPoint';
  if (DECIMAL.test(text) || (unit === MILLIMETER && SPACE_GROUPED.test(text))) {
    return Number(text.replace(' ', '').replace(',', '.'));
  }
  return TWO_NUMBERS.test(text) ? 'missingUnit' : 'notALength';
}

/** `15.875 mm` is a decimal, since 15875 mm exceeds any section. `1.200 mm` may be either. */
function isPointAmbiguous(text: string, isUnitWritten: boolean): boolean {
  return POINT_GROUPED.test(text) && (!isUnitWritten || Number(text) < 10);
}
