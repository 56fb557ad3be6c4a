import { fireEvent, screen } from '@testing-library/react-native';

import { countProjects, PROJECT_PAGE_SIZE } from '@/lib/database/projectList';

import { seedProject } from '../../support/jobBuilders';
import { buildCustomChoice, inchesToMm } from '../../support/layoutBuilders';
import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { openStores } from '../../support/openStores';
import { advanceTime, enterText, pressControl, selectOption } from '../../support/userActions';

const getQuickCalcUrl = () => '/';

async function startSaving() {
  await enterText('Run length', '72');
  await pressControl('Save to project');
}

test('saves to the chosen project under its next section number, and confirms it', async () => {
  const { readSections } = await renderWithProject(getQuickCalcUrl, [{}]);
  await startSaving();
  expect(screen.getByText('13 balusters')).toBeOnTheScreen();

  await pressControl(/Back deck/);

  expect(screen.getByText('“Section 2” is now in “Back deck”.')).toBeOnTheScreen();
  expect((await readSections())[1].snapshot.balusterCount).toBe(13);
});

test('a custom width and a manual count carry over', async () => {
  const { readSections } = await renderWithProject(getQuickCalcUrl);
  await pressControl(/Wood 2x2/);
  await selectOption(/Custom width/);
  await enterText('Baluster width', '2');
  await enterText('Run length', '72');
  await pressControl('Add a baluster');

  await pressControl('Save to project');
  await pressControl(/Back deck/);

  expect(await readSections()).toMatchObject([
    { baluster: buildCustomChoice(inchesToMm(2)), inputs: { overrideCount: 13 } },
  ]);
});

test('with an empty job book, creates the project and opens it', async () => {
  await renderApp();
  await startSaving();

  await enterText('Label', 'Yard side');
  await enterText('Project name', 'Porch');
  await pressControl('Create project and save');
  await pressControl('Open project');

  expect(await screen.findByRole('heading', { name: 'Porch' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Yard side/ })).toBeOnTheScreen();
});

test('a new project needs a name', async () => {
  const { database } = await renderWithProject(getQuickCalcUrl);
  await startSaving();

  await selectOption('New project');
  await pressControl('Create project and save');

  expect(screen.getByRole('alert')).toHaveTextContent('Project name is required');
  expect(await countProjects(database)).toBe(1);
});

test('a label over 80 characters is refused', async () => {
  const { readSections } = await renderWithProject(getQuickCalcUrl);
  await startSaving();

  await enterText('Label', 'x'.repeat(81));
  await pressControl(/Back deck/);

  expect(screen.getByRole('alert')).toHaveTextContent('Label must be 80 characters or fewer');
  expect(await readSections()).toEqual([]);
});

test('a double tap on a project makes one section', async () => {
  const { readSections } = await renderWithProject(getQuickCalcUrl);
  await startSaving();
  const row = await screen.findByRole('button', { name: /Back deck/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();

  expect(await readSections()).toHaveLength(1);
});

test('closing with a typed label asks first', async () => {
  await renderWithProject(getQuickCalcUrl);
  await startSaving();
  await enterText('Label', 'Yard side');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('searches the projects', async () => {
  const stores = await openStores();
  await seedProject(stores.database, { name: 'Loft', clientName: 'Café Sample' });
  await renderWithProject(getQuickCalcUrl, [], stores);
  await startSaving();

  await enterText('Search projects', 'cafe');

  expect(screen.getByText('Loft')).toBeOnTheScreen();
  expect(screen.queryByText('Back deck')).toBeNull();
});

test('lists the projects beyond the first page on request', async () => {
  const { services, database } = await openStores();
  for (let index = 0; index <= PROJECT_PAGE_SIZE; index += 1) await seedProject(database);
  await renderApp({ services });
  await startSaving();

  await pressControl('Show more projects');

  expect(screen.getAllByText('Back deck')).toHaveLength(PROJECT_PAGE_SIZE + 1);
});

test('without a result there is nothing to save', async () => {
  await renderApp({ initialUrl: '/edit/save-to-project' });

  expect(await screen.findByText('Enter the run in Quick Calc first.')).toBeOnTheScreen();
});
