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

export type LayoutError = { field: LayoutField; code: 'notPositive' | 'tooLong' };
