import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { deleteSection, updateSection } from '@/lib/database/sections';
import { STORAGE_KEYS } from '@/lib/storage/keys';

import { buildFlatInputs, buildSection } from '../../support/layoutBuilders';
import {
  expectMark,
  openQuickCalcMark,
  openSectionMark,
  pressAfterPause,
} from '../../support/markingActions';
import { changeAppState, renderApp } from '../../support/renderApp';
import { advanceTime, pressControl } from '../../support/userActions';

async function relaunchApp({ restartApp }, url = '/') {
  await restartApp(url);
  await advanceTime();
}

test('the position survives the background', async () => {
  await openSectionMark({ index: 3 });
  await pressControl('Next mark');

  await changeAppState('background');
  await changeAppState('active');

  expectMark('Mark 5 of 13', '25 1/2"');
});

test('a relaunch reopens the Quick Calc mark', async () => {
  const app = await openQuickCalcMark(/^Mark 4:/);
  await pressControl('Next mark');

  await relaunchApp(app);

  expectMark('Mark 5 of 13', '25 1/2"');
});

test('a relaunch reopens a section’s mark, above that section', async () => {
  const app = await openSectionMark({ index: 3 });

  await relaunchApp(app);
  expectMark('Mark 4 of 13', '20 1/4"');
  await pressControl('Close');

  expect(screen).toHavePathname(`/sections/${app.section.id}`);
});

test('a relaunch reopens the section that marking had moved on to', async () => {
  const app = await openSectionMark({ sections: [{}, { label: 'Side' }], index: 12 });
  await pressControl('Finish');
  await pressAfterPause('Next section');

  await relaunchApp(app);

  expectMark('Mark 1 of 13', '4 1/2"');
  expect(screen.getByText('Side')).toBeOnTheScreen();
});

test.each([
  ['Close', () => pressControl('Close')],
  ['the system back button', () => act(async () => router.back())],
  ['Finish', () => pressControl('Finish')],
])('after %s a relaunch opens Quick Calc', async (_name, leaveMarking) => {
  const app = await openSectionMark({ index: 12 });
  await leaveMarking();

  await relaunchApp(app);

  expect(screen).toHavePathname('/');
});

test('a position is dropped when the marks have changed', async () => {
  const app = await openSectionMark({ index: 3 });
  const inputs = buildFlatInputs({ markReference: 'farEdge' });
  await updateSection(app.database, app.section.id, buildSection({ inputs }));

  await relaunchApp(app);

  expect(screen).toHavePathname('/');
  expect(await app.services.keyValueStore.getItem(STORAGE_KEYS.markingPosition)).toBeNull();
});

test('a position is dropped when its section has been deleted', async () => {
  const app = await openSectionMark({ index: 3 });
  await deleteSection(app.database, app.section.id);

  await relaunchApp(app);

  expect(screen).toHavePathname('/');
});

test('a link takes priority over the position', async () => {
  const app = await openSectionMark({ index: 3 });

  await relaunchApp(app, '/disclaimer');

  expect(screen).toHavePathname('/disclaimer');
});

test('an unreadable position opens Quick Calc', async () => {
  const app = await renderApp();
  await app.services.keyValueStore.setItem(STORAGE_KEYS.markingPosition, '{"index":');

  await relaunchApp(app);

  expect(screen.getByLabelText('Run length')).toBeOnTheScreen();
});

test('marking continues when the position cannot be stored', async () => {
  const { services } = await openSectionMark();
  services.keyValueStore.setItem.mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Next mark');

  expectMark('Mark 2 of 13', '9 3/4"');
  expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
});
