import { applyKey } from '@/lib/keypad/applyKey';

const buildDigitKey = (value) => ({ kind: 'digit', digit: value }) as const;
const buildFractionKey = (value) => ({ kind: 'fraction', fraction: value }) as const;
const buildUnitKey = (symbol) => ({ kind: 'unit', symbol }) as const;
const POINT = { kind: 'point' } as const;
const BACKSPACE = { kind: 'backspace' } as const;

test.each([
  ['a fraction follows the whole number after a space', '72', buildFractionKey('5/16'), '72 5/16'],
  ['a fraction may stand alone', '', buildFractionKey('3/4'), '3/4'],
  ['a second fraction replaces the first', '72 5/16', buildFractionKey('3/8'), '72 3/8'],
  ['a fraction goes before the inch mark', '72"', buildFractionKey('1/2'), '72 1/2'],
  ['a fraction follows feet', "5'", buildFractionKey('3/4'), "5' 3/4"],
  ['a digit cannot extend a denominator', '72 5/16', buildDigitKey('3'), '72 5/16'],
  ['a digit cannot follow inches', '72"', buildDigitKey('3'), '72"'],
  ['a digit cannot follow millimetres', '12 mm', buildDigitKey('3'), '12 mm'],
  ['a digit after feet starts the inches', "6'", buildDigitKey('3'), "6' 3"],
  ['a digit after metres starts the next part', '6 m', buildDigitKey('2'), '6 m 2'],
  ['a digit after centimetres starts the millimetres', '180 cm', buildDigitKey('5'), '180 cm 5'],
  ['a digit is ignored past 16 characters', '1'.repeat(16), buildDigitKey('1'), '1'.repeat(16)],
  ['a number takes one point', '1.5', POINT, '1.5'],
  ['a second unit replaces the first', '180 mm', buildUnitKey('cm'), '180 cm'],
  ['a unit needs a number', '', buildUnitKey('mm'), ''],
  ['backspace removes a whole fraction', '72 5/16', BACKSPACE, '72'],
  ['backspace removes a whole unit', '180 cm', BACKSPACE, '180'],
  ['backspace removes the space before the last digit', "6' 3", BACKSPACE, "6'"],
])('%s', (_title, text, key, expectedText) => {
  expect(applyKey(text, key)).toBe(expectedText);
});
