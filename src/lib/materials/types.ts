import type { BalusterStyle } from '../catalog/types';
import type { BalusterSize } from '../layout/inputs';

export interface BalusterGroup extends BalusterSize {
  /** Null for a custom width. */
  style: BalusterStyle | null;
  /** Null for a custom width with no height. */
  lengthMm: number | null;
  count: number;
}

export interface BalusterRow extends BalusterGroup {
  spareCount: number;
  orderCount: number;
  /** Without spares or waste. Null when lengthMm is. */
  linearLengthMm: number | null;
}

export interface RailRow {
  lengthMm: number;
  /** The number of top rails, and equally of bottom rails. */
  count: number;
}

export interface PostRow {
  widthMm: number;
  count: number;
}

export interface MaterialTotals {
  balusterCount: number;
  spareCount: number;
  orderCount: number;
  /** Of the baluster rows that have a length, without spares or waste. */
  linearLengthMm: number;
  postCount: number;
}

export interface BillOfMaterials {
  balusters: BalusterRow[];
  rails: RailRow[];
  posts: PostRow[];
  totals: MaterialTotals;
  /** These sections are included in the counts. */
  failingSectionLabels: string[];
  /** These sections are excluded from the counts. */
  invalidSectionLabels: string[];
  /** These sections have balusters on the treads, and no entry in `rails`. */
  treadSectionLabels: string[];
}
