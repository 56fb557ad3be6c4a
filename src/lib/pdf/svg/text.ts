import { formatCoordinate } from '../../drawing/geometry';
import { splitFractions } from '../../length/splitFractions';
import { renderAt, renderElement } from './elements';
import { escapeMarkup } from './escapeMarkup';
import { estimateTextWidth, type Font } from './measureText';
import { COLORS } from './printColors';
import { wrapText } from './wrapText';

export interface TextStyle extends Font {
  color?: string;
  /** Semi-condensed, for titles and figures. */
  isDisplay?: boolean;
  /** Sets fractions smaller than the whole number. */
  isFigure?: boolean;
  align?: 'start' | 'end';
}

/** SVG whose origin is its top left corner. */
export interface Fragment {
  height: number;
  svg: string;
}

export const TEXT = {
  body: { size: 10 },
  strong: { size: 10, isBold: true },
  detail: { size: 9, color: COLORS.muted },
  label: { size: 8, color: COLORS.muted },
  heading: { size: 12.5, isBold: true, isDisplay: true },
  title: { size: 20, isBold: true, isDisplay: true },
} satisfies Record<string, TextStyle>;

const FRACTION_SIZE_RATIO = 0.72;
const FRACTION_GAP_EM = 0.2;

export function getLineHeight({ size }: Font): number {
  return size < 16 ? size * 1.36 : size * 1.2;
}

/** Widens the space of a mixed number, so that `1 1/2"` does not read as `11/2"`. */
function renderContent(text: string, style: TextStyle): string {
  if (!text.includes('/')) return escapeMarkup(text);
  const segments = splitFractions(text).map((segment, index, all) => {
    const content = escapeMarkup(segment.text);
    if (!segment.isFraction) return content;
    const followsWholeNumber = /\d $/.test(all[index - 1]?.text ?? '');
    const attributes = {
      dx: followsWholeNumber && !style.isFigure ? style.size * FRACTION_GAP_EM : undefined,
      'font-size': style.isFigure ? style.size * FRACTION_SIZE_RATIO : undefined,
    };
    return renderElement('tspan', attributes, content);
  });
  return segments.join('');
}

/** `x` is the left edge of the text, or its right edge when it is aligned to the end. */
export function renderLine(text: string, x: number, top: number, style: TextStyle): string {
  const y = top + getLineHeight(style) / 2 + style.size * 0.35;
  // A packet has thousands of lines, so this avoids the general path of renderElement.
  let tag = `<text x="${formatCoordinate(x)}" y="${formatCoordinate(y)}" font-size="${formatCoordinate(style.size)}"`;
  if (style.color) tag += ` fill="${style.color}"`;
  if (style.align) tag += ` text-anchor="${style.align}"`;
  if (style.isBold) tag += style.isDisplay ? ' class="display"' : ' class="bold"';
  return `${tag}>${renderContent(text, style)}</text>`;
}

export function layoutLines(lines: string[], style: TextStyle, width: number): Fragment {
  const lineHeight = getLineHeight(style);
  const x = style.align === 'end' ? width : 0;
  const svg = lines.reduce(
    (markup, line, index) => markup + renderLine(line, x, index * lineHeight, style),
    '',
  );
  return { height: lines.length * lineHeight, svg };
}

/** Wraps `text` to `width` as one paragraph; its line breaks become spaces. */
export function layoutText(text: string, style: TextStyle, width: number): Fragment {
  return layoutLines(
    wrapText(text.replace(/[\r\n\u2028\u2029]+/g, ' '), style, width),
    style,
    width,
  );
}

/** Reduces the size, if necessary, so that `text` fits `width` on one line. */
export function fitTextStyle(text: string, style: TextStyle, width: number): TextStyle {
  return { ...style, size: style.size * Math.min(width / estimateTextWidth(text, style), 1) };
}

export function stackFragments(fragments: Fragment[]): Fragment {
  let height = 0;
  let svg = '';
  for (const fragment of fragments) {
    svg += renderAt(0, height, fragment.svg);
    height += fragment.height;
  }
  return { height, svg };
}

export function joinParts(parts: string[]): string {
  return parts.filter((part) => part.trim() !== '').join(' · ');
}
