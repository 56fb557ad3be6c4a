import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createBackup } from '@/lib/backup/createBackup';
import { parseBackup } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { countAllData } from '@/lib/database/deleteAllData';
import { formatDate } from '@/lib/messages/formatDate';

import { createTestStores, seedJobBook, seedProject } from '../../support/jobBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { advanceTime, pressControl } from '../../support/userActions';

let backup;
let backupText;

beforeAll(async () => {
  const stores = await createTestStores();
  await seedJobBook(stores);
  backup = await createBackup(stores);
  backupText = serializeBackup(backup);
});

async function openBackupScreen(seedStores = async () => {}) {
  const stores = await openStores();
  await seedStores(stores);
  await renderApp({ services: stores.services, initialUrl: '/settings' });
  await pressControl(/^Back up and restore/);
  return stores;
}

async function chooseFile(services, text, overrides = {}) {
  const file = {
    name: 'jobs.json',
    sizeBytes: text.length,
    readText: async () => text,
    discardCopy() {},
  };
  services.documentPicker.pickDocument.mockResolvedValue({ ...file, ...overrides });
  await pressControl('Choose a backup file');
}

const countProjects = async (database) => (await countAllData(database)).projectCount;

describe('back up', () => {
  const seedOneProject = ({ database }) => seedProject(database, { name: 'Back deck' }, [{}]);

  test('shares a file that holds the job book', async () => {
    const { services, files } = await openBackupScreen(seedOneProject);

    await pressControl('Back up now');

    const [path] = files.listPaths();
    expect(services.sharing.shareFile.mock.calls).toEqual([[files.getUri(path), 'json']]);
    expect(parseBackup(files.readText(path)).projects).toMatchObject([{ name: 'Back deck' }]);
  });

  test('shows the date of the last backup', async () => {
    await openBackupScreen(seedOneProject);
    expect(screen.getByText('None yet')).toBeOnTheScreen();

    await pressControl('Back up now');

    expect(screen.getByText(formatDate(new Date()))).toBeOnTheScreen();
  });

  test('says that the file protects nothing until it leaves the phone', async () => {
    await openBackupScreen(seedOneProject);

    await pressControl('Back up now');

    expect(
      screen.getByText(/only once you have saved or sent it off this phone/),
    ).toBeOnTheScreen();
  });

  test('a second tap while the share sheet opens does not delete the shared file', async () => {
    const { services, files } = await openBackupScreen(seedOneProject);
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));

    await pressControl('Back up now');
    await pressControl('Back up now');

    const [path] = files.listPaths();
    expect(services.sharing.shareFile.mock.calls).toEqual([[files.getUri(path), 'json']]);
  });

  test('without sharing, says that the file is only on this phone', async () => {
    const { services } = await openBackupScreen(seedOneProject);
    services.sharing.isAvailable.mockResolvedValue(false);

    await pressControl('Back up now');

    expect(screen.getByText('Backup saved, but not shared')).toBeOnTheScreen();
  });

  test('a full disk shows the save error, and records no backup', async () => {
    const { files } = await openBackupScreen(seedOneProject);
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Back up now');
    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
    await pressControl('OK');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('shows what the file holds before it changes anything', async () => {
    const { services, database } = await openBackupScreen();

    await chooseFile(services, backupText);

    expect(screen.getByLabelText('Sections: 3')).toBeOnTheScreen();
    expect(screen.getByText('2 new to this phone')).toBeOnTheScreen();
    expect(await countProjects(database)).toBe(0);
  });

  test.each([
    ['is read', {}],
    ['is too large', { sizeBytes: 200_000_000 }],
    ['is not a backup', { readText: async () => '[]' }],
  ])('deletes the temporary copy of a file that %s', async (_outcome, overrides) => {
    const { services } = await openBackupScreen();
    const discardCopy = jest.fn();

    await chooseFile(services, backupText, { ...overrides, discardCopy });

    expect(discardCopy).toHaveBeenCalledTimes(1);
  });

  test('going back from the review restores nothing', async () => {
    const { services, database } = await openBackupScreen();
    await chooseFile(services, backupText);

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
    expect(await countProjects(database)).toBe(0);
  });

  test('finishes with what was added, and leads to the Job Book', async () => {
    const { services } = await openBackupScreen();
    await chooseFile(services, backupText);

    await pressControl('Restore');
    expect(screen.getByText(/^Added 2 projects with 3 sections/)).toBeOnTheScreen();
    await pressControl('Open Job Book');

    expect(await screen.findByText('Back deck')).toBeOnTheScreen();
  });

  test("the phone's own backup has nothing to add", async () => {
    const stores = await openBackupScreen(seedJobBook);

    await chooseFile(stores.services, serializeBackup(await createBackup(stores)));

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('a project that differs is announced as a marked copy', async () => {
    const stores = await openBackupScreen(seedJobBook);
    const editedText = serializeBackup(await createBackup(stores)).replace('"Loft"', '"Attic"');

    await chooseFile(stores.services, editedText);

    expect(screen.getByText(/1 different from yours, added as a copy marked/)).toBeOnTheScreen();
  });

  describe('in progress', () => {
    /** Restore will stop at the logo, whose write never completes. */
    async function openReviewWithStalledWrite() {
      const { services, files } = await openBackupScreen();
      jest.spyOn(files, 'writeBase64').mockReturnValue(new Promise(() => {}));
      await chooseFile(services, backupText);
    }

    test('shows the percentage, and no button', async () => {
      await openReviewWithStalledWrite();

      await pressControl('Restore');

      expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
      expect(screen.queryByRole('button')).toBeNull();
    });

    test('ignores the system back button', async () => {
      await openReviewWithStalledWrite();
      await pressControl('Restore');

      await act(async () => router.back());

      expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    });
  });

  test('a double tap runs one restore', async () => {
    const { services } = await openBackupScreen();
    await chooseFile(services, backupText);

    const button = screen.getByRole('button', { name: 'Restore' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    // The summary of a second restore would report nothing added.
    expect(screen.getByText(/^Added 2 projects with 3 sections/)).toBeOnTheScreen();
  });

  test('a full disk adds nothing, and the restore can be tried again', async () => {
    const { services, database, files } = await openBackupScreen();
    jest.spyOn(files, 'writeBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    await chooseFile(services, backupText);

    await pressControl('Restore');
    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
    expect(await countProjects(database)).toBe(0);

    await pressControl('OK');
    await pressControl('Restore');
    expect(await countProjects(database)).toBe(2);
  });

  test.each([
    ['cut short', () => backupText.slice(0, 400)],
    ['not an Evenrail backup', () => 'Shopping list'],
    ['empty', () => ''],
    ['newer version', () => JSON.stringify({ ...backup, version: 99 })],
    ['Quantity must be', () => backupText.replace('"quantity":2', '"quantity":0')],
    ['over 100 MB', () => backupText, { sizeBytes: 200_000_000 }],
    ['could not be read', () => '', { readText: () => Promise.reject(new Error('EACCES')) }],
  ])(
    'the error for a rejected file names its cause: %s',
    async (cause, createText, overrides = {}) => {
      const { services } = await openBackupScreen();

      await chooseFile(services, createText(), overrides);

      expect(screen.getByText(new RegExp(`${cause}.*Nothing was changed`))).toBeOnTheScreen();
    },
  );
});
