import fc from 'fast-check';
import { getPacketFileName } from '@/lib/pdf/getPacketFileName';

const DATE = new Date(2027, 0, 9, 23, 30);

test.each([
  ['Back deck', 'Back deck'],
  ['Café 楼梯 🔨', 'Café 楼梯 🔨'],
  ['../../etc/deck', 'etc deck'],
  ['Lot #4: 50% "done"?', 'Lot 4 50 done'],
  ['a\\b\n\0c', 'a b c'],
  ['.hidden', 'hidden'],
  ['///', 'Railing layout'],
])('%j is saved as %j with the local date', (projectName, expected) => {
  expect(getPacketFileName(projectName, DATE)).toBe(`${expected} 2027-01-09.pdf`);
});

test('a long name is cut between characters', () => {
  expect(getPacketFileName('🔨'.repeat(80), DATE)).toBe(`${'🔨'.repeat(60)} 2027-01-09.pdf`);
});

test('any name gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (projectName) => {
      const fileName = getPacketFileName(projectName, DATE);
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
