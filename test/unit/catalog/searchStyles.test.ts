import { BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { searchStyles } from '@/lib/catalog/searchStyles';
import { buildStyle } from '../../support/jobBuilders';

const CUSTOM_STYLE = { ...buildStyle({ name: 'Ipê No. 7' }), id: 'custom', builtIn: false };

function findNames(query, units = 'imperial') {
  return searchStyles([CUSTOM_STYLE, ...BUILT_IN_STYLES], query, units).map(({ name }) => name);
}

test('an empty search keeps every style', () => {
  expect(findNames('  ')).toHaveLength(26);
});

test.each(['ipe', 'IPÊ', 'no. 7'])('"%s" ignores case and accents', (query) => {
  expect(findNames(query)).toEqual(['Ipê No. 7']);
});

test.each(['1 1/2', '1-1/2"', '1½', '1.5', '1,5', '1.5 in', '1 1/2”', '38mm', '38', '3.8 cm'])(
  'the size "%s" finds a 1 1/2" bar',
  (size) => {
    expect(findNames(`steel ${size}`)).toEqual(['Steel flat bar 1 1/2"']);
  },
);

test.each(['2x2', '2 x 2', '2×2'])('"%s" finds the nominal size', (query) => {
  expect(findNames(query)).toEqual(['Wood 2x2']);
});

test('a fraction does not find a mixed number that ends in it', () => {
  expect(findNames('1/2')).toEqual(['Iron square 1/2"', 'Iron hammered 9/16"']);
});

test('an unfinished size matches by prefix', () => {
  expect(findNames('vinyl 1 3/')).toEqual(['Vinyl square 1 3/8"']);
});

test('an inch size is found in metric', () => {
  expect(findNames('glass 4"', 'metric')).toEqual(['Glass baluster 4"']);
});

test('both spellings of aluminum match', () => {
  expect(findNames('aluminium round')).toEqual(['Aluminum round 3/4"']);
});

test('every built-in style is found by its own name', () => {
  for (const { name } of BUILT_IN_STYLES) expect(findNames(name)).toContain(name);
});
