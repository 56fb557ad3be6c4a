/** One family name per weight: Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensedSemiBold: 'BarlowSemiCondensed_600SemiBold',
  condensedBold: 'BarlowSemiCondensed_700Bold',
} as const;

interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  /** Null keeps the font's own, so that a smaller fraction does not make its line taller. */
  lineHeight: number | null;
  /** Upper bound of the theme's type scale multiplied by the system text size. */
  maxScale: number;
}

function createMetrics(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number | null,
  maxScale: number,
): TextMetrics {
  return { fontFamily: FONT_FAMILIES[family], fontSize, lineHeight, maxScale };
}

export const TEXT_VARIANTS = {
  title: createMetrics('condensedBold', 30, 36, 1.3),
  titleCompact: createMetrics('condensedBold', 27, 33, 1.3),
  heading: createMetrics('condensedSemiBold', 21, null, 1.6),
  figureLarge: createMetrics('condensedSemiBold', 32, null, 1.5),
  figure: createMetrics('condensedSemiBold', 27, null, 1.5),
  mark: createMetrics('condensedBold', 96, null, 1.3),
  badge: createMetrics('condensedBold', 19, 23, 1.5),
  badgeSmall: createMetrics('condensedBold', 13, 16, 1.6),
  key: createMetrics('condensedSemiBold', 25, 30, 1.3),
  keySmall: createMetrics('condensedSemiBold', 16, 20, 1.3),
  keyWord: createMetrics('semiBold', 18, 22, 1.3),
  button: createMetrics('semiBold', 17, 22, 1.6),
  segment: createMetrics('medium', 15, 19, 1.6),
  segmentSelected: createMetrics('semiBold', 15, 19, 1.6),
  body: createMetrics('regular', 16, 22, 2),
  bodyMedium: createMetrics('medium', 16, 21, 2),
  bodyStrong: createMetrics('semiBold', 16, 21, 2),
  detail: createMetrics('regular', 14, 19, 2),
  detailMedium: createMetrics('medium', 14, 19, 2),
  detailStrong: createMetrics('semiBold', 14, 19, 2),
  label: createMetrics('medium', 13, 17, 2),
  tab: createMetrics('semiBold', 12, 15, 1.3),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Size of a fraction relative to its whole number. */
export const FRACTION_SCALE = 2 / 3;

export const MIXED_NUMBER_SPACE = /(\d) (?=\d+\/\d)/g;

/** Barlow's space is so narrow that `1 1/2` reads as `11/2`. */
export function widenMixedNumbers(text: string): string {
  return text.replace(MIXED_NUMBER_SPACE, '$1\u00A0\u00A0');
}

const SPACE_BEFORE_UNIT = /(\d"?) (?=(?:mm|m|ft|long|treads?|posts?)\b)/g;

/** Widens mixed numbers, and keeps each number on one line with its unit. */
export function typesetLengths(text: string): string {
  return widenMixedNumbers(text).replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
