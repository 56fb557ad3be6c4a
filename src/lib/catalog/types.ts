import type { BalusterSize, OpeningLimits, RailType, SectionInputs } from '../layout/inputs';
import type { ValidSectionResult } from '../layout/results';

export const MATERIALS = [
  'wood',
  'iron',
  'steel',
  'aluminum',
  'composite',
  'vinyl',
  'glass',
] as const;
export const PROFILES = ['square', 'round', 'flat'] as const;

export type Material = (typeof MATERIALS)[number];
export type Profile = (typeof PROFILES)[number];

export interface BalusterStyle extends BalusterSize {
  id: string;
  name: string;
  builtIn: boolean;
  material: Material;
  profile: Profile;
  depthMm: number;
  defaultLengthMm: number;
}

export interface CodeRule extends OpeningLimits {
  id: string;
  name: string;
  builtIn: boolean;
  citation: string;
  appliesTo: RailType | 'both';
  /** Null when the triangle check shares `citation` or does not exist. */
  triangleCitation: string | null;
  /** Heights above the nosings, noted on stair results and never checked. */
  handrail?: { minHeightMm: number; maxHeightMm: number; citation: string };
}

/** Custom entries followed by the built-in ones. */
export interface Catalog {
  styles: BalusterStyle[];
  rules: CodeRule[];
}

export type BalusterChoice =
  { kind: 'style'; styleId: string } | ({ kind: 'custom' } & BalusterSize);

/** Everything that determines a layout, with the style and the rule referenced by id. */
export interface LayoutSpec {
  inputs: SectionInputs;
  baluster: BalusterChoice;
  codeRuleId: string;
}

/** A valid result with the catalog entries that produced it: the input of drawings and text. */
export interface EvaluatedLayout {
  result: ValidSectionResult;
  /** Null for a custom width. */
  style: BalusterStyle | null;
  rule: CodeRule;
}
