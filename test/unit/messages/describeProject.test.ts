import {
  describeProject,
  describeProjectDeletion,
} from '../../../src/lib/messages/describeProject';
import { formatRelativeDate } from '../../../src/lib/messages/formatRelativeDate';
import { buildProject } from '../../support/jobBuilders';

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

test.each([
  [{ sectionCount: 0 }, null],
  [{}, { status: 'pass', label: 'PASS' }],
  [{ invalidCount: 1 }, { status: 'invalid', label: '1 TO CHECK' }],
  [
    { failingCount: 1, invalidCount: 1 },
    { status: 'fail', label: '1 FAILS' },
  ],
  [{ failingCount: 2 }, { status: 'fail', label: '2 FAIL' }],
])('a project with %j has the badge %j', (overrides, expectedBadge) => {
  const project = { ...buildProject(), sectionCount: 3, failingCount: 0, invalidCount: 0 };
  expect(describeProject({ ...project, ...overrides }).badge).toEqual(expectedBadge);
});

test('deleting an empty project does not mention sections', () => {
  expect(describeProjectDeletion(0)).toBe('This project will be deleted. This cannot be undone.');
});
