import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createStyle, updateStyle } from '@/lib/database/customStyles';

import {
  getProjectNames,
  getSectionLabels,
  longPressRow,
  openProject,
  renderJobBook,
  renderProject,
  runAccessibilityAction,
} from '../../support/jobBookActions';
import { buildStyle, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs, buildStyleChoice } from '../../support/layoutBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { advanceTime, enterText, pressControl } from '../../support/userActions';

const SECTIONS = [{ label: 'House side', quantity: 3 }, { label: 'Yard side' }];
const FAILING_SECTION = { label: 'Gate', inputs: buildFlatInputs({ overrideCount: 11 }) };

async function selectMenuItem(label) {
  await pressControl('Project menu');
  await pressControl(label);
  await advanceTime();
}

async function addSection(runLength, quantity) {
  await pressControl('Add section');
  await enterText('Run length', runLength);
  await enterText('Quantity', quantity);
  await pressControl('Save');
}

test('acceptance check 6: a project and its sections survive a restart, with totals by quantity', async () => {
  const { restartApp } = await renderJobBook();
  await pressControl('New project');
  await enterText('Project name', 'Back deck');
  await pressControl('Save project');
  await addSection('72', '3');
  await addSection('48', '1');

  await restartApp('/job-book');
  await openProject('Back deck');

  expect(await screen.findByText('13 balusters each · 72"')).toBeOnTheScreen();
  expect(screen.getByText('9 balusters · 48"')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balusters: 48')).toBeOnTheScreen();
});

test.each([
  '/projects/deleted-id',
  '/projects/deleted-id/materials',
  '/projects/deleted-id/reorder',
  '/edit/project?projectId=deleted-id',
])('the link %s gives a not-found screen', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect(await screen.findByText('Project not found')).toBeOnTheScreen();
});

test.each([
  ['with sections', SECTIONS],
  ['without sections', []],
])('a project %s shows its notes', async (_description, sections) => {
  await renderProject({ notes: 'Cedar top rail', sections });

  expect(screen.getByText('Cedar top rail')).toBeOnTheScreen();
});

describe('an invalid section', () => {
  /** Twenty balusters no longer fit the gate once their style is 100 mm wide. */
  async function renderWithInvalidGate() {
    const { services, database } = await openStores();
    const style = await createStyle(database, buildStyle());
    const inputs = buildFlatInputs({ overrideCount: 20 });
    const gate = { label: 'Gate', baluster: buildStyleChoice(style.id), inputs };
    const { project } = await seedProject(database, {}, [{}, gate]);
    await updateStyle(database, style.id, buildStyle({ widthMm: 100 }));
    await renderApp({ services, initialUrl: `/projects/${project.id}` });
  }

  test('is flagged in its row', async () => {
    await renderWithInvalidGate();

    expect(await screen.findByLabelText('Gate, Could not be laid out, invalid')).toBeOnTheScreen();
    expect(screen.getByText('CHECK')).toBeOnTheScreen();
  });

  test('is left out of the totals, which say so', async () => {
    await renderWithInvalidGate();

    expect(await screen.findByLabelText('Balusters: 13')).toBeOnTheScreen();
    expect(screen.getByText('Leaves out 1 section until fixed')).toBeOnTheScreen();
  });
});

describe('sections', () => {
  test('show their own count and status', async () => {
    await renderProject({ sections: [{ label: 'Yard side' }, FAILING_SECTION] });

    expect(screen.getByLabelText('Yard side, 13 balusters · 72", pass')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gate, 11 balusters · 72", fail')).toBeOnTheScreen();
  });

  test('can be deleted from the menu of a long press', async () => {
    await renderProject({ sections: SECTIONS });

    await longPressRow('House side');
    await pressControl('Delete section');
    await pressControl('Delete section');
    await advanceTime();

    expect(getSectionLabels()).toEqual(['Yard side']);
  });

  test('open their menu from a screen reader', async () => {
    await renderProject({ sections: SECTIONS });

    await runAccessibilityAction('House side', 'showMenu');

    expect(screen.getByRole('button', { name: 'Duplicate section' })).toBeOnTheScreen();
  });

  test('cannot be added beyond the limit', async () => {
    await renderProject({ sections: Array(500).fill({}) });

    await pressControl('Add section');

    expect(screen.getByText(/A project holds up to 500 sections/)).toBeOnTheScreen();
  });

  test('end with a row that splits a long run', async () => {
    await renderProject({ sections: SECTIONS });

    await pressControl(/^Split a long run/);

    expect(screen).toHavePathname('/edit/split-run');
  });

  test('can start from a long run when there are none', async () => {
    await renderProject();

    await pressControl('Split a long run');

    expect(screen).toHavePathname('/edit/split-run');
  });
});

describe('reordering', () => {
  async function moveFirstSectionDown() {
    await renderProject({ sections: SECTIONS });
    await pressControl('Reorder');
    await pressControl('Move House side down');
  }

  test('saves the order', async () => {
    await moveFirstSectionDown();

    await pressControl('Save order');
    await advanceTime();

    expect(getSectionLabels()).toEqual(['Yard side', 'House side']);
  });

  test('cannot move a section past either end', async () => {
    await moveFirstSectionDown();

    expect(screen.getByLabelText('Move Yard side up')).toBeDisabled();
    expect(screen.getByLabelText('Move House side down')).toBeDisabled();
  });

  test('starts no drag for a touch on a handle that has already ended', async () => {
    const { services } = await renderProject({ sections: SECTIONS });
    await pressControl('Reorder');

    fireGestureHandler(getByGestureTestId('drag-handle'));
    await advanceTime();

    expect(services.haptics.playStep).not.toHaveBeenCalled();
  });

  test('keeps the saved order when discarded', async () => {
    await moveFirstSectionDown();

    await pressControl('Back');
    await pressControl('Discard');

    expect(getSectionLabels()).toEqual(['House side', 'Yard side']);
  });
});

describe('materials', () => {
  const initialWindow = Dimensions.get('window');
  const setFontScale = (fontScale) =>
    Dimensions.set({ window: { ...initialWindow, width: 390, fontScale } });

  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('add a 5% spare, rounded up', async () => {
    setFontScale(1);
    await renderProject({ sections: SECTIONS });

    expect(screen.getByText('52 + 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('To order: 55')).toBeOnTheScreen();
  });

  test('omit the breakdown from the totals at a large text size', async () => {
    setFontScale(2);
    await renderProject({ sections: SECTIONS });

    expect(screen.getByLabelText('To order: 55')).toBeOnTheScreen();
    expect(screen.queryByText('52 + 3')).toBeNull();
  });

  test.each([1, 2])('flag a failing section in the totals at font scale %i', async (fontScale) => {
    setFontScale(fontScale);
    await renderProject({ sections: [FAILING_SECTION] });

    expect(screen.getByText('Includes 1 failing section')).toBeOnTheScreen();
  });

  test('list balusters, rails and posts in the full bill', async () => {
    await renderProject({ sections: SECTIONS });

    await pressControl('Bill of materials');

    expect(screen.getByText('52 + 3 spare · 156 ft')).toBeOnTheScreen();
    expect(screen.getByLabelText('72" long: 4 top, 4 bottom')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 1/2" wide: 6 posts')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('opens a duplicate with all of the sections', async () => {
    await renderProject({ sections: SECTIONS });

    await selectMenuItem('Duplicate project');

    expect(await screen.findByRole('heading', { name: /^Back deck.*copy/ })).toBeOnTheScreen();
    expect(getSectionLabels()).toEqual(['House side', 'Yard side']);
  });

  test('archives the project, which one tap reverses', async () => {
    await renderProject();

    await selectMenuItem('Archive project');
    await pressControl(/Archived project/);
    await pressControl('Back');

    expect(getProjectNames()).toEqual(['Back deck']);
  });

  test('deletes the project and returns to the Job Book', async () => {
    await renderProject({ sections: SECTIONS });

    await selectMenuItem('Delete project');
    await pressControl('Delete project');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });
});
