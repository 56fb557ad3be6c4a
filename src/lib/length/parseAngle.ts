import { MAX_LENGTH_CHARACTERS } from './errors';

const ANGLE = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:[°º˚]|deg|degrees?)?$/i;

/** Returns degrees, or null when `text` is not an angle. The range is not checked. */
export function parseAngle(text: string): number | null {
  if (text.length > MAX_LENGTH_CHARACTERS) return null;
  const amount = ANGLE.exec(text.trim())?.[1];
  return amount === undefined ? null : Number(amount.replace(',', '.'));
}
