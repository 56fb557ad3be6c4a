import { screen } from '@testing-library/react-native';

import { readCatalog } from '@/lib/database/catalog';
import { createStyle } from '@/lib/database/customStyles';
import { readSection } from '@/lib/database/sections';

import { saveAndRecalculate } from '../../support/catalogActions';
import { buildStyle, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs } from '../../support/layoutBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { enterText, openTab, pressControl } from '../../support/userActions';

/** Opens the 1 1/2" "Shop cedar", which each of the given sections uses. */
async function openCustomStyle(sectionOverrides = []) {
  const { services, database } = await openStores();
  const style = await createStyle(database, buildStyle());
  const baluster = { kind: 'style', styleId: style.id };
  const { sections } = await seedProject(
    database,
    {},
    sectionOverrides.map((overrides) => ({ baluster, ...overrides })),
  );
  const { restartApp } = await renderApp({ services, initialUrl: '/styles' });
  await pressControl(/Shop cedar/);
  return { database, style, sections, restartApp };
}

async function enterWidth(width) {
  await pressControl('Edit style');
  await enterText('Width', width);
}

async function deleteOpenStyle() {
  await pressControl('Delete this style');
  await pressControl('Delete style');
}

describe('deleting', () => {
  test('acceptance check 7: a style in use is not deleted, and its section is listed', async () => {
    const { database, style } = await openCustomStyle([{ label: 'House side' }]);

    await pressControl('Delete this style');

    expect(screen.getByText(/cannot be deleted while 1 section uses it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /House side/ })).toBeOnTheScreen();
    expect((await readCatalog(database)).styles).toContainEqual(style);
  });

  test('a section that blocks the deletion opens', async () => {
    await openCustomStyle([{ label: 'House side' }]);
    await pressControl('Delete this style');

    await pressControl(/House side/);

    expect(await screen.findByLabelText('Balusters: 13')).toBeOnTheScreen();
  });

  test('a style with many sections shows three, and the rest on request', async () => {
    await openCustomStyle(['A', 'B', 'C', 'D'].map((name) => ({ label: `Bay ${name}` })));
    expect(screen.queryByText('Bay D')).toBeNull();

    await pressControl('Show all 4 sections');

    expect(screen.getByText('Bay D')).toBeOnTheScreen();
  });

  test('an unused style is removed from the list', async () => {
    await openCustomStyle();

    await deleteOpenStyle();

    expect(screen.getByText('Add a custom style')).toBeOnTheScreen();
    expect(screen.queryByText('Shop cedar')).toBeNull();
  });

  test('canceling keeps the style', async () => {
    const { database, style } = await openCustomStyle();
    await pressControl('Delete this style');

    await pressControl('Cancel');

    expect((await readCatalog(database)).styles).toContainEqual(style);
  });
});

describe('editing', () => {
  const MANUAL_COUNT = { label: 'Gate', inputs: buildFlatInputs({ overrideCount: 13 }) };

  test('says how many sections change count or status', async () => {
    await openCustomStyle([{}, {}, MANUAL_COUNT]);
    await enterWidth('1/2');

    await pressControl('Save style');

    expect(screen.getByText('Recalculate 3 saved sections?')).toBeOnTheScreen();
    expect(
      screen.getByText(
        /2 sections change baluster count. 1 section changes status. 1 section will fail/,
      ),
    ).toBeOnTheScreen();
  });

  test('leaves no stale PASS on a section that was already viewed', async () => {
    await openCustomStyle([MANUAL_COUNT]);
    await pressControl(/Gate/);
    expect(await screen.findByText('PASS')).toBeOnTheScreen();
    await pressControl('Back');

    await enterWidth('1/2');
    await saveAndRecalculate('Save style');
    await pressControl(/Gate/);

    expect(await screen.findByText('FAIL')).toBeOnTheScreen();
    expect(screen.queryByText('PASS')).toBeNull();
  });

  test('stores the recalculated status', async () => {
    const { database, sections } = await openCustomStyle([MANUAL_COUNT]);
    await enterWidth('1/2');

    await saveAndRecalculate('Save style');

    expect((await readSection(database, sections[0].id)).snapshot.status).toBe('fail');
  });

  test('changes nothing when the recalculation is declined', async () => {
    const { database, style } = await openCustomStyle([MANUAL_COUNT]);
    await enterWidth('1/2');
    await pressControl('Save style');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1/2');
    expect((await readCatalog(database)).styles).toContainEqual(style);
  });

  test('saves a rename without a confirmation', async () => {
    await openCustomStyle([{}]);
    await pressControl('Edit style');
    await enterText('Style name', 'Shop fir');

    await pressControl('Save style');

    expect(screen.getByRole('heading', { name: 'Shop fir' })).toBeOnTheScreen();
  });
});

describe('Quick Calc with a deleted style', () => {
  async function openStyleHeldByQuickCalc() {
    const app = await openCustomStyle();
    await pressControl('Use in Quick Calc');
    await openTab('Styles');
    await pressControl(/Shop cedar/);
    return app;
  }

  test('keeps the size as a custom width', async () => {
    await openStyleHeldByQuickCalc();

    await deleteOpenStyle();
    await openTab('Quick Calc');

    expect(screen.getByText('Custom width')).toBeOnTheScreen();
    expect(screen.getByLabelText('Baluster width')).toHaveDisplayValue('1 1/2"');
  });

  test('keeps the size of the last edit, after a restart too', async () => {
    const { restartApp } = await openStyleHeldByQuickCalc();
    await enterWidth('1 1/4');
    await enterText('Narrowest width', '5/8');
    await pressControl('Save style');

    await deleteOpenStyle();
    await restartApp();

    expect(screen.getByLabelText('Baluster width')).toHaveDisplayValue('1 1/4"');
    expect(screen.getByLabelText('Narrowest width')).toHaveDisplayValue('5/8"');
  });

  test('keeps an edit that was made before Quick Calc was ever shown', async () => {
    const { restartApp, style } = await openStyleHeldByQuickCalc();
    await restartApp(`/styles/${style.id}`);
    await enterWidth('1 1/4');
    await pressControl('Save style');

    await deleteOpenStyle();

    expect(await screen.findByLabelText('Baluster width')).toHaveDisplayValue('1 1/4"');
  });
});
