import { getFigureWidthEm, splitFigure } from '@/lib/theme/figureRuns';

test.each([
  ['3 3/4"', ['3/4']],
  ['95 mm', [' mm']],
  ['36.9°', []],
])('the small runs of %s are %j', (figure, expectedTexts) => {
  const smallRuns = splitFigure(figure).filter(({ isSmall }) => isSmall);

  expect(smallRuns.map(({ text }) => text)).toEqual(expectedTexts);
});

test('a fraction counts at two thirds of its width', () => {
  expect(getFigureWidthEm('3 3/4"')).toBeCloseTo(
    0.51 + 0.2 + ((0.51 + 0.42 + 0.51) * 2) / 3 + 0.32,
  );
});
