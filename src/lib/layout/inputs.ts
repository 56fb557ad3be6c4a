export type RunMode = 'inside' | 'centerToCenter';
export type RunAxis = 'slope' | 'horizontal';
export type MarkReference = 'center' | 'nearEdge' | 'farEdge';
export type RailType = 'flat' | 'rake';

export interface Steps {
  riseMm: number;
  /** Nosing to nosing. */
  treadMm: number;
  nosingMm: number;
}

export type Slope =
  | (Steps & {
      kind: 'steps';
      /** Vertical, from the nosing line to the bottom rail. Null skips the triangle check. */
      railClearanceMm: number | null;
    })
  | { kind: 'angle'; angleDeg: number };

interface CommonInputs {
  postWidthMm: number;
  /** Manual count (per tread when kind is 'treads'). Null selects the automatic count. */
  overrideCount: number | null;
  markReference: MarkReference;
}

interface RunInputs extends CommonInputs {
  runLengthMm: number;
  runMode: RunMode;
  /** Horizontal. Null selects equal gaps. */
  fixedOnCenterMm: number | null;
  /** Cut off each end of the rail, along the rail. */
  bracketAllowanceMm: number;
}

export interface FlatInputs extends RunInputs {
  kind: 'flat';
}

export interface RakeInputs extends RunInputs {
  kind: 'rake';
  runAxis: RunAxis;
  slope: Slope;
}

export interface TreadInputs extends CommonInputs, Steps {
  kind: 'treads';
  treadCount: number;
}

export type SectionInputs = FlatInputs | RakeInputs | TreadInputs;

export interface BalusterSize {
  widthMm: number;
  narrowestWidthMm: number;
}

export interface OpeningLimits {
  maxOpeningMm: number;
  /** Null when the rule has no stair triangle check. */
  triangleLimitMm: number | null;
}

export function getRailType(kind: SectionInputs['kind']): RailType {
  return kind === 'flat' ? 'flat' : 'rake';
}
