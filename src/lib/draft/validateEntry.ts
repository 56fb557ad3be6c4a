import type { ZodMiniType } from 'zod/mini';

import type { FieldErrors, FieldReader } from './createFieldReader';

/** The form of a custom style or rule, read. A field that has an error holds no usable value. */
export interface EntryEvaluation<Fields> {
  fields: Fields;
  errors: FieldErrors<string>;
}

/** Merges the problems of `reader` with those of `schema`. Both must use the keys of `fields`. */
export function validateEntry<Fields, Field extends keyof Fields & string>(
  schema: ZodMiniType<Fields>,
  fields: Fields,
  reader: FieldReader<Field>,
): EntryEvaluation<Fields> {
  const errors: FieldErrors<string> = { ...reader.errors };
  for (const field of reader.emptyFields) errors[field] = 'Enter a size';
  for (const { path, message } of schema.safeParse(fields).error?.issues ?? []) {
    errors[String(path[0])] ??= message;
  }
  return { fields, errors };
}
