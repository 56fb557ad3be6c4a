import { LIMITS } from '@/lib/jobs/limits';
import { splitRun } from '@/lib/layout/splitRun';
import { describeSplit } from '@/lib/messages/describeSplit';

import { METRIC, SIXTEENTHS } from '../../support/layoutBuilders';

function getNotes(input, format) {
  const result = splitRun(input);
  if (!result.ok) throw new Error(`splitRun refused the input: ${result.error.code}`);
  return describeSplit(input, result.split, format).notes;
}

test('the notes hold the run, the bays and every post mark', () => {
  expect(getNotes({ overallLengthMm: 6230, postWidthMm: 40, maxOpeningMm: 1830 }, METRIC)).toBe(
    'Split from 6230 mm overall: 4 bays of 1507.5 mm on 5 posts.\n' +
      'Post centers, from the outside of the first post: 20 mm, 1568 mm, 3115 mm, 4663 mm, 6210 mm.',
  );
});

test.each([METRIC, SIXTEENTHS])('the notes of 99 bays fit their limit in $units', (format) => {
  const rake = { angleDeg: 45, runAxis: 'horizontal' };
  const input = { overallLengthMm: 100_000, postWidthMm: 40, maxOpeningMm: 1375, rake };
  const notes = getNotes(input, format);

  expect(notes).toContain('99 bays');
  expect(notes.length).toBeLessThanOrEqual(LIMITS.notesLength);
});
