import { formatFileDate } from '../storage/formatFileDate';
import { splitGraphemes } from './svg/measureText';

const MAX_FILE_NAME_BYTES = 255;
const DEFAULT_NAME = 'Railing layout';

/** Reserved in a path or a file URI, plus control, direction and unpaired surrogate characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%^`[\]{}\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** Measures the decomposed form, which is the longer one and the one that iOS stores. */
function getByteLength(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (getByteLength(result + grapheme) > maxBytes) break;
    result += grapheme;
  }
  return result;
}

/** Example: `Back deck 2027-01-10.pdf`, with the date in the local time zone. */
export function getPacketFileName(projectName: string, date: Date): string {
  const suffix = ` ${formatFileDate(date)}.pdf`;
  const safeName = projectName
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = truncateToBytes(safeName, MAX_FILE_NAME_BYTES - suffix.length).trimEnd();
  return `${name || DEFAULT_NAME}${suffix}`;
}
