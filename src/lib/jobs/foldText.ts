/** Characters that Unicode normalization does not reduce to what a plain keyboard types. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '⁄': '/',
};
const REPLACEABLE_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SORT_DIGIT_COUNT = 10;

/**
 * Removes differences of case, accents, punctuation style and spacing. The result is stored, so
 * a change to it needs a migration that rewrites the folded columns.
 */
export function foldText(text: string): string {
  return text
    .replace(/″/g, '"') // NFKD would split a double prime into two primes.
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEABLE_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Pads numbers, so that "Lot 2" sorts before "Lot 10". */
export function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0'));
}
