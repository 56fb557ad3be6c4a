import { parseLength } from './parseLength';
import { LENGTH_UNITS } from './unitNames';
import type { Units } from './units';

/** Denominators are those of a tape, so `11/2` is an error and not the start of `11/25`. */
const ENDINGS = [
  '/16"',
  '/32"',
  '/64"',
  '1/2"',
  ' 1/2"',
  '.5',
  ',5',
  ...LENGTH_UNITS.flatMap(({ names }) => names),
];

/** The start of millimeters grouped with a space: `1 85` of `1 850`. */
const PARTIAL_GROUP = /^\s*\d{1,3}\s\d{1,2}$/;

/** True when non-empty `text` does not parse, but would after more typing. */
export function isPartialLength(text: string, units: Units): boolean {
  const parsed = parseLength(text, units);
  if (parsed.ok || parsed.error.code === 'empty') return false;
  if (units === 'metric' && PARTIAL_GROUP.test(text)) return true;
  return ENDINGS.flatMap((ending) => listCompletions(text.toLowerCase(), ending)).some(
    (completion) => parseLength(completion, units).ok,
  );
}

/** Every way to finish `text` with `ending`, of which it may already hold the first characters. */
function listCompletions(text: string, ending: string): string[] {
  return [...ending].flatMap((_, typedCount) =>
    text.endsWith(ending.slice(0, typedCount)) ? [text + ending.slice(typedCount)] : [],
  );
}
