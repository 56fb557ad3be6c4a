import type { Page } from '@playwright/test';

import { parseBackup } from '@/lib/backup/parseBackup';
import { createCatalog } from '@/lib/catalog/builtInCatalog';
import { DISCLAIMER } from '@/lib/messages/disclaimer';

import { createSampleBackup } from '../../dev/sampleData/createSampleBackup';
import { restoreBackupText } from './support/backupActions';
import { expect, test } from './support/fixtures';
import { listMarks, printPages } from './support/packetText';
import { readSharedFile } from './support/readSharedFile';

const BACKUP_TEXT = createSampleBackup(1, 12);

function listSampleMarks(): string[] {
  const { projects, styles, rules } = parseBackup(BACKUP_TEXT);
  const markAsCustom = <Entry>(entry: Entry) => ({ ...entry, builtIn: false });
  return listMarks({
    sections: projects.flatMap(({ sections }) => sections),
    catalog: createCatalog(styles.map(markAsCustom), rules.map(markAsCustom)),
    format: { units: 'imperial', precision: 16 },
  });
}

async function readPreviewHtml(app: Page): Promise<string> {
  return (await app.getByTitle('PDF preview').getAttribute('srcdoc')) ?? '';
}

test.beforeEach(async ({ app }) => {
  await restoreBackupText(app, BACKUP_TEXT);
  await app.getByText('Back deck').click();
  await app.getByRole('button', { name: 'Export PDF' }).click();
});

for (const paperName of ['Letter', 'A4']) {
  test(`acceptance check 8: the previewed packet prints whole on ${paperName}`, async ({
    app,
    context,
  }) => {
    await app.getByRole('radio', { name: 'Options' }).click();
    await app.getByRole('radio', { name: paperName }).click();
    await expect(app.getByRole('radio', { name: paperName })).toBeChecked();
    await app.getByRole('radio', { name: 'Preview' }).click();

    const printPage = await context.newPage();
    await printPage.setContent(await readPreviewHtml(app));
    const pages = await printPages(printPage);

    await expect(app.getByText(`${pages.length} pages · ${paperName} · 12 sections`)).toBeVisible();
    expect(pages.filter((text) => !text.includes(DISCLAIMER))).toEqual([]);
    const marks = listSampleMarks();
    expect(marks.length).toBeGreaterThan(100);
    expect(marks.filter((mark) => !pages.join(' ').includes(mark))).toEqual([]);
  });
}

test('the shared file holds what the preview shows', async ({ app }) => {
  const previewHtml = await readPreviewHtml(app);

  expect(await readSharedFile(app, 'Share PDF')).toBe(previewHtml);
});

test('the packet embeds three fonts that load', async ({ app, context }) => {
  const printPage = await context.newPage();
  await printPage.setContent(await readPreviewHtml(app));

  const statuses = await printPage.evaluate(async () =>
    Array.from(await document.fonts.ready, ({ status }) => status),
  );
  expect(statuses).toEqual(['loaded', 'loaded', 'loaded']);
});
