/** Example: `Jan 10, 2027`. The month is a word, so that the date reads the same in any region. */
export function formatDate(date: Date): string {
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year: 'numeric' });
}
