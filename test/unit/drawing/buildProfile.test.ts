import { BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { buildCrossSection, buildStyleProfile } from '@/lib/drawing/buildProfile';
import { listBounds, listPointsOutside, listTexts } from './inspectDrawing';

const OPTIONS = { width: 288, height: 190, units: 'imperial' } as const;

function getStyle(id: string) {
  return BUILT_IN_STYLES.find((style) => style.id === id);
}

function measureSwatch(id: string) {
  const [{ left, right, top, bottom }] = listBounds(
    buildCrossSection(getStyle(id), 44),
    'baluster',
  );
  return { width: right - left, depth: bottom - top };
}

test('a swatch keeps the proportions of a 1 1/2" by 1/4" bar', () => {
  const { width, depth } = measureSwatch('steel-flat-1-1-2');
  expect(width / depth).toBeCloseTo(6, 1);
});

test('a thinner baluster has a smaller swatch', () => {
  expect(measureSwatch('iron-square-1-2').width).toBeLessThan(
    measureSwatch('wood-square-1-1-2').width,
  );
});

test('a profile gives the length, narrowest width, width and depth', () => {
  const texts = listTexts(buildStyleProfile(getStyle('iron-hammered-9-16'), OPTIONS));
  expect(texts).toEqual(['44"', '1/2"', '9/16"', '9/16"']);
});

test('every built-in style stays inside its swatch and its profile', () => {
  const drawings = BUILT_IN_STYLES.flatMap((style) => [
    buildCrossSection(style, 44),
    buildStyleProfile(style, OPTIONS),
  ]);
  expect(drawings.flatMap(listPointsOutside)).toEqual([]);
});
