import * as z from 'zod/mini';

import { formatExactLength } from '../length/formatLength';
import { type ParsedLength, parseLength } from '../length/parseLength';
import type { Units } from '../length/units';

/**
 * The value of a length field. It stays `exact` until the user edits it, and typed text keeps the
 * units it was typed in, so that neither opening a form nor switching units changes a length.
 */
export const lengthDraftSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('exact'), lengthMm: z.number() }),
  z.object({ kind: z.literal('typed'), text: z.string(), units: z.enum(['imperial', 'metric']) }),
]);

export type LengthDraft = z.infer<typeof lengthDraftSchema>;

export const EMPTY_LENGTH: LengthDraft = { kind: 'typed', text: '', units: 'imperial' };

export function createLengthDraft(lengthMm: number | null): LengthDraft {
  return lengthMm === null ? EMPTY_LENGTH : { kind: 'exact', lengthMm };
}

export function isDraftEmpty(draft: LengthDraft): boolean {
  return draft.kind === 'typed' && draft.text.trim() === '';
}

export function parseLengthDraft(draft: LengthDraft): ParsedLength {
  return draft.kind === 'exact'
    ? { ok: true, lengthMm: draft.lengthMm }
    : parseLength(draft.text, draft.units);
}

export function getDraftText(draft: LengthDraft, units: Units): string {
  if (draft.kind === 'exact') return formatExactLength(draft.lengthMm, units);
  if (draft.units === units) return draft.text;
  const parsed = parseLengthDraft(draft);
  return parsed.ok ? formatExactLength(parsed.lengthMm, units) : draft.text;
}

/** The unit that a field shows after text that ends in a bare number. */
export function getImpliedUnit(text: string, units: Units): string {
  if (!/\d$/.test(text)) return '';
  if (/^[\d.\s]+'[\d./\s]+$/.test(text)) return '"';
  if (!/^[\d.,/\s-]+$/.test(text)) return '';
  return units === 'imperial' ? '"' : ' mm';
}
