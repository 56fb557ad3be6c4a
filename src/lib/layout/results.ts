import type { LayoutError } from './errors';
import type { FlatInputs, RakeInputs, TreadInputs } from './inputs';

export type Status = 'pass' | 'fail';

export interface InvalidLayout {
  status: 'invalid';
  error: LayoutError;
}

/** Lengths are along the rail unless their comment says horizontal. */
export interface ValidLayout {
  status: Status;
  balusterCount: number;
  automaticCount: number;
  insideRunMm: number;
  clearGapMm: number;
  /** Equals clearGapMm unless the spacing is fixed. */
  endGapMm: number;
  onCenterMm: number;
  /** From the left (lower) post face, not rounded. */
  centerMarksMm: number[];
  /** 0 on a flat rail. */
  angleDeg: number;
  /** Horizontal. */
  widestOpeningMm: number;
  /** Horizontal. */
  balusterWidthMm: number;
  /** Horizontal. */
  narrowestWidthMm: number;
  /** Horizontal. */
  maxOpeningMm: number;
}

/** All lengths are horizontal, except extraLengthsMm. */
export interface TreadLayout {
  status: Status;
  countPerTread: number;
  automaticCount: number;
  balusterCount: number;
  treadMm: number;
  clearGapMm: number;
  onCenterMm: number;
  widestOpeningMm: number;
  /** Back from the nosing of each tread, not rounded. */
  centerMarksMm: number[];
  /** How much longer each baluster of a tread is than the first. */
  extraLengthsMm: number[];
  angleDeg: number;
  balusterWidthMm: number;
  narrowestWidthMm: number;
  maxOpeningMm: number;
}

export type TriangleCheck =
  | { kind: 'notApplicable' }
  | { kind: 'needsSteps' }
  /** maxClearanceMm is the clearance at which the sphere reaches the limit; it may be negative. */
  | { kind: 'needsClearance'; maxClearanceMm: number }
  | { kind: 'checked'; status: Status; sphereMm: number; limitMm: number; maxClearanceMm: number };

interface CommonResult {
  /** Combines the opening check and the stair triangle check. */
  status: Status;
  /** For one section; on treads, the total of all treads. */
  balusterCount: number;
  isTight: boolean;
}

export interface RailResult extends CommonResult {
  kind: 'rail';
  inputs: FlatInputs | RakeInputs;
  layout: ValidLayout;
  triangle: TriangleCheck;
  railCutLengthMm: number;
}

export interface TreadResult extends CommonResult {
  kind: 'treads';
  inputs: TreadInputs;
  layout: TreadLayout;
}

export type ValidSectionResult = RailResult | TreadResult;
export type SectionResult = ValidSectionResult | InvalidLayout;
