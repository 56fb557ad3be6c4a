import * as z from 'zod/mini';

import { DEFAULT_STYLE_ID } from '../catalog/builtInCatalog';
import { DEFAULT_NOSING_MM } from '../layout/limits';
import { createLengthDraft, EMPTY_LENGTH, lengthDraftSchema } from './lengthDraft';

/** The layout form as typed. It keeps the fields of every kind, so switching kinds loses nothing. */
export const layoutDraftSchema = z.object({
  kind: z.enum(['flat', 'rake', 'treads']),
  runMode: z.enum(['inside', 'centerToCenter']),
  runAxis: z.enum(['slope', 'horizontal']),
  runLength: lengthDraftSchema,
  postWidth: lengthDraftSchema,
  rise: lengthDraftSchema,
  tread: lengthDraftSchema,
  /** Null while the slope comes from the rise and the tread. */
  angle: z.nullable(z.string()),
  nosing: lengthDraftSchema,
  railClearance: lengthDraftSchema,
  treadCount: z.string(),
  fixedOnCenter: lengthDraftSchema,
  bracketAllowance: lengthDraftSchema,
  /** Null selects balusterWidth and narrowestWidth, which otherwise mirror the style. */
  styleId: z.nullable(z.string()),
  balusterWidth: lengthDraftSchema,
  narrowestWidth: lengthDraftSchema,
  codeRuleId: z.string(),
  overrideCount: z.nullable(z.number()),
  markReference: z.enum(['center', 'nearEdge', 'farEdge']),
});

export type LayoutDraft = z.infer<typeof layoutDraftSchema>;

const DEFAULT_POST_WIDTH_MM = 88.9;

export function createDefaultDraft(codeRuleId: string): LayoutDraft {
  return {
    kind: 'flat',
    runMode: 'inside',
    runAxis: 'slope',
    runLength: EMPTY_LENGTH,
    postWidth: createLengthDraft(DEFAULT_POST_WIDTH_MM),
    rise: EMPTY_LENGTH,
    tread: EMPTY_LENGTH,
    angle: null,
    nosing: createLengthDraft(DEFAULT_NOSING_MM),
    railClearance: EMPTY_LENGTH,
    treadCount: '',
    fixedOnCenter: EMPTY_LENGTH,
    bracketAllowance: EMPTY_LENGTH,
    styleId: DEFAULT_STYLE_ID,
    balusterWidth: EMPTY_LENGTH,
    narrowestWidth: EMPTY_LENGTH,
    codeRuleId,
    overrideCount: null,
    markReference: 'center',
  };
}
