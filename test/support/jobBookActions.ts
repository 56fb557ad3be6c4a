import { fireEvent, screen } from '@testing-library/react-native';

import { openDatabase } from '@/lib/database/openDatabase';
import { archiveProject } from '@/lib/database/projects';

import { createFakeServices } from './fakeServices';
import { seedProject } from './jobBuilders';
import { renderApp } from './renderApp';
import { advanceTime, pressControl } from './userActions';

/**
 * Opens the Job Book on `projects`, which it lists in the given order. Beside a project's fields,
 * each entry may have `sections`, `isArchived` and `updatedAt`.
 */
export async function renderJobBook(projects = []) {
  const services = createFakeServices();
  const startTime = Date.now();
  let time = startTime;
  const environment = { createId: services.createId, getTime: () => time };
  const connection = await services.openDatabase();
  const database = await openDatabase(connection, environment);

  for (const [index, { sections, isArchived, updatedAt, ...fields }] of projects.entries()) {
    time = updatedAt ?? startTime - index;
    const { project } = await seedProject(database, fields, sections);
    if (isArchived) await archiveProject(database, project.id);
  }

  const app = await renderApp({ services, initialUrl: '/job-book' });
  await advanceTime();
  await advanceTime();
  return { ...app, database, connection };
}

export const openProject = (name) => pressControl(new RegExp(`^${name},`));

/** Opens the Job Book on one project named "Back deck", then that project. */
export async function renderProject(project = {}) {
  const app = await renderJobBook([project]);
  await openProject('Back deck');
  return app;
}

/** FlashList positions recycled cells by index, so the tree order is not the screen order. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** The first part of each matching row's label, in screen order. */
function getRowTitles(labelPattern) {
  return screen
    .queryAllByLabelText(labelPattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export const getProjectNames = () => getRowTitles(/, updated /);

export const getSectionLabels = () => getRowTitles(/, (pass|fail|invalid)$/);

export async function longPressRow(title) {
  fireEvent(await screen.findByLabelText(new RegExp(`^${title},`)), 'longPress');
  await advanceTime();
}

export async function runAccessibilityAction(title, actionName) {
  const row = await screen.findByLabelText(new RegExp(`^${title},`));
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
