import type { SectionFields } from '../jobs/types';
import type { RunSplit } from '../layout/splitRun';
import { createDefaultDraft, type LayoutDraft } from './layoutDraft';
import { createLengthDraft, EMPTY_LENGTH, type LengthDraft } from './lengthDraft';
import { createNextSectionDraft } from './sectionDraft';

/** The Split a long run form, as typed. */
export interface SplitDraft {
  label: string;
  overallLength: LengthDraft;
  maxOpening: LengthDraft;
  /** Flat or rake. Its run length is unused, and its run axis is that of `overallLength`. */
  layout: LayoutDraft;
}

/** Takes from the last of `sections` only what the form shows, and the mark reference. */
export function createSplitDraft(sections: SectionFields[], defaultRuleId: string): SplitDraft {
  const { layout, details } = createNextSectionDraft(sections, defaultRuleId);
  const { styleId, balusterWidth, narrowestWidth, postWidth, markReference } = layout;
  return {
    label: details.label,
    overallLength: EMPTY_LENGTH,
    maxOpening: EMPTY_LENGTH,
    layout: {
      ...createDefaultDraft(layout.codeRuleId),
      styleId,
      balusterWidth,
      narrowestWidth,
      postWidth,
      markReference,
    },
  };
}

/** The layout of one bay. Without a split, it has no run. */
export function createBayDraft(layout: LayoutDraft, split: RunSplit | null): LayoutDraft {
  return { ...layout, runAxis: 'slope', runLength: createLengthDraft(split?.insideRunMm ?? null) };
}
