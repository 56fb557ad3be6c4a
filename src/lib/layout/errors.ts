export type LayoutField =
  | 'runLength'
  | 'postWidth'
  | 'balusterWidth'
  | 'narrowestWidth'
  | 'rise'
  | 'tread'
  | 'angle'
  | 'nosing'
  | 'railClearance'
  | 'treadCount'
  | 'fixedOnCenter'
  | 'bracketAllowance'
  | 'count'
  | 'codeRule';

export type RangeErrorCode =
  'notPositive' | 'negative' | 'tooLong' | 'angleTooLow' | 'angleTooHigh';

export type LayoutError = { field: LayoutField } & (
  | {
      code:
        | RangeErrorCode
        | 'runWithinPosts'
        | 'narrowestAboveWidth'
        | 'balustersDoNotFit'
        | 'tooManyBalusters'
        | 'treadCountOutOfRange'
        | 'styleMissing'
        | 'ruleMissing'
        | 'ruleNotApplicable';
    }
  | { code: 'notAboveBalusterWidth'; balusterWidthMm: number }
  | { code: 'countOutOfRange'; minCount: number }
  /** limitMm is exclusive. */
  | { code: 'bracketTooLong'; limitMm: number }
);

export type SplitField = 'overallLength' | 'postWidth' | 'maxOpening' | 'angle';

export interface SplitError {
  field: SplitField;
  code: RangeErrorCode | 'overallTooLong' | 'postsDoNotFit' | 'tooManyBays';
}
