import { parseMarkIndex } from '@/lib/marking/parseMarkIndex';

test('the index of the last mark is accepted', () => {
  expect(parseMarkIndex('12', 13)).toBe(12);
});

test.each([undefined, '', '13', '-1', '1.5', 'abc', 'Infinity'])('%p gives index 0', (text) => {
  expect(parseMarkIndex(text, 13)).toBe(0);
});
