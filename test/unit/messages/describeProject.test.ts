import { describeProject, describeProjectDeletion } from '@/lib/messages/describeProject';
import { buildProject } from '../../support/jobBuilders';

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
