/** `length` has fraction and unit keys, `decimal` has neither, and `integer` has no point either. */
export type KeypadMode = 'length' | 'decimal' | 'integer';

export type UnitSymbol = "'" | '"' | 'mm' | 'cm' | 'm';

export type KeypadKey =
  | { kind: 'digit'; digit: string }
  | { kind: 'point' }
  | { kind: 'fraction'; fraction: string }
  | { kind: 'unit'; symbol: UnitSymbol }
  | { kind: 'backspace' }
  | { kind: 'clear' };

const MAX_TYPED_LENGTH = 16;

const TRAILING_FRACTION = / ?\d+\/\d+$/;
const TRAILING_UNIT = /(?:['"]| ?(?:mm|cm|m))$/;
/** Feet, metres and centimetres may be followed by a smaller unit. */
const TRAILING_MAJOR_UNIT = /(?:'|[\d ]m|cm)$/;

function appendNumeral(text: string, numeral: string): string {
  if (TRAILING_MAJOR_UNIT.test(text)) return `${text} ${numeral}`;
  // A digit here would silently turn 5/16 into 5/163.
  if (TRAILING_FRACTION.test(text) || TRAILING_UNIT.test(text)) return text;
  return text.length < MAX_TYPED_LENGTH ? text + numeral : text;
}

/** A second fraction key corrects the first. */
function appendFraction(text: string, fraction: string): string {
  const wholePart = text.replace(/"$/, '').replace(TRAILING_FRACTION, '').replace(/[. ]$/, '');
  return wholePart === '' ? fraction : `${wholePart} ${fraction}`;
}

/** A second unit key corrects the first. */
function appendUnit(text: string, symbol: UnitSymbol): string {
  const number = text.replace(TRAILING_UNIT, '');
  if (number === '') return text;
  return symbol === "'" || symbol === '"' ? number + symbol : `${number} ${symbol}`;
}

/** Removes what one key press added. */
function removeLastToken(text: string): string {
  const token = [TRAILING_UNIT, TRAILING_FRACTION].find((pattern) => pattern.test(text));
  return token ? text.replace(token, '') : text.slice(0, -1).trimEnd();
}

export function applyKey(text: string, key: KeypadKey): string {
  switch (key.kind) {
    case 'digit':
      return appendNumeral(text, key.digit);
    case 'point':
      return /\.\d*$/.test(text) ? text : appendNumeral(text, '.');
    case 'fraction':
      return appendFraction(text, key.fraction);
    case 'unit':
      return appendUnit(text, key.symbol);
    case 'backspace':
      return removeLastToken(text);
    case 'clear':
      return '';
  }
}
