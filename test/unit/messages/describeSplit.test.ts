import { LIMITS } from '@/lib/jobs/limits';
import { describeSplit } from '@/lib/messages/describeSplit';

import { METRIC, SIXTEENTHS } from '../../support/layoutBuilders';
import { buildSplitPlan } from '../../support/splitBuilders';

const getNotes = (input, format) => describeSplit(buildSplitPlan(input, format), format).notes;

test('the notes hold the run, the bays, every post mark and the advice to measure again', () => {
  expect(getNotes({ overallLengthMm: 6230, postWidthMm: 40, maxOpeningMm: 1830 }, METRIC)).toBe(
    'Split from 6230 mm overall: 4 bays of 1507.5 mm on 5 posts.\n' +
      'Post centers, from the outside of the first post: 20 mm, 1568 mm, 3115 mm, 4663 mm, 6210 mm.\n' +
      'Measure each bay again once the posts are set.',
  );
});

test('the notes explain an extra bay', () => {
  const input = { overallLengthMm: 5842, postWidthMm: 88.9, maxOpeningMm: 1828.8 };

  expect(getNotes(input, METRIC)).toContain('One extra bay');
});

test.each([METRIC, SIXTEENTHS])('the notes of 99 bays fit their limit in $units', (format) => {
  const rake = { angleDeg: 45, runAxis: 'horizontal' };
  const input = { overallLengthMm: 100_000, postWidthMm: 40, maxOpeningMm: 1375, rake };
  const notes = getNotes(input, format);

  expect(notes).toContain('99 bays');
  expect(notes.length).toBeLessThanOrEqual(LIMITS.notesLength);
});
