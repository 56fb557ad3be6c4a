import { parseAngle } from '@/lib/length/parseAngle';
import { parseLength } from '@/lib/length/parseLength';
import lengthCases from '../../support/cases/lengths.json';

const CODE_BY_CAUSE = {
  empty: 'empty',
  'not a length': 'notALength',
  'trailing text': 'notALength',
  'zero denominator': 'zeroDenominator',
  'unfinished fraction': 'unfinishedFraction',
  'improper fraction': 'improperFraction',
  'improper fraction, likely 1 1/2': 'improperFraction',
  'no units': 'missingUnit',
  negative: 'negative',
  'comma may group thousands or mark decimals': 'ambiguousComma',
  'fraction without a unit': 'fractionWithoutUnit',
  'point may group thousands or mark decimals when no unit is written': 'ambiguousPoint',
};

describe('parseLength', () => {
  test.each(lengthCases.filter((row) => !row.refusedBecause))(
    'reads [$text] in $units',
    ({ text, units, expectedMm }) => {
      expect(parseLength(text, units)).toEqual({ ok: true, lengthMm: expectedMm });
    },
  );

  test.each(lengthCases.filter((row) => row.refusedBecause))(
    'refuses [$text]: $refusedBecause',
    ({ text, units, refusedBecause }) => {
      expect(parseLength(text, units)).toEqual({
        ok: false,
        error: { code: CODE_BY_CAUSE[refusedBecause] },
      });
    },
  );

  test.each([
    ['72 5/16', 72.3125],
    ['72-5/16', 72.3125],
    ['72 - 5 / 16', 72.3125],
    ['72\u00a05/16', 72.3125],
    ['72 5⁄16', 72.3125],
    ['72⁵⁄₁₆', 72.3125],
    ['1¹⁄₁₆', 1.0625],
    ['1-½', 1.5],
    ['3⅛″', 3.125],
    ['72 5/16ths', 72.3125],
    ['3 and 1/2', 3.5],
    ['72" 1/2', 72.5],
    ['７２　１／２', 72.5],
    ['\u200e72', 72],
    ['6ft3in', 75],
    ['6 ft. 3 in.', 75],
    ['6 ft, 3 in', 75],
    ['6\'-3 1/2"', 75.5],
    ['6′ – 3″', 75],
    ["6' ", 72],
    ["6' .5", 72.5],
    ["6 1/2'", 78],
    ['1 foot', 12],
    ["5' 11 15/16", 71.9375],
    ['.5', 0.5],
    ['1.375', 1.375],
    ['0,750', 0.75],
  ])('reads [%s] as %d inches', (text, inches) => {
    expect(parseLength(text, 'imperial')).toEqual({
      ok: true,
      lengthMm: expect.closeTo(inches * 25.4, 6),
    });
  });

  test.each([
    ['1 200 mm', 1200],
    ['1\u202f200', 1200],
    ['1 507,5', 1507.5],
    ['1800 millimetres', 1800],
    ['1.8 Meters', 1800],
    ['180 centimeters', 1800],
    ['1 m 80 cm', 1800],
    ['1 m 999 mm', 1999],
    ['1.200 m', 1200],
    ['15.875 mm', 15.875],
    ['１８００ｍｍ', 1800],
    ["6'3", 1905],
  ])('reads [%s] as %d mm', (text, lengthMm) => {
    expect(parseLength(text, 'metric')).toEqual({ ok: true, lengthMm });
  });

  test.each([
    ['   ', 'empty'],
    ['−5', 'negative'],
    ['1m80', 'missingUnit'],
    ['1 200', 'missingUnit'],
    ['6 3 1/2', 'missingUnit'],
    ['72²', 'missingUnit'],
    ["6' 30mm", 'mixedUnits'],
    ["1'200 mm", 'mixedUnits'],
    ["5' 63", 'inchOverflow'],
    ['5 ft 12 in', 'inchOverflow'],
    ['1 m 2000 mm', 'metricOverflow'],
    ['1 m 100 cm', 'metricOverflow'],
    ['1 m 20 cm 10 mm', 'metricOverflow'],
    ['1,200 mm', 'ambiguousComma'],
    ['1.200 mm', 'ambiguousPoint'],
    ['4/4', 'improperFraction'],
    ['3" 6\'', 'notALength'],
    ['6" 3"', 'notALength'],
    ['1.1/2', 'notALength'],
    ['1½2', 'notALength'],
    ['6ft.5', 'notALength'],
    ['6\'.3"', 'notALength'],
    ['6\',3"', 'notALength'],
    ['6ft,3in', 'notALength'],
    ['6 ft ,3 in', 'notALength'],
    ['1m,80cm', 'notALength'],
    ['2x4', 'notALength'],
    ['72+3', 'notALength'],
    ['70-72"', 'missingUnit'],
    ['0x10', 'notALength'],
    ['Infinity', 'notALength'],
    ['"', 'notALength'],
    ["6'-", 'notALength'],
  ])('refuses [%s] with %s', (text, code) => {
    expect(parseLength(text, 'imperial')).toEqual({ ok: false, error: { code } });
  });

  test('refuses more than 40 characters', () => {
    expect(parseLength('1'.repeat(41), 'metric')).toEqual({
      ok: false,
      error: { code: 'tooManyCharacters' },
    });
  });
});

describe('parseAngle', () => {
  test.each([
    ['36.9', 36.9],
    ['36,9', 36.9],
    ['37°', 37],
    [' 37 deg ', 37],
    ['37.', 37],
  ])('reads [%s]', (text, angleDeg) => {
    expect(parseAngle(text)).toBe(angleDeg);
  });

  test.each(['', '.', '-30', '3 7', '7/12', '37%', '1e1'])('refuses [%s]', (text) => {
    expect(parseAngle(text)).toBeNull();
  });
});
