import type { Status } from '../layout/results';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface Notice {
  tone: 'warning' | 'info';
  text: string;
}

/** The words and figures of a result, shared by the result card and the PDF. */
export interface ResultDescription {
  status: Status;
  /** Example: `Baluster gaps are under 4"`. */
  reason: string;
  /** The citation of the check that decides the status. */
  citation: string;
  /** The number that − and + change. Examples: `13` Balusters, `3` Per tread. */
  count: LabeledValue;
  /** The two primary figures; the first is a horizontal gap or opening. */
  figures: [LabeledValue, LabeledValue];
  /** Secondary figures that only some layouts have. Empty for a plain flat rail. */
  details: LabeledValue[];
  /** Set when the layout passes within 1/16" of the limit; shown beside the + button. */
  tightNotice: string | null;
  /** Set when the layout passes but has no marks; shown beside the badge. */
  unmarkableNotice: string | null;
  notices: Notice[];
}

export interface MarkDescription {
  lengthMm: number;
  /** Example: `4 1/2"`. */
  text: string;
  /** On treads, the baluster's length or how much longer it is than the first. */
  detail: string | null;
}

/** The tape marks of a result, shared by the marks list, marking and the PDF. */
export interface MarksDescription {
  stepMm: number;
  marks: MarkDescription[];
  /** Example: `Center`. */
  referenceLabel: string;
  /** Example: `from the left post face`. */
  originLabel: string;
  /** Null when there are no marks. */
  firstCenter: string | null;
  /** Shown above the list when the step was refined. */
  stepNotice: string | null;
  /** Shown below the list when a spacer block would open the last gap to the limit. */
  spacerNotice: string | null;
  /** Shown in place of the list when `marks` is empty. */
  emptyReason: string | null;
}
