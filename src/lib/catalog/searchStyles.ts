import { foldText } from '../jobs/foldText';
import { normalizeLengthText } from '../length/normalizeLengthText';
import { parseLength } from '../length/parseLength';
import type { Units } from '../length/units';
import { describeStyle } from '../messages/describeStyle';
import type { BalusterStyle } from './types';

/** A number, possibly unfinished (`1 1/`), with its optional unit. */
const SIZE_PATTERN = /(?:(?:\d+ )?\d+\/\d*|\d*[.,]\d+|\d+)(?: ?(?:"|(?:mm|cm|inches|inch|in)\b))?/g;
const WORD_SEPARATOR_PATTERN = /[\s"'.,/()×·]+/;
/** Lets `38 mm` find a 38.1 mm baluster. */
const SIZE_TOLERANCE_MM = 0.5;

function parseTerms(text: string) {
  const normalizedText = foldText(normalizeLengthText(text))
    .replace(/-/g, ' ')
    .replace(/aluminium/g, 'aluminum');
  const words = normalizedText.replace(SIZE_PATTERN, ' ').split(WORD_SEPARATOR_PATTERN);
  return {
    sizes: [...(normalizedText.match(SIZE_PATTERN) ?? [])],
    // The x of 2x2 only separates two sizes.
    words: words.filter((word) => word !== '' && word !== 'x'),
  };
}

/** A number without a unit is tried as inches and as millimeters. */
function hasDimension(style: BalusterStyle, size: string): boolean {
  const dimensionsMm = [
    style.widthMm,
    style.narrowestWidthMm,
    style.depthMm,
    style.defaultLengthMm,
  ];
  return [parseLength(size, 'imperial'), parseLength(size, 'metric')].some(
    (parsed) =>
      parsed.ok &&
      dimensionsMm.some((lengthMm) => Math.abs(lengthMm - parsed.lengthMm) <= SIZE_TOLERANCE_MM),
  );
}

/**
 * Returns the styles that match every word and size of `query`. Sizes match by value, so `1/2`
 * does not find 1 1/2". They match by prefix only when no style matches by value.
 */
export function searchStyles(styles: BalusterStyle[], query: string, units: Units) {
  const { words, sizes } = parseTerms(query);
  const candidates = styles
    .map((style) => ({
      style,
      terms: parseTerms(`${style.name} · ${style.material} · ${describeStyle(style, units)}`),
    }))
    .filter(({ terms }) => words.every((word) => terms.words.some((term) => term.includes(word))));

  const valueMatches = candidates.filter(({ style, terms }) =>
    sizes.every((size) => terms.sizes.includes(size) || hasDimension(style, size)),
  );
  const prefixMatches = candidates.filter(({ terms }) =>
    sizes.every((size) => terms.sizes.some((term) => term.startsWith(size))),
  );
  return (valueMatches.length > 0 ? valueMatches : prefixMatches).map(({ style }) => style);
}
