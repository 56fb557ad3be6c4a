import { BUILT_IN_RULES, BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { describeRule, explainRule } from '@/lib/messages/describeRule';
import { describeStyle } from '@/lib/messages/describeStyle';

const findById = (entries, id) => entries.find((entry) => entry.id === id);
const GUARD_RULE = findById(BUILT_IN_RULES, 'irc-guard');

test.each([
  ['wood-square-1-1-2', 'imperial', 'Square · 1 1/2" × 1 1/2" · 36" long'],
  ['wood-pin-top-1-1-4', 'imperial', 'Round · 1 1/4" to 5/8" · 36" long'],
  ['wood-square-32mm', 'metric', 'Square · 32 × 32 mm · 900 mm long'],
  ['wood-square-32mm', 'imperial', 'Square · 1.26" × 1.26" · 35 7/16" long'],
  ['wood-square-1-1-2', 'metric', 'Square · 38.1 × 38.1 mm · 914 mm long'],
  ['steel-round-16mm', 'metric', 'Round · 16 mm · 1000 mm long'],
])('describeStyle describes %s', (id, units, expected) => {
  expect(describeStyle(findById(BUILT_IN_STYLES, id), units)).toBe(expected);
});

test('describeRule gives the citation and the limit', () => {
  expect(describeRule(GUARD_RULE, 'imperial')).toBe('IRC 2021 R312.1.3 · under 4"');
});

test('explainRule cites the stair triangle', () => {
  expect(explainRule(GUARD_RULE, 'imperial')).toContainEqual(
    expect.stringContaining('6" ball (IRC 2021 R312.1.3 exception 1)'),
  );
});

test('explainRule says when the triangle is not checked', () => {
  expect(explainRule(findById(BUILT_IN_RULES, 'australia'), 'metric')).toContainEqual(
    expect.stringMatching(/triangle .* not checked/),
  );
});
