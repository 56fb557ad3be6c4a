import { LIMITS } from './limits';

/** Appends the marker, and shortens `name` where the result would exceed the name limit. */
export function getCopyName(name: string, marker: 'copy' | 'restored'): string {
  const suffix = ` (${marker})`;
  const prefix = name.slice(0, LIMITS.nameLength - suffix.length);
  // The cut may fall inside a surrogate pair.
  return prefix.replace(/[\ud800-\udbff]$/, '').trimEnd() + suffix;
}
