import { describeMarks } from '@/lib/messages/describeMarks';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildStyleChoice,
  buildTreadInputs,
  inchesToMm,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const describeRail = (inches, overrides = {}, spec = {}) =>
  describeMarks(
    buildLayout(buildFlatInputs({ runLengthMm: inchesToMm(inches), ...overrides }), spec),
    SIXTEENTHS,
  );

test.each([
  ['nearEdge', 'Near edge', '3 3/4"'],
  ['center', 'Center', '4 1/2"'],
  ['farEdge', 'Far edge', '5 1/4"'],
])('marks the %s', (markReference, referenceLabel, firstMark) => {
  const description = describeRail(72, { markReference });
  expect([description.referenceLabel, description.marks[0].text]).toEqual([
    referenceLabel,
    firstMark,
  ]);
});

test.each(['nearEdge', 'center', 'farEdge'])(
  'gives the same first center for %s marks',
  (markReference) => {
    expect(describeRail(72, { markReference }).firstCenter).toBe('4 1/2"');
  },
);

test.each([
  ['from the left post face', buildFlatInputs()],
  ['from the left cut end of the rail', buildFlatInputs({ bracketAllowanceMm: 5 })],
  ['along the rail from the lower post face', buildRakeInputs()],
  ['along the rail from its lower cut end', buildRakeInputs({ bracketAllowanceMm: 5 })],
  ['back from each nosing', buildTreadInputs()],
])('measures %s', (originLabel, inputs) => {
  expect(describeMarks(buildLayout(inputs), SIXTEENTHS).originLabel).toBe(originLabel);
});

test('takes the bracket allowance off the marks', () => {
  const getFirstMark = (bracketAllowanceMm) =>
    describeRail(
      69.5,
      { bracketAllowanceMm, markReference: 'nearEdge' },
      { baluster: buildCustomChoice(19.05) },
    ).marks[0].text;
  expect([getFirstMark(0), getFirstMark(inchesToMm(0.25))]).toEqual(['3 15/16"', '3 11/16"']);
});

test('has no notices when the marks and a spacer block both work', () => {
  expect(describeRail(72)).toMatchObject({
    stepNotice: null,
    spacerNotice: null,
    emptyReason: null,
  });
});

test('says when the step was refined', () => {
  expect(describeRail(53).stepNotice).toBe('Marked to 1/32" to keep every gap under 4"');
});

test('warns when a spacer block would open the last gap to the limit', () => {
  expect(describeRail(67).spacerNotice).toBe('Use the marks: a 3 3/4" block leaves 4" at the end');
});

test('says why a passing layout has no marks', () => {
  expect(describeRail(47.9375, { overrideCount: 8 })).toMatchObject({
    marks: [],
    firstCenter: null,
    stepNotice: null,
    emptyReason: 'Too tight to mark with a tape. Add a baluster.',
  });
});

test('says when there are no balusters', () => {
  expect(describeRail(3.5).emptyReason).toBe('No balusters to mark.');
});

test.each([
  [null, ['Shortest', '2 1/2" longer', '5" longer']],
  [inchesToMm(34), ['34" long', '36 1/2" long', '39" long']],
])('gives the lengths on a tread for a height of %s mm', (heightMm, expected) => {
  const layout = buildLayout(buildTreadInputs(), { baluster: buildStyleChoice('iron-square-1-2') });
  expect(describeMarks(layout, SIXTEENTHS, heightMm).marks.map(({ detail }) => detail)).toEqual(
    expected,
  );
});
