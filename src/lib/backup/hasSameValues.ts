/** Deep equality of JSON values, without regard to key order or the top-level `ignoredKeys`. */
export function hasSameValues(
  first: unknown,
  second: unknown,
  ignoredKeys: string[] = [],
): boolean {
  if (!isRecord(first) || !isRecord(second)) return first === second;
  return Object.keys({ ...first, ...second }).every(
    (key) => ignoredKeys.includes(key) || hasSameValues(first[key], second[key]),
  );
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
