import { formatRelativeDate } from '@/lib/messages/formatRelativeDate';

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Jan 4'],
  ['2026-12-18T12:00', 'Dec 18'],
  ['2026-01-10T12:00', 'Jan 10, 2026'],
  ['2028-01-10T12:00', 'Jan 10, 2028'],
])('on the morning of January 10, 2027, %s is "%s"', (localTime, expectedText) => {
  expect(formatRelativeDate(Date.parse(localTime), Date.parse('2027-01-10T07:00'))).toBe(
    expectedText,
  );
});
