import { screen } from '@testing-library/react-native';
import * as ReactNative from 'react-native';

import { DARK_THEME, WORKSITE_THEME } from '@/lib/theme/themes';

import { openQuickCalcMark } from '../../support/markingActions';
import { changeAppState, renderApp } from '../../support/renderApp';
import { advanceTime, enterText, openTab, pressControl } from '../../support/userActions';

const AUTO_LOCK_TIMEOUT_MS = 10 * 60_000;

const getActiveTags = ({ keepAwake }) => [...keepAwake.activeTags].sort();

async function renderInWorksiteMode() {
  const app = await renderApp();
  await pressControl('Turn on Worksite Mode');
  return app;
}

test('acceptance check 10: the screen stays on while idle until Worksite Mode is turned off', async () => {
  const { services } = await renderInWorksiteMode();

  await advanceTime(AUTO_LOCK_TIMEOUT_MS);
  expect(getActiveTags(services)).toEqual(['worksite']);
  await pressControl('Turn off Worksite Mode');

  expect(getActiveTags(services)).toEqual([]);
});

test('the brightness is full until Worksite Mode is turned off', async () => {
  const { services } = await renderInWorksiteMode();
  expect(services.brightness.isMaximized()).toBe(true);

  await pressControl('Turn off Worksite Mode');

  expect(services.brightness.isMaximized()).toBe(false);
});

test.each(['inactive', 'background'])(
  'the %s state releases the wake lock and restores the brightness',
  async (status) => {
    const { services } = await renderInWorksiteMode();

    await changeAppState(status);

    expect(getActiveTags(services)).toEqual([]);
    expect(services.brightness.isMaximized()).toBe(false);
  },
);

test('returning to the foreground acquires the wake lock and maximizes the brightness', async () => {
  const { services } = await renderInWorksiteMode();
  await changeAppState('background');

  await changeAppState('active');

  expect(getActiveTags(services)).toEqual(['worksite']);
  expect(services.brightness.isMaximized()).toBe(true);
});

test('Worksite Mode overrides the dark theme in the system bars', async () => {
  const colorScheme = jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
  await renderApp();
  expect(screen.getByTestId('system-bars').props).toMatchObject({
    contentStyle: 'light',
    backgroundColor: DARK_THEME.colors.background,
  });

  await pressControl('Turn on Worksite Mode');

  expect(screen.getByTestId('system-bars').props).toMatchObject({
    contentStyle: 'dark',
    backgroundColor: WORKSITE_THEME.colors.background,
  });
  colorScheme.mockRestore();
});

test('a dialog has the large black type of Worksite Mode', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressControl('Worksite Mode', 'switch');

  await pressControl('Delete all data');

  expect(screen.getByText(/It cannot be undone/)).toHaveStyle({ fontSize: 21, color: '#000000' });
});

test('Quick Calc and Settings share one Worksite Mode', async () => {
  await renderInWorksiteMode();

  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Worksite Mode' })).toBeChecked();
});

test('Worksite Mode is off after a restart', async () => {
  const { services, restartApp } = await renderInWorksiteMode();

  await restartApp();

  expect(getActiveTags(services)).toEqual([]);
});

test('the launch default takes effect at the next launch', async () => {
  const { services, restartApp } = await renderApp({ initialUrl: '/settings' });
  await pressControl('Start in Worksite Mode', 'switch');
  expect(screen.getByRole('switch', { name: 'Start in Worksite Mode' })).toBeChecked();
  expect(getActiveTags(services)).toEqual([]);

  await restartApp();

  expect(getActiveTags(services)).toEqual(['worksite']);
});

test('marking keeps the screen on until it closes', async () => {
  const { services } = await openQuickCalcMark('Start marking');
  expect(getActiveTags(services)).toEqual(['marking']);

  await pressControl('Close');

  expect(getActiveTags(services)).toEqual([]);
});

describe('marking in Worksite Mode', () => {
  async function startMarking() {
    const { services } = await renderInWorksiteMode();
    await enterText('Run length', '72');
    await pressControl('Start marking');
    return services;
  }

  test('closing marking keeps the wake lock of Worksite Mode', async () => {
    const services = await startMarking();
    expect(getActiveTags(services)).toEqual(['marking', 'worksite']);

    await pressControl('Close');

    expect(getActiveTags(services)).toEqual(['worksite']);
  });

  test('the background releases both tags and the foreground acquires both', async () => {
    const services = await startMarking();

    await changeAppState('background');
    expect(getActiveTags(services)).toEqual([]);
    await changeAppState('active');

    expect(getActiveTags(services)).toEqual(['marking', 'worksite']);
  });
});
