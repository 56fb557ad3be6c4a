import { screen } from '@testing-library/react-native';

import { seedProject } from './jobBuilders';
import { openStores } from './openStores';
import { renderApp } from './renderApp';
import { advanceTime, enterText, pressControl } from './userActions';

/** Enters a 72" run in Quick Calc, then presses the button named `buttonName`. */
export async function openQuickCalcMark(buttonName) {
  const app = await renderApp();
  await enterText('Run length', '72');
  await pressControl(buttonName);
  return app;
}

/** Saves a project with `sections`, runs `seed` on its database, and marks the first section. */
export async function openSectionMark({ sections = [{}], index = 0, seed = async () => {} } = {}) {
  const { services, database } = await openStores();
  const { project, sections: savedSections } = await seedProject(database, {}, sections);
  const [section] = savedSections;
  await seed(database);
  const app = await renderApp({ services, initialUrl: `/marking/${section.id}?index=${index}` });
  await advanceTime();
  return { ...app, database, project, section };
}

/** Waits for longer than a double tap first. */
export async function pressAfterPause(name) {
  await advanceTime(1000);
  await pressControl(name);
}

export function expectMark(position, text) {
  expect(screen.getByRole('heading', { name: position })).toBeOnTheScreen();
  expect(screen.getByTestId('current-mark')).toHaveTextContent(text);
}
