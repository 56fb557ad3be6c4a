import { MAX_LENGTH_CHARACTERS, type LengthError, type LengthErrorCode } from '../length/errors';

const MESSAGES: Record<LengthErrorCode, string> = {
  empty: 'Enter a length',
  tooManyCharacters: `Use ${MAX_LENGTH_CHARACTERS} characters or fewer`,
  notALength: 'Enter a length, like 72 1/2" or 1800 mm',
  negative: 'Leave out the minus sign',
  unfinishedFraction: 'Finish the fraction, like 3 1/2',
  zeroDenominator: 'A fraction cannot be over 0. Try 1/2 or 5/16',
  improperFraction: 'Check the fraction. Leave a space, like 1 1/2',
  fractionWithoutUnit: 'Add " for inches, or use a decimal',
  missingUnit: 'Give each number a unit, like 6\' 3" or 1 m 80 cm',
  mixedUnits: 'Use feet and inches or metric, not both',
  inchOverflow: 'Inches after feet must be under 12',
  metricOverflow: 'The second number is too large. Write it like 1 m 200 mm',
  ambiguousComma: 'The comma is unclear. Write 1200 or 1.2',
  ambiguousPoint: 'The point is unclear. Write 1200 or 1.2 m',
};

export function describeLengthError(error: LengthError): string {
  return MESSAGES[error.code];
}
