import { BUILT_IN_RULES, BUILT_IN_STYLES, createCatalog } from '@/lib/catalog/builtInCatalog';
import { MATERIALS, PROFILES } from '@/lib/catalog/types';
import { buildFlatInputs, buildLayout, buildStyleChoice } from '../../support/layoutBuilders';

test('there are 25 styles with distinct ids', () => {
  expect(new Set(BUILT_IN_STYLES.map(({ id }) => id)).size).toBe(25);
});

test('every style has a known material and profile', () => {
  const unknown = BUILT_IN_STYLES.filter(
    ({ material, profile }) => !MATERIALS.includes(material) || !PROFILES.includes(profile),
  );
  expect(unknown).toEqual([]);
});

test.each(BUILT_IN_STYLES)('$name lays out a passing 72" rail', ({ id }) => {
  expect(buildLayout(buildFlatInputs(), { baluster: buildStyleChoice(id) }).result.status).toBe(
    'pass',
  );
});

test('the rules have their documented limits under stable ids', () => {
  expect(
    BUILT_IN_RULES.map((rule) => [
      rule.id,
      rule.citation,
      rule.maxOpeningMm,
      rule.appliesTo,
      rule.triangleLimitMm,
    ]),
  ).toEqual([
    ['irc-guard', 'IRC 2021 R312.1.3', 101.6, 'both', 152.4],
    ['irc-stair-guard', 'IRC 2021 R312.1.3 exception 2', 111.125, 'rake', 152.4],
    ['ibc-guard', 'IBC 1015.4', 101.6, 'both', 152.4],
    ['canada', 'NBC 2020 9.8.8.5', 100, 'both', 150],
    ['england', 'Approved Document K, 1.39 and 3.3', 100, 'both', 100],
    ['australia', 'NCC 2022 Housing Provisions 11.3.4', 125, 'both', null],
    ['new-zealand', 'F4/AS1', 100, 'both', 150],
  ]);
});

test('a catalog lists custom entries first', () => {
  const style = { ...BUILT_IN_STYLES[0], id: 'custom-style', builtIn: false };
  const rule = { ...BUILT_IN_RULES[0], id: 'custom-rule', builtIn: false };
  expect(createCatalog([style], [rule])).toEqual({
    styles: [style, ...BUILT_IN_STYLES],
    rules: [rule, ...BUILT_IN_RULES],
  });
});
