import { screen } from '@testing-library/react-native';

import { writeBackupFile } from '@/lib/backup/createBackup';
import { readCatalog } from '@/lib/database/catalog';
import { STORAGE_KEYS } from '@/lib/storage/keys';

import { dumpTables, seedJobBook } from '../../support/jobBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { enterText, openTab, pressControl } from '../../support/userActions';

/** Fills every store, then opens the confirmation. The app is in metric and in Worksite Mode. */
async function requestDeletion() {
  const stores = await openStores();
  await seedJobBook(stores);
  await writeBackupFile(stores);
  await stores.files.writeText('exports/packet.pdf', 'PDF');
  await renderApp({ services: stores.services });
  await stores.keyValueStore.setItem(STORAGE_KEYS.markingPosition, '{}');
  await enterText('Run length', '1800');
  await openTab('Settings');
  await pressControl('Delete all data');
  return stores;
}

async function confirmDeletion() {
  await pressControl('Delete everything');
  await pressControl('OK');
  await pressControl('I understand');
}

const countRowsByTable = async (database) =>
  Object.values(await dumpTables(database)).map((rows) => rows.length);

test('acceptance check 11: Delete all data empties every table and keeps the built-in styles', async () => {
  const { database } = await requestDeletion();
  expect(await countRowsByTable(database)).not.toContain(0);

  await confirmDeletion();

  expect(new Set(await countRowsByTable(database))).toEqual(new Set([0]));
  expect((await readCatalog(database)).styles).toHaveLength(25);
  await openTab('Job Book');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('the confirmation lists what is deleted, with counts', async () => {
  await requestDeletion();

  const message = screen.getByText(/It cannot be undone/);
  expect(message).toHaveTextContent(/2 projects with 3 sections/);
  expect(message).toHaveTextContent(/1 custom style • 1 custom code rule • Your branding/);
});

test('Cancel deletes nothing', async () => {
  const { database } = await requestDeletion();
  const expectedTables = await dumpTables(database);

  await pressControl('Cancel');

  expect(await dumpTables(database)).toEqual(expectedTables);
});

test('the logo, exports and backups are removed', async () => {
  const { files } = await requestDeletion();
  expect(files.listPaths()).toHaveLength(3);

  await confirmDeletion();

  expect(files.listPaths()).toEqual([]);
});

test('no key is written back after the queries refresh', async () => {
  const { keyValueStore } = await requestDeletion();

  await pressControl('Delete everything');

  const values = await Promise.all(Object.values(STORAGE_KEYS).map(keyValueStore.getItem));
  expect(new Set(values)).toEqual(new Set([null]));
});

test('Quick Calc is empty afterwards', async () => {
  await requestDeletion();

  await confirmDeletion();
  await openTab('Quick Calc');

  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('');
});

test('the settings return to their defaults, with Worksite Mode off', async () => {
  const { services } = await requestDeletion();
  expect(services.brightness.isMaximized()).toBe(true);

  await confirmDeletion();

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  expect(screen.queryAllByRole('switch', { checked: true })).toEqual([]);
  expect(services.brightness.isMaximized()).toBe(false);
});

test('the disclaimer returns only after the dialog has closed', async () => {
  await requestDeletion();

  await pressControl('Delete everything');
  expect(screen.getByTestId('modal')).toHaveTextContent(/All data deleted/);
  await pressControl('OK');

  expect(screen.getByTestId('modal')).toHaveTextContent(/Before you cut/);
});

test('a deletion that fails partway says so, and a retry finishes it', async () => {
  const { files } = await requestDeletion();
  jest.spyOn(files, 'deleteDirectory').mockRejectedValueOnce(new Error('EIO'));
  await pressControl('Delete everything');
  expect(screen.getByTestId('modal')).toHaveTextContent(/Could not delete everything/);
  await pressControl('OK');
  await pressControl('I understand');

  await pressControl('Delete all data');
  await confirmDeletion();

  expect(files.listPaths()).toEqual([]);
});
