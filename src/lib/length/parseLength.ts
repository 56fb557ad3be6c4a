import { MAX_LENGTH_CHARACTERS, type LengthError, type LengthErrorCode } from './errors';
import { normalizeLengthText } from './normalizeLengthText';
import { parseAmount } from './parseAmount';
import { isBelow } from './tolerance';
import { FOOT, INCH, LENGTH_UNITS, MILLIMETER, type LengthUnit } from './unitNames';
import type { Units } from './units';

export type { LengthError } from './errors';

export type ParsedLength = { ok: true; lengthMm: number } | { ok: false; error: LengthError };

/** An amount and its optional unit, with the separator that follows a unit: `6'-` or `6 ft, `. */
const TERM = /([^a-z'"]+)(?:([a-z]+|['"])(?:-(?=.)|, )?)?/g;

/** The point or comma of `6'.3"` or `6ft,3in` may be a separator (3") or start a decimal (0.3"). */
const AMBIGUOUS_SEPARATOR = /[a-z'](?:\.| ?,)\d/;

/**
 * A bare number is inches in imperial and millimeters in metric; a written unit overrides `units`.
 * Ambiguous text is refused. The range of the value is not checked.
 */
export function parseLength(text: string, units: Units): ParsedLength {
  const sum =
    text.length > MAX_LENGTH_CHARACTERS
      ? 'tooManyCharacters'
      : sumTerms(normalizeLengthText(text), units);
  if (typeof sum === 'string') return { ok: false, error: { code: sum } };
  // Makes equal lengths in different notations compare equal: 6' and 72".
  return { ok: true, lengthMm: Number(sum.toFixed(7)) };
}

function sumTerms(text: string, units: Units): number | LengthErrorCode {
  if (text === '') return 'empty';
  if (/^-[\d.,]/.test(text)) return 'negative';
  if (AMBIGUOUS_SEPARATOR.test(text)) return 'notALength';
  const terms = [...text.matchAll(TERM)];
  if (terms.map(([term]) => term).join('') !== text) return 'notALength';

  let sumMm = 0;
  let previousUnit: LengthUnit | null = null;
  for (const [, amountText = '', unitName] of terms) {
    const unit = resolveUnit(unitName, previousUnit, units);
    if (typeof unit === 'string') return unit;
    const amount = parseAmount(amountText.trim(), unit, unitName !== undefined);
    if (typeof amount === 'string') return amount;
    const termMm = amount * unit.sizeMm;
    // `5' 63` is more likely a mistyped 5' 6" or 63" than 123".
    if (previousUnit !== null && !isBelow(termMm, previousUnit.sizeMm)) {
      return unit === INCH ? 'inchOverflow' : 'metricOverflow';
    }
    sumMm += termMm;
    previousUnit = unit;
  }
  return sumMm;
}

function resolveUnit(
  unitName: string | undefined,
  previousUnit: LengthUnit | null,
  units: Units,
): LengthUnit | LengthErrorCode {
  if (unitName === undefined) {
    if (previousUnit === null) return units === 'metric' ? MILLIMETER : INCH;
    // The 80 of `1m80` may be centimeters or millimeters.
    return previousUnit === FOOT ? INCH : 'missingUnit';
  }
  const unit = LENGTH_UNITS.find(({ names }) => names.includes(unitName));
  if (!unit) return 'notALength';
  if (previousUnit === null) return unit;
  if (unit.system !== previousUnit.system) return 'mixedUnits';
  return unit.sizeMm < previousUnit.sizeMm ? unit : 'notALength';
}
