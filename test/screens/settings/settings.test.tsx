import { screen } from 'expo-router/testing-library';

import { replaceLastBackup } from '@/lib/database/lastBackup';
import { STORAGE_KEYS } from '@/lib/storage/keys';

import { createMetricServices, createFakeServices } from '../../support/fakeServices';
import { dumpTables, seedJobBook } from '../../support/jobBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { enterText, openTab, pressControl, selectOption } from '../../support/userActions';

const renderSettings = (services) => renderApp({ services, initialUrl: '/settings' });

async function selectFromQuickCalc(optionName) {
  await openTab('Settings');
  await selectOption(optionName);
  await openTab('Quick Calc');
}

test('a metric region starts in metric, with no precision to choose', async () => {
  await renderSettings(createMetricServices());

  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
  expect(screen.queryByText('Precision')).toBeNull();
});

test('the chosen units survive a restart', async () => {
  const { restartApp } = await renderSettings();
  await selectOption('Metric');

  await restartApp('/settings');

  expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('switching units changes no stored value outside the settings', async () => {
  const stores = await openStores();
  await seedJobBook(stores);
  await renderApp({ services: stores.services });
  await enterText('Run length', '1829.3');
  const readStoredValues = async () => ({
    tables: { ...(await dumpTables(stores.database)), settings: null },
    draft: await stores.keyValueStore.getItem(STORAGE_KEYS.quickCalcDraft),
  });
  const expectedValues = await readStoredValues();

  await selectFromQuickCalc('Imperial');

  expect(await readStoredValues()).toEqual(expectedValues);
});

test('switching units keeps the manual count and the status in Quick Calc', async () => {
  await renderApp();
  await enterText('Run length', '72');
  await pressControl('Remove a baluster');

  await selectFromQuickCalc('Metric');

  expect(screen.getByLabelText('Balusters: 12')).toBeOnTheScreen();
  expect(screen.getByText('FAIL')).toBeOnTheScreen();
  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('1828.8 mm');
});

test('the precision rounds the tape marks', async () => {
  await renderApp();
  await enterText('Run length', '59');
  expect(screen.getByLabelText('Mark 1: 4 5/16"')).toBeOnTheScreen();

  await selectFromQuickCalc('1/8"');

  expect(screen.getByLabelText('Mark 1: 4 1/4"')).toBeOnTheScreen();
});

test('the default code rule applies to Quick Calc', async () => {
  await renderApp();
  await enterText('Run length', '72');
  await openTab('Settings');

  await pressControl(/Default code rule/);
  await selectOption(/Australia/);
  await openTab('Quick Calc');

  expect(screen.getByText('Baluster gaps are under 125 mm')).toBeOnTheScreen();
});

test('a setting that cannot be saved is reported and stays as it was', async () => {
  const { services } = await renderSettings();
  services.keyValueStore.setItem.mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Start in Worksite Mode', 'switch');

  expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Start in Worksite Mode' })).not.toBeChecked();
});

test('the backup row says when there is no backup', async () => {
  await renderSettings();

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

test('the backup row gives the date of the last backup', async () => {
  const { services, database } = await openStores();
  const createdAt = new Date(2026, 0, 4, 12).getTime();
  await replaceLastBackup(database, { createdAt, directory: 'backups/1' });

  await renderSettings(services);

  expect(await screen.findByText('Last file made Jan 4, 2026')).toBeOnTheScreen();
});

test.each([
  [/^Code rules/, '/rules'],
  [/Branding/, '/branding'],
  [/Back up and restore/, '/backup'],
])('the row %s opens %s', async (name, pathname) => {
  await renderSettings();

  await pressControl(name);

  expect(screen).toHavePathname(pathname);
});

test('the disclaimer and the privacy terms can be read again', async () => {
  await renderSettings();

  await pressControl(/Disclaimer and privacy/);

  expect(screen.getByText('Evenrail is a layout aid')).toBeOnTheScreen();
  expect(screen.getByText(/A backup is not encrypted/)).toBeOnTheScreen();
});

test('the version is shown', async () => {
  await renderSettings(createFakeServices({ appVersion: '2.3.4' }));

  expect(await screen.findByText('Evenrail 2.3.4')).toBeOnTheScreen();
});
