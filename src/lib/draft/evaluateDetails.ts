import type * as z from 'zod/mini';

import { sectionDetailsSchema } from '../jobs/sectionSchema';
import { createFieldReader, type FieldErrors } from './createFieldReader';
import type { DetailsDraft } from './sectionDraft';

export type DetailsField = keyof DetailsDraft;

type SectionDetails = z.infer<typeof sectionDetailsSchema>;

export type DetailsEvaluation =
  | { state: 'valid'; details: SectionDetails }
  | { state: 'invalid'; field: DetailsField; errors: FieldErrors<DetailsField> };

/** In the order of the form. */
const SCHEMA_KEYS: [DetailsField, keyof SectionDetails][] = [
  ['label', 'label'],
  ['quantity', 'quantity'],
  ['balusterHeight', 'balusterHeightMm'],
  ['postCount', 'postCount'],
  ['notes', 'notes'],
];

export function evaluateDetails(draft: DetailsDraft): DetailsEvaluation {
  const reader = createFieldReader<DetailsField>();
  const hasPostCount = draft.postCount.trim() !== '';
  const parsed = sectionDetailsSchema.safeParse({
    label: draft.label,
    quantity: reader.readInteger('quantity', draft.quantity),
    balusterHeightMm: reader.readOptionalLength('balusterHeight', draft.balusterHeight),
    postCount: hasPostCount ? reader.readInteger('postCount', draft.postCount) : null,
    notes: draft.notes,
  });
  if (parsed.success) return { state: 'valid', details: parsed.data };

  // An unreadable field reads as NaN, so the schema reports it too, in less specific words.
  const errors: FieldErrors<DetailsField> = {};
  for (const [field, key] of SCHEMA_KEYS) {
    const issue = parsed.error.issues.find(({ path }) => path[0] === key);
    if (issue) errors[field] = reader.errors[field] ?? issue.message;
  }
  const [field] = Object.keys(errors) as [DetailsField];
  return { state: 'invalid', field, errors };
}
