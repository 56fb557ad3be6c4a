import { screen } from '@testing-library/react-native';

import { createFakeServices, createMetricServices } from '../../support/fakeServices';
import { renderApp } from '../../support/renderApp';
import { enterText, focusField, pressControl } from '../../support/userActions';

describe('the disclaimer', () => {
  test('returns until it is accepted', async () => {
    const { restartApp } = await renderApp({ isDisclaimerAccepted: false });

    await restartApp();

    expect(screen.getByText('Before you cut')).toBeOnTheScreen();
  });

  test('does not return once it is accepted', async () => {
    const { restartApp } = await renderApp({ isDisclaimerAccepted: false });

    await pressControl('I understand');
    await restartApp();

    expect(screen.queryByText('Before you cut')).toBeNull();
  });

  test('does not lock the app when its acceptance cannot be stored', async () => {
    const { services } = await renderApp({ isDisclaimerAccepted: false });
    services.keyValueStore.setItem.mockRejectedValue(new Error('No space left on device'));

    await pressControl('I understand');

    expect(screen.queryByText('Before you cut')).toBeNull();
  });
});

describe('Quick Calc', () => {
  test('keeps its inputs across a restart', async () => {
    const { restartApp } = await renderApp();
    await enterText('Run length', '72');
    await pressControl('Add a baluster');

    await restartApp();

    expect(screen.getByLabelText('Balusters: 14')).toBeOnTheScreen();
  });

  test('starts from the defaults when its stored inputs are unreadable', async () => {
    const services = createFakeServices();
    await services.keyValueStore.setItem('quickCalcDraft', '{"kind":');

    await renderApp({ services });

    expect(screen.getByText('Wood 2x2')).toBeOnTheScreen();
  });

  test('starts with the units and the rule of the region', async () => {
    await renderApp({ services: createMetricServices() });

    await focusField('Run length');

    expect(screen.getByText(/NCC 2022 .* under 125 mm/)).toBeOnTheScreen();
    expect(screen.getByLabelText('cm')).toBeOnTheScreen();
  });
});

describe('a database', () => {
  test('that cannot be opened gives an error screen whose Retry opens the app', async () => {
    const services = createFakeServices();
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp({ services });
    expect(screen.getByText('Could not open your job book')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(await screen.findByText('Enter the run')).toBeOnTheScreen();
  });

  test('from a newer version asks for an update and is left as it is', async () => {
    const services = createFakeServices();
    const connection = await services.openDatabase();
    await connection.execAsync('CREATE TABLE future (id); PRAGMA user_version = 99');

    await renderApp({ services });
    await pressControl('Retry');

    expect(await screen.findByText('Update Evenrail')).toBeOnTheScreen();
    expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([
      { name: 'future' },
    ]);
  });
});

test('an unknown link leads back to Quick Calc', async () => {
  await renderApp({ initialUrl: '/unknown' });

  await pressControl('Open Quick Calc');

  expect(await screen.findByText('Enter the run')).toBeOnTheScreen();
});
