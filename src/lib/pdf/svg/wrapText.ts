import { estimateTextWidth, PRINTABLE_LATIN, splitGraphemes, type Font } from './measureText';

/** A run of non-spaces with its trailing spaces. `1 1/2"` and `95 mm` count as one word. */
const WORD = /(?:\d (?=\d+\/\d|mm\b)|[^ ])+ *| +/g;

function normalizeWhitespace(text: string): string {
  if (PRINTABLE_LATIN.test(text)) return text.trim();
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function wrapParagraph(paragraph: string, font: Font, maxWidth: number): string[] {
  if (estimateTextWidth(paragraph, font) <= maxWidth) return [paragraph];
  const pieces = (paragraph.match(WORD) ?? []).flatMap((word) =>
    estimateTextWidth(word.trimEnd(), font) > maxWidth ? splitGraphemes(word) : [word],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const piece of pieces) {
    const visibleWidth = estimateTextWidth(piece.trimEnd(), font);
    if (line !== '' && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += piece;
    lineWidth += estimateTextWidth(piece, font);
  }
  return [...lines, line];
}

/**
 * Breaks at spaces, and inside a word that is wider than `maxWidth`. Typed line breaks are kept,
 * but consecutive blank lines become one, so that text cannot produce a blank page.
 */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  const normalizedText = normalizeWhitespace(text);
  if (normalizedText === '') return [];
  if (!normalizedText.includes('\n')) return wrapParagraph(normalizedText, font, maxWidth);
  return normalizedText.split('\n').flatMap((line) => wrapParagraph(line, font, maxWidth));
}
