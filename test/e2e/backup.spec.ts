import { createSampleBackup } from '../../dev/sampleData/createSampleBackup';
import { chooseBackupFile, openBackupScreen, restoreBackupText } from './support/backupActions';
import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/readSharedFile';

function parseContents(backupText: string) {
  const { createdAt, ...contents } = JSON.parse(backupText);
  return contents;
}

test('a backup restores all data after Delete all data', async ({ app }) => {
  await restoreBackupText(app, createSampleBackup(3, 6));
  await openBackupScreen(app);
  const backupText = await readSharedFile(app, 'Back up now');

  await app.getByRole('button', { name: 'Back', exact: true }).click();
  await app.getByRole('button', { name: 'Delete all data' }).click();
  await app.getByRole('button', { name: 'Delete everything' }).click();
  await app.getByRole('button', { name: 'OK', exact: true }).click();
  await app.getByRole('button', { name: 'I understand' }).click();
  await app.getByRole('tab', { name: 'Job Book' }).click();
  await expect(app.getByText('No projects yet')).toBeVisible();

  await restoreBackupText(app, backupText);

  await expect(app.getByText('Lake house stairs')).toBeVisible();
  await openBackupScreen(app);
  const restoredText = await readSharedFile(app, 'Back up now');
  expect(parseContents(restoredText)).toEqual(parseContents(backupText));
});

test('a large restore paints its progress', async ({ app }) => {
  await openBackupScreen(app);
  await chooseBackupFile(app, createSampleBackup(300, 10));
  const restoreButton = app.getByRole('button', { name: 'Restore', exact: true });
  await restoreButton.waitFor();

  // The predicate runs once per animation frame, so it sees only values that are painted.
  const partialProgress = app.waitForFunction(() => {
    const bar = document.querySelector('[role=progressbar][aria-label=Restoring]');
    const percent = Number(bar?.getAttribute('aria-valuenow'));
    return percent > 0 && percent < 100;
  });
  await restoreButton.click();
  await partialProgress;

  await expect(app.getByText(/^Added 300 projects with 3000 sections/)).toBeVisible();
});
