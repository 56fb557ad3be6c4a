import { describeMarking } from '@/lib/messages/describeMarking';

import { buildFlatInputs, buildLayout, SIXTEENTHS } from '../../support/layoutBuilders';

test.each([
  [1, 'Mark made'],
  [2, 'Both marks made'],
  [3, 'All 3 marks made'],
])('the finish title for a count of %i is "%s"', (overrideCount, expected) => {
  const layout = buildLayout(buildFlatInputs({ overrideCount }));
  const subject = { sectionId: null, label: 'Front', layout, balusterHeightMm: null, quantity: 1 };

  expect(describeMarking(subject, SIXTEENTHS).finishTitle).toBe(expected);
});
