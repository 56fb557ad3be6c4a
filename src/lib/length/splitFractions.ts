export interface TextSegment {
  text: string;
  isFraction: boolean;
}

/** The whole token is captured, so that a date such as 1/2/2027 is not taken for a fraction. */
const SLASHED_NUMBERS = /(\d+(?:\/\d+)+)/;

/** Isolates the fractions of `text` for smaller type. The segments concatenate to `text`. */
export function splitFractions(text: string): TextSegment[] {
  const parts = text.split(SLASHED_NUMBERS);
  const segments: TextSegment[] = [];
  parts.forEach((part, index) => {
    const isFraction =
      /^\d+\/\d+$/.test(part) && isPartOfLength(parts[index - 1] ?? '', parts[index + 1] ?? '');
    const previous = segments[segments.length - 1];
    if (previous && !previous.isFraction && !isFraction) previous.text += part;
    else if (part !== '') segments.push({ text: part, isFraction });
  });
  return segments;
}

function isPartOfLength(textBefore: string, textAfter: string): boolean {
  return /[\d'][\s-]$/.test(textBefore) || /^["”″]/.test(textAfter);
}
