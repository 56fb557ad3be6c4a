export const MAX_LENGTH_CHARACTERS = 40;

export type LengthErrorCode =
  | 'empty'
  | 'tooManyCharacters'
  | 'notALength'
  | 'negative'
  | 'unfinishedFraction'
  | 'zeroDenominator'
  | 'improperFraction'
  | 'fractionWithoutUnit'
  | 'missingUnit'
  | 'mixedUnits'
  | 'inchOverflow'
  | 'metricOverflow'
  | 'ambiguousComma'
  | 'ambiguousPoint';

export interface LengthError {
  code: LengthErrorCode;
}
