import type { Steps } from '../layout/inputs';
import type { Units } from '../length/units';
import type { BalusterShape } from './silhouette';

export type ElevationVariant = 'full' | 'thumbnail' | 'marking';

export interface Annotations {
  /** Null omits the dimension. */
  label: string | null;
  marksMm: number[];
  units: Units;
  labelSize: number;
  numberSize: number;
}

export interface Canvas {
  width: number;
  height: number;
  /** Null omits the tape and the dimension. */
  annotations: Annotations | null;
  /** Null unless the drawing shows marking progress. */
  currentIndex: number | null;
}

/** Lengths are horizontal unless their comment says otherwise. */
export interface RailModel {
  angleDeg: number;
  runMm: number;
  postWidthMm: number;
  baluster: BalusterShape;
  centersMm: number[];
  /** Opening i lies to the left of baluster i. */
  failingOpeningIndexes: number[];
  /** Along the rail. */
  bracketAllowanceMm: number;
  /** Null on a flat rail. */
  stair: (Steps & { railClearanceMm: number; isTriangleFailing: boolean }) | null;
}

export interface TreadModel extends Steps {
  angleDeg: number;
  treadCount: number;
  postWidthMm: number;
  baluster: BalusterShape;
  /** Back from the nosing of each tread. */
  centersMm: number[];
  isFailing: boolean;
}
