export interface Font {
  size: number;
  isBold?: boolean;
}

/** Upper bounds, in ems, for the regular weights of Barlow, Helvetica, Arial and Roboto. */
const ASCII_WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  ["ijl'|", 0.26],
  ['.,:;!I', 0.29],
  [' ', 0.33],
  ['frt-()[]{}"`', 0.37],
  ['\\*', 0.43],
  // Includes the gap that is added before a fraction.
  ['/', 0.6],
  ['cksvxyz', 0.52],
  ['abdeghnopqu0123456789JL?$_^', 0.57],
  ['ABEFKPSTVXYZ#&+<=>~', 0.67],
  ['CDGHNOQRUw', 0.77],
  ['Mm%', 0.89],
  ['W@', 1],
];

const WIDTHS_EM = new Map<string, number>([
  ...ASCII_WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
  ['\u00A0', 0.33],
  ['·', 0.34],
  ['°', 0.42],
  ['×', 0.6],
]);

const BOLD_WIDTH_RATIO = 1.08;
const FIRST_NON_EUROPEAN_CODE_POINT = 0x530;
const CJK = /^[\u2E80-\uD7AF\uF900-\uFAFF\uFF00-\uFFEF]/;
const WIDEST_EM = 1.35;

/** A flag, or a character with its accents, skin tone and joined emoji. */
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200D.|\p{M}|[\u{1F3FB}-\u{1F3FF}])*/gsu;
/** Text in which each code unit is a grapheme. Nearly all of a packet is, so it has fast paths. */
export const PRINTABLE_LATIN = /^[ -~\u00A0-\u00FF]*$/;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function getGraphemeWidthEm(grapheme: string): number {
  const knownWidthEm = WIDTHS_EM.get(grapheme);
  if (knownWidthEm !== undefined) return knownWidthEm;
  if (grapheme.charCodeAt(0) < FIRST_NON_EUROPEAN_CODE_POINT) {
    return grapheme === grapheme.toLowerCase() ? 0.82 : 1.05;
  }
  if (CJK.test(grapheme)) return 1.02;
  // A font without the joined emoji draws its parts side by side.
  return WIDEST_EM * grapheme.split('\u200D').length;
}

const LATIN_WIDTHS_EM = Array.from({ length: 256 }, (_, code) =>
  getGraphemeWidthEm(String.fromCharCode(code)),
);

/** Errs on the wide side, since the font that will draw the text is not known. */
export function estimateTextWidth(text: string, font: Font): number {
  let widthEm = 0;
  if (PRINTABLE_LATIN.test(text)) {
    for (let index = 0; index < text.length; index += 1) {
      widthEm += LATIN_WIDTHS_EM[text.charCodeAt(index)] ?? WIDEST_EM;
    }
  } else {
    for (const grapheme of splitGraphemes(text)) widthEm += getGraphemeWidthEm(grapheme);
  }
  return widthEm * font.size * (font.isBold ? BOLD_WIDTH_RATIO : 1);
}
