import { createCatalog, DEFAULT_RULE_ID } from '@/lib/catalog/builtInCatalog';
import { createDraftFromSpec } from '@/lib/draft/createDraftFromSpec';
import { describeOptions } from '@/lib/draft/describeOptions';
import { evaluateDraft } from '@/lib/draft/evaluateDraft';
import { getNextField } from '@/lib/draft/getNextField';
import { createDefaultDraft } from '@/lib/draft/layoutDraft';
import { createLengthDraft, getDraftText, getImpliedUnit } from '@/lib/draft/lengthDraft';
import { reconcileDraft, updateDraft } from '@/lib/draft/updateDraft';

import {
  BUILT_IN_CATALOG,
  buildCustomChoice,
  buildFlatInputs,
  buildRakeInputs,
  buildSlope,
  buildSpec,
  buildTreadInputs,
  METRIC,
  SIXTEENTHS,
} from '../../support/layoutBuilders';

const typeInches = (text) => ({ kind: 'typed', text, units: 'imperial' }) as const;

function buildDraft(overrides = {}, catalog = BUILT_IN_CATALOG) {
  const draft = {
    ...createDefaultDraft(DEFAULT_RULE_ID),
    runLength: typeInches('72'),
    ...overrides,
  };
  return reconcileDraft(draft, catalog, [DEFAULT_RULE_ID]);
}

const applyChanges = (draft, changes) =>
  updateDraft(draft, changes, BUILT_IN_CATALOG, [DEFAULT_RULE_ID]);

describe('evaluateDraft', () => {
  test('an empty run is incomplete, not invalid', () => {
    const evaluation = evaluateDraft(
      buildDraft({ runLength: typeInches(' ') }),
      BUILT_IN_CATALOG,
      SIXTEENTHS,
    );

    expect(evaluation).toEqual({ state: 'incomplete', field: 'runLength' });
  });

  test('every unreadable field gets its own error', () => {
    const draft = buildDraft({ runLength: typeInches('abc'), postWidth: typeInches('11/2') });

    const { errors } = evaluateDraft(draft, BUILT_IN_CATALOG, SIXTEENTHS);

    expect(Object.keys(errors).sort()).toEqual(['postWidth', 'runLength']);
  });

  test('a style that does not fit is reported at the run, since it has no field', () => {
    const style = {
      ...BUILT_IN_CATALOG.styles[0],
      id: 'custom',
      widthMm: 200,
      narrowestWidthMm: 10,
    };
    const catalog = createCatalog([style], []);

    const { errors } = evaluateDraft(
      buildDraft({ styleId: 'custom' }, catalog),
      catalog,
      SIXTEENTHS,
    );

    expect(errors).toEqual({ runLength: expect.stringContaining('Balusters do not fit') });
  });

  test('a field that the kind does not use is ignored', () => {
    const draft = buildDraft({ rise: typeInches('abc') });

    expect(evaluateDraft(draft, BUILT_IN_CATALOG, SIXTEENTHS).state).toBe('valid');
  });

  test('text typed in inches stays in inches under metric units', () => {
    const { spec } = evaluateDraft(buildDraft(), BUILT_IN_CATALOG, METRIC);

    expect(spec.inputs.runLengthMm).toBeCloseTo(1828.8);
  });

  test.each([
    [
      'an off-grid run',
      { inputs: buildFlatInputs({ runLengthMm: 1828.123456, overrideCount: 15 }) },
    ],
    ['a kit rail', { inputs: buildFlatInputs({ fixedOnCenterMm: 127, bracketAllowanceMm: 6.35 }) }],
    ['a turned custom width', { baluster: buildCustomChoice(36.017, 15.001) }],
    ['a rake by steps', { inputs: buildRakeInputs({ slope: buildSlope({ railClearanceMm: 0 }) }) }],
    [
      'a rake by angle',
      { inputs: buildRakeInputs({ slope: { kind: 'angle', angleDeg: 36.8698976 } }) },
    ],
    ['balusters on the treads', { inputs: buildTreadInputs({ markReference: 'farEdge' }) }],
  ])('an unedited draft of %s evaluates to the same spec', (_name, overrides) => {
    const spec = buildSpec(overrides);

    expect(evaluateDraft(createDraftFromSpec(spec), BUILT_IN_CATALOG, SIXTEENTHS).spec).toEqual(
      spec,
    );
  });
});

describe('updateDraft', () => {
  test.each([
    ['run', { runLength: typeInches('73') }],
    ['run mode', { runMode: 'centerToCenter' }],
    ['baluster', { styleId: 'iron-square-1-2' }],
    ['rule', { codeRuleId: 'canada' }],
    ['spacing', { fixedOnCenter: typeInches('5') }],
  ])('changing the %s returns to the automatic count', (_name, changes) => {
    expect(applyChanges(buildDraft({ overrideCount: 15 }), changes).overrideCount).toBeNull();
  });

  test.each([
    ['mark reference', { markReference: 'farEdge' }],
    ['post width of an inside run', { postWidth: typeInches('5') }],
    ['bracket allowance', { bracketAllowance: typeInches('1/4') }],
  ])('changing the %s keeps the manual count', (_name, changes) => {
    expect(applyChanges(buildDraft({ overrideCount: 15 }), changes).overrideCount).toBe(15);
  });

  test('the default rule replaces a stair-only rule on a flat rail', () => {
    const draft = buildDraft({ kind: 'rake', codeRuleId: 'irc-stair-guard' });

    expect(applyChanges(draft, { kind: 'flat' }).codeRuleId).toBe(DEFAULT_RULE_ID);
  });

  test('the next fallback replaces a default rule that does not cover the rail', () => {
    const draft = buildDraft({ kind: 'rake', codeRuleId: 'irc-stair-guard' });

    const nextDraft = updateDraft(draft, { kind: 'flat' }, BUILT_IN_CATALOG, [
      'irc-stair-guard',
      'canada',
    ]);

    expect(nextDraft.codeRuleId).toBe('canada');
  });

  test('a deleted style leaves its dimensions as a custom width', () => {
    const style = {
      ...BUILT_IN_CATALOG.styles[0],
      id: 'custom',
      widthMm: 30,
      narrowestWidthMm: 20,
    };
    const draft = buildDraft({ styleId: 'custom' }, createCatalog([style], []));

    const { spec } = evaluateDraft(applyChanges(draft, {}), BUILT_IN_CATALOG, SIXTEENTHS);

    expect(spec.baluster).toEqual({ kind: 'custom', widthMm: 30, narrowestWidthMm: 20 });
  });
});

describe('getNextField', () => {
  test('skips the post width of an inside run', () => {
    expect(getNextField(buildDraft({ kind: 'rake' }), 'runLength')).toBe('rise');
  });

  test('visits the post width of a center-to-center run', () => {
    expect(getNextField(buildDraft({ runMode: 'centerToCenter' }), 'runLength')).toBe('postWidth');
  });

  test('has no field after the run of a plain flat rail', () => {
    expect(getNextField(buildDraft(), 'runLength')).toBeUndefined();
  });
});

describe('field text', () => {
  test('an off-grid length shows as a decimal', () => {
    expect(getDraftText(createLengthDraft(36.017), 'imperial')).toBe('1.418"');
  });

  test('text typed in other units is converted for display', () => {
    expect(getDraftText(typeInches('72'), 'metric')).toBe('1828.8 mm');
  });

  test.each([
    ['72 5/16', 'imperial', '"'],
    ['1800', 'metric', ' mm'],
    ["6' 3", 'metric', '"'],
    ['1800 mm', 'imperial', ''],
    ['abc1', 'imperial', ''],
  ])('%s in %s implies the unit %j', (text, units, expectedUnit) => {
    expect(getImpliedUnit(text, units)).toBe(expectedUnit);
  });

  test('the options row names only what is set', () => {
    const draft = buildDraft({ kind: 'rake', bracketAllowance: typeInches('1/4') });

    expect(describeOptions(draft, 'imperial')).toBe('Brackets 1/4"');
  });
});
