import { getDefaultLabel } from '../jobs/getDefaultLabel';
import type { SectionFields } from '../jobs/types';
import { createDraftFromSpec } from './createDraftFromSpec';
import { createDefaultDraft, type LayoutDraft } from './layoutDraft';
import { createLengthDraft, EMPTY_LENGTH, type LengthDraft } from './lengthDraft';

/** The fields that the Section Editor adds to the layout form, as typed. */
export interface DetailsDraft {
  label: string;
  quantity: string;
  balusterHeight: LengthDraft;
  postCount: string;
  notes: string;
}

export interface SectionDraft {
  layout: LayoutDraft;
  details: DetailsDraft;
}

export function createSectionDraft(section: SectionFields): SectionDraft {
  return {
    layout: createDraftFromSpec(section),
    details: {
      label: section.label,
      quantity: String(section.quantity),
      balusterHeight: createLengthDraft(section.balusterHeightMm),
      postCount: String(section.postCount ?? ''),
      notes: section.notes,
    },
  };
}

/** Continues from the last of `sections`, without its run, tread count and manual count. */
export function createNextSectionDraft(
  sections: SectionFields[],
  defaultRuleId: string,
): SectionDraft {
  const previous = sections.at(-1);
  const layout = previous ? createDraftFromSpec(previous) : createDefaultDraft(defaultRuleId);
  return {
    layout: { ...layout, runLength: EMPTY_LENGTH, treadCount: '', overrideCount: null },
    details: {
      label: getDefaultLabel(sections.map(({ label }) => label)),
      quantity: '1',
      balusterHeight: createLengthDraft(previous?.balusterHeightMm ?? null),
      postCount: '',
      notes: '',
    },
  };
}

/** The field that `createNextSectionDraft` leaves for the user to enter. */
export function getRunField({ kind }: LayoutDraft): 'runLength' | 'treadCount' {
  return kind === 'treads' ? 'treadCount' : 'runLength';
}
