/** Returns 0 unless `text` is an integer from 0 to markCount − 1. */
export function parseMarkIndex(text: string | undefined, markCount: number): number {
  const index = Number(text);
  return Number.isInteger(index) && index > 0 && index < markCount ? index : 0;
}
