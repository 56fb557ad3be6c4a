import { screen } from '@testing-library/react-native';

import { createRule, updateRule } from '@/lib/database/customRules';
import { createStyle, updateStyle } from '@/lib/database/customStyles';
import { listSections, readSection } from '@/lib/database/sections';

import { buildRule, buildStyle, seedProject } from '../../support/jobBuilders';
import {
  buildCustomChoice,
  buildFlatInputs,
  buildRakeInputs,
  buildSlope,
  buildStyleChoice,
  buildTreadInputs,
  inchesToMm,
} from '../../support/layoutBuilders';
import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { openStores } from '../../support/openStores';
import { enterText, pressControl, selectOption } from '../../support/userActions';

async function openSection(overrides = {}, stores?) {
  const getUrl = ({ sectionId }) => `/sections/${sectionId}`;
  const app = await renderWithProject(getUrl, [overrides], stores);
  await screen.findByText(/^Back deck · /);
  return app;
}

test('shows the project, result, marks, materials and notes', async () => {
  await openSection({ quantity: 3, notes: 'Shim the left post' });

  expect(screen.getByText('Back deck · Quantity 3')).toBeOnTheScreen();
  expect(screen.getByText('PASS')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mark 1: 4 1/2"')).toBeOnTheScreen();
  expect(screen.getByText('3 × 13 = 39')).toBeOnTheScreen();
  expect(screen.getByText('Shim the left post')).toBeOnTheScreen();
});

test('the mark reference survives a restart', async () => {
  const { restartApp, sections } = await openSection();

  await selectOption('Near edge');
  await restartApp(`/sections/${sections[0].id}`);

  expect(await screen.findByLabelText('Mark 1: 3 3/4"')).toBeOnTheScreen();
});

test('a mark opens marking at that mark', async () => {
  const { sections } = await openSection();

  await pressControl('Mark 3: 15"');

  expect(screen).toHavePathnameWithParams(`/marking/${sections[0].id}?index=2`);
});

test('an edit shows on the section screen', async () => {
  await openSection();

  await pressControl('Edit');
  await enterText('Run length', '60');
  await pressControl('Save');

  expect(screen.queryByText('Edit section')).toBeNull();
  expect(screen.getByLabelText('Balusters: 11')).toBeOnTheScreen();
});

test('a tight section leads to the button that adds a baluster', async () => {
  await openSection({ inputs: buildFlatInputs({ runLengthMm: inchesToMm(69.25) }) });
  expect(screen.getByText(/^Tight: /)).toBeOnTheScreen();

  await pressControl('Edit to make more room');
  await pressControl('Add a baluster');
  await pressControl('Save');

  expect(screen.getByLabelText('Balusters: 13')).toBeOnTheScreen();
  expect(screen.queryByText(/^Tight: |more room/)).toBeNull();
});

test('closing an edited section asks first', async () => {
  await openSection();
  await pressControl('Edit');
  await enterText('Notes', 'Gate');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe.each([
  [
    'on treads',
    { inputs: buildTreadInputs(), baluster: buildCustomChoice(12.7) },
    /back from each nosing/,
  ],
  [
    'with brackets',
    { inputs: buildFlatInputs({ bracketAllowanceMm: inchesToMm(0.25) }) },
    /from the left cut end of the rail/,
  ],
  [
    'with fixed spacing',
    { inputs: buildFlatInputs({ fixedOnCenterMm: inchesToMm(5) }) },
    'Fixed on center',
  ],
  [
    'with lengths finer than the display precision',
    {
      inputs: buildRakeInputs({
        runLengthMm: 1507.123456,
        slope: buildSlope({ riseMm: 180.0001, railClearanceMm: 20.0001 }),
        overrideCount: 11,
      }),
      baluster: buildCustomChoice(30.0001, 20.0001),
      balusterHeightMm: 800.0001,
      postCount: 0,
    },
    'Bottom rail clearance',
  ],
])('a section %s', (_description, fields, expectedText) => {
  test('shows what is specific to its inputs', async () => {
    await openSection(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps its fields after an unedited save', async () => {
    const { sections, readSections } = await openSection(fields);

    await pressControl('Edit');
    await pressControl('Save');

    const [saved] = await readSections();
    const snapshot = { ...sections[0].snapshot, computedAt: saved.updatedAt };
    expect(saved.updatedAt).toBeGreaterThan(sections[0].updatedAt);
    expect(saved).toEqual({ ...sections[0], snapshot, updatedAt: saved.updatedAt });
  });
});

describe('a section that a catalog edit made invalid', () => {
  async function openWithWidenedStyle() {
    const { services, database } = await openStores();
    const style = await createStyle(database, buildStyle());
    const { sections } = await seedProject(database, {}, [
      { baluster: buildStyleChoice(style.id), inputs: buildFlatInputs({ overrideCount: 20 }) },
    ]);
    await updateStyle(database, style.id, buildStyle({ widthMm: 100 }));
    await renderApp({ services, initialUrl: `/sections/${sections[0].id}` });
  }

  test('says why, and has no marks', async () => {
    await openWithWidenedStyle();

    expect(await screen.findByText('Balusters do not fit. Remove one')).toBeOnTheScreen();
    expect(screen.queryByText('Tape marks')).toBeNull();
  });

  test('is fixed in the editor', async () => {
    await openWithWidenedStyle();

    await pressControl('Edit section');
    await pressControl('Reset');
    await pressControl('Save');

    expect(screen.getByText('Tape marks')).toBeOnTheScreen();
  });

  test('cannot be saved as it is', async () => {
    await openWithWidenedStyle();

    await pressControl('Edit section');
    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Check the count' })).toBeOnTheScreen();
  });

  test('warns in the editor that its rule is replaced', async () => {
    const { services, database } = await openStores();
    const rule = await createRule(database, buildRule());
    const { sections } = await seedProject(database, {}, [{ codeRuleId: rule.id }]);
    await updateRule(database, rule.id, buildRule({ appliesTo: 'rake' }));

    await renderApp({ services, initialUrl: `/edit/section?sectionId=${sections[0].id}` });

    expect(await screen.findByText(/no longer covers this kind of rail/)).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  async function selectMenuItem(name) {
    await pressControl('Section menu');
    await pressControl(name);
  }

  test('duplicates the section', async () => {
    const { readSections } = await openSection();

    await selectMenuItem('Duplicate section');

    expect((await readSections()).map(({ label }) => label)).toEqual(['Front', 'Front (copy)']);
  });

  test('deletes the section after naming it, and closes it', async () => {
    const { readSections } = await openSection();

    await selectMenuItem('Delete section');
    expect(screen.getByText('Delete “Front”?')).toBeOnTheScreen();
    await pressControl('Delete section');

    expect(await readSections()).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  test('keeps the section when the deletion is canceled', async () => {
    const { readSections } = await openSection();

    await selectMenuItem('Delete section');
    await pressControl('Cancel');

    expect(await readSections()).toHaveLength(1);
  });

  test('moves the section to one of the other projects', async () => {
    const stores = await openStores();
    const { project } = await seedProject(stores.database, { name: 'Loft' });
    await openSection({}, stores);

    await selectMenuItem('Move to another project');
    await screen.findByText('Loft');
    expect(screen.queryByText('Back deck')).toBeNull();
    await pressControl(/Loft/);

    expect(await screen.findByText('Loft · Quantity 1')).toBeOnTheScreen();
    expect(await listSections(stores.database, project.id)).toHaveLength(1);
  });

  test('moves the section to a new project', async () => {
    const { database, project, sections } = await openSection();

    await selectMenuItem('Move to another project');
    await enterText('Project name', 'Porch');
    await pressControl('Create project and move');

    expect(await screen.findByText('Porch · Quantity 1')).toBeOnTheScreen();
    expect((await readSection(database, sections[0].id))?.projectId).not.toBe(project.id);
  });
});

test('a deleted section is not found', async () => {
  await renderApp({ initialUrl: '/sections/deleted' });

  expect(await screen.findByText('Section not found')).toBeOnTheScreen();
});
