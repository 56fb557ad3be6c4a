import { screen } from '@testing-library/react-native';

import { BUILT_IN_RULES } from '@/lib/catalog/builtInCatalog';
import { readCatalog } from '@/lib/database/catalog';
import { createRule } from '@/lib/database/customRules';
import { readSection } from '@/lib/database/sections';
import { updateSettings } from '@/lib/database/settings';

import { saveAndRecalculate } from '../../support/catalogActions';
import { createMetricServices } from '../../support/fakeServices';
import { buildRule, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs } from '../../support/layoutBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import {
  enterText,
  focusField,
  pressControl,
  pressKeys,
  selectOption,
} from '../../support/userActions';

async function openRules(initialServices) {
  const { services, database } = await openStores(initialServices);
  await renderApp({ services, initialUrl: '/rules' });
  return { database };
}

/** Opens the 4" "County rule", which is the default, and which each of the given sections uses. */
async function openCustomRule(sectionOverrides = []) {
  const { services, database } = await openStores();
  const rule = await createRule(database, buildRule());
  await updateSettings(database, { defaultCodeRuleId: rule.id });
  const { sections } = await seedProject(
    database,
    {},
    sectionOverrides.map((overrides) => ({ codeRuleId: rule.id, ...overrides })),
  );
  await renderApp({ services, initialUrl: '/rules' });
  await pressControl(/County rule/);
  return { database, rule, sections };
}

describe('built-in rules', () => {
  test('are listed with what each checks', async () => {
    await openRules();

    for (const { name } of BUILT_IN_RULES) expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(/Openings under 4 3\/8" on stairs/)).toBeOnTheScreen();
  });

  test('explain the check, its source and the need to verify it', async () => {
    await openRules();

    await pressControl(/^Guard openings/);

    expect(screen.getByText(/A gap of exactly 4" fails/)).toBeOnTheScreen();
    expect(screen.getByText(/secondary sources/)).toBeOnTheScreen();
    expect(screen.getByText(/edition adopted where you build/)).toBeOnTheScreen();
  });

  test('cannot be edited or deleted', async () => {
    await openRules();

    await pressControl(/^Canada/);

    expect(screen.getByText('NBC 2020 9.8.8.5 · Built in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('start a custom rule whose metric limits are exact in imperial', async () => {
    const { database } = await openRules();
    await pressControl(/^Canada/);
    await pressControl(/Start a custom rule/);

    await pressControl('Save rule');

    const [rule] = (await readCatalog(database)).rules;
    expect(rule).toMatchObject({ name: 'Canada (copy)', maxOpeningMm: 100, triangleLimitMm: 150 });
  });
});

describe('the rule editor', () => {
  test('saves a metric stair rule with a triangle limit, and opens it', async () => {
    await openRules(createMetricServices());
    await pressControl(/Add a custom rule/);
    await enterText('Rule name', 'Pool stair');
    await enterText('Citation', 'Sample code 2.1');
    await enterText('Maximum opening', '95');
    await selectOption('Stair rake');
    await enterText('Stair triangle limit', '140');

    await pressControl('Save rule');

    expect(screen.getByLabelText('Opening limit: 95 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stair triangle limit: 140 mm')).toBeOnTheScreen();
    expect(screen.getByText('Applies to stairs only.')).toBeOnTheScreen();
  });

  test('names what is missing', async () => {
    await openRules();
    await pressControl('New code rule');

    await pressControl('Save rule');

    expect(screen.getByText('Rule name is required')).toBeOnTheScreen();
    expect(screen.getByText('Citation is required')).toBeOnTheScreen();
    expect(screen.getByText('Enter a size')).toBeOnTheScreen();
  });

  test('warns when millimeters are typed as inches', async () => {
    await openRules();
    await pressControl('New code rule');

    await enterText('Maximum opening', '100');

    expect(screen.getByText(/100" is a wider opening than any built-in rule/)).toBeOnTheScreen();
  });

  test.each([
    ['4', 'Openings under 4" on all rails'],
    ['100', 'Wider than any built-in rule'],
  ])('summarizes a limit of %s above the keypad as "%s"', async (digits, summary) => {
    await openRules();
    await pressControl('New code rule');
    await focusField('Maximum opening');

    await pressKeys(...digits);

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });
});

describe('a custom rule', () => {
  test('in use is not deleted, and its section is listed', async () => {
    const { database, rule } = await openCustomRule([{ label: 'House side' }]);

    await pressControl('Delete this code rule');

    expect(screen.getByText(/cannot be deleted while 1 section uses it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /House side/ })).toBeOnTheScreen();
    expect((await readCatalog(database)).rules).toContainEqual(rule);
  });

  test('that is the default is replaced by the region’s rule when deleted', async () => {
    await openCustomRule();
    await pressControl('Delete this code rule');
    expect(screen.getByText(/It is your default/)).toBeOnTheScreen();

    await pressControl('Delete code rule');

    expect(screen.getByText(/IRC 2021 R312.1.3 · Your default/)).toBeOnTheScreen();
  });

  test('leaves no stale PASS when its limit is tightened', async () => {
    const { database, sections } = await openCustomRule([
      { inputs: buildFlatInputs({ overrideCount: 13 }) },
    ]);
    await pressControl('Edit code rule');
    await enterText('Maximum opening', '3 1/2');

    await saveAndRecalculate('Save rule');

    expect((await readSection(database, sections[0].id)).snapshot.status).toBe('fail');
  });

  test('warns of the sections that it would stop covering', async () => {
    await openCustomRule([{}, {}]);
    await pressControl('Edit code rule');
    await selectOption('Stair rake');

    await pressControl('Save rule');

    expect(screen.getByText(/2 sections will have no layout/)).toBeOnTheScreen();
  });
});
