import type { ZodMiniType } from 'zod/mini';
import { StorageError } from './errors';

/** Returns the normalized value without unknown keys, or throws the first issue. */
export function parseInput<Output>(schema: ZodMiniType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new StorageError({ code: 'invalidInput', message: result.error.issues[0]?.message ?? '' });
}
