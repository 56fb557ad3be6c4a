import { fitMarkFontSize } from '@/lib/marking/fitMarkFontSize';

// The widths are sums of the advance widths in Barlow Semi Condensed Bold.
test.each([
  { text: '119 15/32"', widthEm: 3.8 },
  { text: '9876.5 mm', widthEm: 3.99 },
])('$text fills its width to within 3%', ({ text, widthEm }) => {
  const filledWidth = fitMarkFontSize([text], 358) * widthEm;

  expect(filledWidth).toBeLessThanOrEqual(358);
  expect(filledWidth).toBeGreaterThan(0.97 * 358);
});

test('the widest text decides, even when it is not the last', () => {
  expect(fitMarkFontSize(['4"', '9 15/16"', '15"'], 358)).toBe(fitMarkFontSize(['9 15/16"'], 358));
});
