import { describeLayoutError } from '@/lib/messages/describeLayoutError';
import { describeLengthError } from '@/lib/messages/describeLengthError';
import { describeSplitError } from '@/lib/messages/describeSplitError';
import { METRIC, SIXTEENTHS } from '../../support/layoutBuilders';

test.each([
  [
    'Balusters do not fit. Enter more than their 3" width',
    { field: 'runLength', code: 'notAboveBalusterWidth', balusterWidthMm: 76.2 },
  ],
  ['Balusters do not fit. Remove one', { field: 'count', code: 'balustersDoNotFit' }],
  [
    'Too long for the end gap. Enter 3 11/16" or less',
    { field: 'bracketAllowance', code: 'bracketTooLong', limitMm: 95.25 },
  ],
  ['Too steep. A stair must be 20° to 45°', { field: 'rise', code: 'angleTooHigh' }],
  ['Enter 393 11/16" or less', { field: 'runLength', code: 'tooLong' }],
])('describeLayoutError says [%s]', (expected, error) => {
  expect(describeLayoutError(error, SIXTEENTHS)).toBe(expected);
});

test('describeLayoutError states the length limit in metric', () => {
  expect(describeLayoutError({ field: 'runLength', code: 'tooLong' }, METRIC)).toBe(
    'Enter less than 10 m',
  );
});

test.each([
  ['Enter 328 ft or less', SIXTEENTHS],
  ['Enter 100 m or less', METRIC],
])('describeSplitError says [%s]', (expected, format) => {
  expect(describeSplitError({ field: 'overallLength', code: 'overallTooLong' }, format)).toBe(
    expected,
  );
});

test('describeLengthError shows how to write a mixed number', () => {
  expect(describeLengthError({ code: 'improperFraction' })).toContain('1 1/2');
});
