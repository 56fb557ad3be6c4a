import * as z from 'zod/mini';
import { MAX_LENGTH_MM } from '../layout/limits';

/** SQLite drivers cut text at a NUL, and UTF-8 cannot hold an unpaired surrogate. */
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/** Ids appear in routes, so they are limited to URL-safe characters. */
export const idSchema = z
  .string('An ID is missing')
  .check(z.regex(/^[\w-]{1,64}$/, 'An ID is not readable'));

/** Trims the text. `label` starts the user-facing messages, here and below. */
export function createTextSchema(label: string, maxLength: number) {
  const maxLengthText = maxLength.toLocaleString('en-US');
  return z.string(`${label} must be text`).check(
    z.overwrite((text: string) => text.replace(UNSTORABLE_PATTERN, '').trim()),
    z.maxLength(maxLength, `${label} must be ${maxLengthText} characters or fewer`),
  );
}

export function createRequiredTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).check(z.minLength(1, `${label} is required`));
}

export function createIntegerSchema(label: string, minimum: number, maximum: number) {
  const message = `${label} must be a whole number from ${minimum} to ${maximum}`;
  return z.int(message).check(z.gte(minimum, message), z.lte(maximum, message));
}

export function createLengthSchema(label: string) {
  return createBoundedLengthSchema(label).check(z.gt(0, `${label} must be more than 0`));
}

export function createNonNegativeLengthSchema(label: string) {
  return createBoundedLengthSchema(label).check(z.gte(0, `${label} cannot be negative`));
}

function createBoundedLengthSchema(label: string) {
  return z
    .number(`${label} must be a length`)
    .check(z.lt(MAX_LENGTH_MM, `${label} must be under 10 m (32' 9")`));
}
