import { BUILT_IN_RULES, BUILT_IN_STYLES } from '@/lib/catalog/builtInCatalog';
import { createRuleDraft, evaluateRuleDraft } from '@/lib/draft/ruleDraft';
import { createStyleDraft, evaluateStyleDraft } from '@/lib/draft/styleDraft';
import { buildRule, buildStyle } from '../../support/jobBuilders';

const typeLength = (text) => ({ kind: 'typed', text, units: 'imperial' });

const evaluateStyle = (changes) =>
  evaluateStyleDraft({ ...createStyleDraft(buildStyle()), ...changes });

const evaluateRule = (changes) =>
  evaluateRuleDraft({ ...createRuleDraft(buildRule()), ...changes });

test('an unedited style draft evaluates to the same fields', () => {
  for (const { id, builtIn, ...fields } of BUILT_IN_STYLES) {
    expect(evaluateStyleDraft(createStyleDraft(fields))).toEqual({ fields, errors: {} });
  }
});

test('an unedited rule draft evaluates to the same fields', () => {
  for (const { id, builtIn, handrail, ...fields } of BUILT_IN_RULES) {
    expect(evaluateRuleDraft(createRuleDraft(fields))).toEqual({ fields, errors: {} });
  }
});

test('an empty narrowest width and depth follow the width', () => {
  expect(evaluateStyle({ widthMm: typeLength('1') }).fields).toMatchObject({
    narrowestWidthMm: 25.4,
    depthMm: 25.4,
  });
});

test('a flat profile requires a depth', () => {
  expect(evaluateStyle({ profile: 'flat' }).errors).toEqual({ depthMm: 'Enter a size' });
});

test.each(['', '0', 'wide', "40'"])('the width "%s" is an error of the width alone', (text) => {
  expect(Object.keys(evaluateStyle({ widthMm: typeLength(text) }).errors)).toEqual(['widthMm']);
});

test('a rule for flat rails ignores its hidden triangle fields', () => {
  const triangle = { triangleLimitMm: typeLength('wide'), triangleCitation: 'Sample code 1.3' };

  expect(evaluateRule({ appliesTo: 'flat', ...triangle })).toEqual({
    fields: buildRule({ appliesTo: 'flat' }),
    errors: {},
  });
});

test('an unreadable triangle limit is an error, and does not turn the check off', () => {
  const { errors } = evaluateRule({ triangleLimitMm: typeLength('wide') });

  expect(Object.keys(errors)).toEqual(['triangleLimitMm']);
});
