const DAY_MS = 24 * 60 * 60 * 1000;

/** Within half a year, a date from last year is unambiguous without its year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 183;

/** Midnight in the local time zone. */
export function getStartOfDay(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** Examples: `Today`, `Yesterday`, `Jan 4`, `Jan 4, 2025`. */
export function formatRelativeDate(time: number, currentTime: number): string {
  // Rounded, because a change of daylight saving time makes a day 23 or 25 hours long.
  const dayCount = Math.round((getStartOfDay(currentTime) - getStartOfDay(time)) / DAY_MS);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';

  const date = new Date(time);
  const isYearImplied =
    date.getFullYear() === new Date(currentTime).getFullYear() ||
    (dayCount > 0 && dayCount <= MAX_DAY_COUNT_WITHOUT_YEAR);
  const year = isYearImplied ? undefined : 'numeric';
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}
