import { buildElevation, getElevationHeight } from '@/lib/drawing/buildElevation';
import { buildIllustration } from '@/lib/drawing/buildIllustration';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildLayout,
  buildRakeInputs,
  buildSlope,
  buildStyleChoice,
  buildTreadInputs,
  inchesToMm,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';
import { listBounds, listPoints, listSubpaths, listTexts } from './inspectDrawing';

const IRON = { baluster: buildStyleChoice('iron-square-1-2') };

function drawLayout(layout = buildLayout(), options = {}) {
  return buildElevation(layout, { width: 326, format: SIXTEENTHS, variant: 'full', ...options });
}

describe('a flat rail', () => {
  test('spaces 13 balusters to scale along a 72" tape', () => {
    const drawing = drawLayout();
    const [tape] = listBounds(drawing, 'tape');
    const inches = listBounds(drawing, 'baluster').map(
      ({ centerX }) => (72 * (centerX - tape.left)) / (tape.right - tape.left),
    );
    expect(inches).toEqual(
      Array.from({ length: 13 }, (_, index) => expect.closeTo(4.5 + 5.25 * index, 1)),
    );
  });

  test('numbers the tape in inches', () => {
    expect(listTexts(drawLayout(), 'tapeInk')).toEqual(['12', '24', '36', '48', '60']);
  });

  test('numbers a metric tape in millimetres', () => {
    expect(listTexts(drawLayout(buildLayout(), { format: METRIC }), 'tapeInk')).toEqual([
      '500',
      '1000',
      '1500',
    ]);
  });

  test('dimensions the inside run, with a widened space in a mixed number', () => {
    const layout = buildLayout(buildFlatInputs({ runMode: 'centerToCenter' }));
    expect(listTexts(drawLayout(layout), 'dimension')).toEqual(['68\u00A0\u00A01/2" inside']);
  });

  test.each([
    ['nearEdge', 'left'],
    ['center', 'centerX'],
    ['farEdge', 'right'],
  ] as const)('points at the %s of each baluster', (markReference, edge) => {
    const drawing = drawLayout(buildLayout(buildFlatInputs({ markReference })));
    const expected = listBounds(drawing, 'baluster').map((bounds) =>
      expect.closeTo(bounds[edge], 1),
    );
    expect(listBounds(drawing, 'pointer').map(({ centerX }) => centerX)).toEqual(expected);
  });

  test('starts the tape at the cut end of a bracketed rail, and keeps the pointers', () => {
    const plain = drawLayout();
    const bracketed = drawLayout(
      buildLayout(buildFlatInputs({ bracketAllowanceMm: inchesToMm(1) })),
    );
    const [tape] = listBounds(plain, 'tape');
    expect(listBounds(bracketed, 'tape')[0].left).toBeCloseTo(
      tape.left + (tape.right - tape.left) / 72,
      1,
    );
    expect(listSubpaths(bracketed, 'pointer')).toEqual(listSubpaths(plain, 'pointer'));
  });

  test('narrows a turned baluster to its narrowest width at the top', () => {
    const drawing = drawLayout(
      buildLayout(buildFlatInputs(), { baluster: buildCustomChoice(40, 20) }),
    );
    const [{ left, right, top }] = listBounds(drawing, 'baluster');
    const [[topLeft], [topRight]] = listPoints(listSubpaths(drawing, 'baluster')[0]).filter(
      ([, y]) => y === top,
    );
    expect((topRight - topLeft) / (right - left)).toBeCloseTo(0.5, 1);
  });

  test('draws 500 balusters in fewer than 20 shapes', () => {
    const drawing = drawLayout(
      buildLayout(buildFlatInputs({ runLengthMm: inchesToMm(390), overrideCount: 500 }), IRON),
    );
    expect(listSubpaths(drawing, 'baluster')).toHaveLength(500);
    expect(drawing.shapes.length).toBeLessThan(20);
  });
});

describe('the failing tint', () => {
  test.each([
    ['nothing when the layout passes', buildFlatInputs(), 0],
    ['all 12 equal gaps', buildFlatInputs({ overrideCount: 11 }), 12],
    ['the one opening of a rail with no balusters', buildFlatInputs({ overrideCount: 0 }), 1],
    ['only the wide end gaps', buildFlatInputs({ fixedOnCenterMm: 127, overrideCount: 11 }), 2],
    [
      'only a failing stair triangle',
      buildRakeInputs({ slope: buildSlope({ railClearanceMm: 76 }) }),
      1,
    ],
    [
      'nothing when the triangle passes',
      buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }) }),
      0,
    ],
    ['the openings of failing treads', buildTreadInputs({ overrideCount: 1 }), 1],
  ])('covers %s', (_, inputs, areaCount) => {
    expect(listSubpaths(drawLayout(buildLayout(inputs)), 'failingOpening')).toHaveLength(areaCount);
  });
});

describe('a stair', () => {
  test.each([20, 36, 45])('climbs at its true angle of %d°', (angleDeg) => {
    const drawing = drawLayout(
      buildLayout(buildRakeInputs({ slope: { kind: 'angle', angleDeg } })),
    );
    const balusters = listBounds(drawing, 'baluster');
    const [first, last] = [balusters[0], balusters[balusters.length - 1]];
    expect((Math.atan2(first.top - last.top, last.left - first.left) * 180) / Math.PI).toBeCloseTo(
      angleDeg,
      1,
    );
  });

  test('stands the balusters of each tread on one level', () => {
    const drawing = drawLayout(buildLayout(buildTreadInputs({ treadCount: 2 }), IRON));
    const feet = listBounds(drawing, 'baluster').map(({ bottom }) => bottom);
    expect(feet).toEqual([feet[0], feet[0], feet[0], feet[3], feet[3], feet[3]]);
    expect(feet[3]).toBeLessThan(feet[0]);
  });

  test('says how many treads of a long stair it shows', () => {
    expect(listTexts(drawLayout(buildLayout(buildTreadInputs())), 'dimension')).toEqual([
      '3 of 12 treads',
    ]);
  });
});

describe('variants', () => {
  test.each(['thumbnail', 'marking'])('%s has no text or tape', (variant) => {
    const drawing = drawLayout(buildLayout(), { variant });
    expect([...listTexts(drawing), ...listSubpaths(drawing, 'tape')]).toEqual([]);
  });

  test.each([
    ['a rail', buildLayout(), 3, [3, 1, 9]],
    ['each tread', buildLayout(buildTreadInputs({ treadCount: 2 }), IRON), 1, [2, 2, 2]],
  ])('marking shows the progress on %s', (_, layout, currentIndex, expectedCounts) => {
    const drawing = drawLayout(layout, { variant: 'marking', currentIndex });
    const paints = ['markedBaluster', 'currentMark', 'pendingBaluster'] as const;
    expect(paints.map((paint) => listSubpaths(drawing, paint).length)).toEqual(expectedCounts);
  });

  test('maxHeight caps the height', () => {
    expect(drawLayout(buildLayout(buildRakeInputs()), { maxHeight: 150 }).height).toBe(150);
  });

  test('a width of 0 gives no shapes', () => {
    expect(drawLayout(buildLayout(), { width: 0 }).shapes).toEqual([]);
  });
});

describe.each(['flat', 'rake', 'treads'] as const)('the %s illustration', (kind) => {
  const drawing = buildIllustration(kind, { width: 326, format: SIXTEENTHS });

  test('is as high as the full elevation', () => {
    expect(drawing.height).toBe(getElevationHeight(kind, 326, 'full'));
  });

  test('has no dimension and no failing opening', () => {
    expect([
      ...listTexts(drawing, 'dimension'),
      ...listSubpaths(drawing, 'failingOpening'),
    ]).toEqual([]);
  });
});
