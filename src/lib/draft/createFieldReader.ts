import { parseAngle } from '../length/parseAngle';
import { describeLengthError } from '../messages/describeLengthError';
import { isDraftEmpty, type LengthDraft, parseLengthDraft } from './lengthDraft';

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

/**
 * Turns the text of a form's fields into numbers and collects every problem. A field with a
 * problem reads as NaN, so check `errors` and `emptyFields` before using any value.
 */
export function createFieldReader<Field extends string>() {
  const errors: FieldErrors<Field> = {};
  const emptyFields: Field[] = [];

  function recordEmpty(field: Field): number {
    emptyFields.push(field);
    return NaN;
  }

  function recordError(field: Field, message: string): number {
    errors[field] = message;
    return NaN;
  }

  function readLength(field: Field, draft: LengthDraft): number {
    if (isDraftEmpty(draft)) return recordEmpty(field);
    const parsed = parseLengthDraft(draft);
    return parsed.ok ? parsed.lengthMm : recordError(field, describeLengthError(parsed.error));
  }

  function readOptionalLength(field: Field, draft: LengthDraft): number | null {
    return isDraftEmpty(draft) ? null : readLength(field, draft);
  }

  function readAngle(field: Field, text: string): number {
    if (text.trim() === '') return recordEmpty(field);
    return parseAngle(text) ?? recordError(field, 'Enter degrees, like 36.9');
  }

  function readInteger(field: Field, text: string): number {
    if (text.trim() === '') return recordEmpty(field);
    return /^\s*\d+\s*$/.test(text) ? Number(text) : recordError(field, 'Enter a whole number');
  }

  return { errors, emptyFields, readLength, readOptionalLength, readAngle, readInteger };
}

export type FieldReader<Field extends string> = ReturnType<typeof createFieldReader<Field>>;
