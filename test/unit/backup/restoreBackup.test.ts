import fc from 'fast-check';
import { createBackup } from '@/lib/backup/createBackup';
import { previewRestore, restoreBackup } from '@/lib/backup/restoreBackup';
import { readBranding, updateBranding } from '@/lib/database/branding';
import { readCatalog } from '@/lib/database/catalog';
import { updateRule } from '@/lib/database/customRules';
import { updateStyle } from '@/lib/database/customStyles';
import { listProjects } from '@/lib/database/projectList';
import { archiveProject, deleteProject, updateProject } from '@/lib/database/projects';
import { deleteSection, listSections, moveSection } from '@/lib/database/sections';
import { readStoredSettings, updateSettings } from '@/lib/database/settings';
import { describeBackupError } from '@/lib/messages/describeBackupError';
import { readWorksiteDefault, writeWorksiteDefault } from '@/lib/settings/worksiteDefault';
import {
  buildProject,
  buildRule,
  buildStyle,
  createTestStores,
  dumpTables,
  seedJobBook,
} from '../../support/jobBuilders';

async function createPhone() {
  const stores = await createTestStores();
  const records = await seedJobBook(stores);
  return { ...stores, ...records, backup: await createBackup(stores) };
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

const EDITS = {
  widenStyle: ({ database, style }) => updateStyle(database, style.id, buildStyle({ widthMm: 60 })),
  renameStyle: ({ database, style }) =>
    updateStyle(database, style.id, buildStyle({ name: 'Fir' })),
  tightenRule: ({ database, rule }) =>
    updateRule(database, rule.id, buildRule({ maxOpeningMm: 70 })),
  editProject: ({ database, project }) => updateProject(database, project.id, buildProject()),
  archiveProject: ({ database, project }) => archiveProject(database, project.id),
  deleteProject: ({ database, project }) => deleteProject(database, project.id),
  deleteSection: ({ database, stair }) => deleteSection(database, stair.id),
  moveSection: ({ database, section, archivedProject }) =>
    moveSection(database, section.id, archivedProject.id),
} satisfies Record<string, (phone: Phone) => Promise<unknown>>;

let phone: Phone;
beforeEach(async () => (phone = await createPhone()));

async function listActiveProjects() {
  return (await listProjects(phone.database, { sort: 'name' })).projects;
}

describe('preview', () => {
  test('says what the file holds and adds, and writes nothing', async () => {
    const empty = await createTestStores();
    expect(await previewRestore(empty, phone.backup)).toEqual({
      createdAt: phone.backup.createdAt,
      projects: { totalCount: 2, addedCount: 2, copiedCount: 0, unchangedCount: 0 },
      styles: { totalCount: 1, addedCount: 1, copiedCount: 0, unchangedCount: 0 },
      rules: { totalCount: 1, addedCount: 1, copiedCount: 0, unchangedCount: 0 },
      sectionCount: 3,
      addedSectionCount: 3,
      branding: 'restored',
      settings: 'restored',
      hasChanges: true,
    });
    expect(Object.values(await dumpTables(empty.database)).flat()).toEqual([]);
  });

  test('finds nothing to change on the phone that made the backup', async () => {
    const summary = await previewRestore(phone, phone.backup);
    expect(summary).toMatchObject({ hasChanges: false, branding: 'kept', settings: 'kept' });
  });
});

describe('records that differ', () => {
  test('a project comes in as a marked copy with its sections', async () => {
    await EDITS.deleteSection(phone);
    await restoreBackup(phone, phone.backup);
    expect(await listActiveProjects()).toMatchObject([
      { name: 'Back deck', sectionCount: 1 },
      { name: 'Back deck (restored)', sectionCount: 2 },
    ]);
  });

  test('the copy of an 80-character name is recognized again', async () => {
    await updateProject(phone.database, phone.project.id, buildProject({ name: 'x'.repeat(80) }));
    const backup = await createBackup(phone);
    await EDITS.deleteSection(phone);
    await restoreBackup(phone, backup);
    await restoreBackup(phone, backup);
    expect((await listActiveProjects()).map(({ name }) => name.length)).toEqual([80, 80]);
  });

  test('incoming sections point at the copies of a style and a rule', async () => {
    await EDITS.widenStyle(phone);
    await EDITS.tightenRule(phone);
    await restoreBackup(phone, phone.backup);

    const { styles, rules } = await readCatalog(phone.database);
    expect(styles[1]).toMatchObject({ name: 'Shop cedar (restored)', widthMm: 38.1 });
    expect(rules[1]).toMatchObject({ name: 'County rule (restored)', maxOpeningMm: 101.6 });
    const [, copy] = await listActiveProjects();
    const [section] = await listSections(phone.database, copy.id);
    expect(section).toMatchObject({
      baluster: { styleId: styles[1].id },
      codeRuleId: rules[1].id,
      snapshot: { balusterCount: 13 },
    });
  });

  test('a renamed style does not copy the projects that use it', async () => {
    await EDITS.renameStyle(phone);
    expect(await restoreBackup(phone, phone.backup)).toMatchObject({
      styles: { copiedCount: 1 },
      projects: { copiedCount: 0 },
    });
  });

  test('a project that was only archived is not copied', async () => {
    await EDITS.archiveProject(phone);
    expect((await restoreBackup(phone, phone.backup)).hasChanges).toBe(false);
  });

  test('a deleted project comes back whole after its section moved elsewhere', async () => {
    await EDITS.moveSection(phone);
    await EDITS.deleteProject(phone);
    await restoreBackup(phone, phone.backup);
    const restored = await listSections(phone.database, phone.project.id);
    const other = await listSections(phone.database, phone.archivedProject.id);
    expect(restored).toMatchObject([{ label: 'Front' }, { label: 'Stair' }]);
    expect(other).toMatchObject([{ label: 'Open stair' }, { id: phone.section.id }]);
  });
});

describe('after any edits and restores', () => {
  const editNames = fc.array(fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])));

  function assertAfterEdits(assertion: (editedPhone: Phone) => Promise<void>) {
    const property = fc.asyncProperty(editNames, editNames, async (firstNames, secondNames) => {
      const edited = await createPhone();
      // An edit is refused when an earlier one deleted its record.
      for (const name of firstNames) await EDITS[name](edited).catch(() => undefined);
      if (secondNames.length > 0) await restoreBackup(edited, edited.backup);
      for (const name of secondNames) await EDITS[name](edited).catch(() => undefined);
      await assertion(edited);
      await edited.database.close();
    });
    return fc.assert(property, { seed: 7, numRuns: 50 });
  }

  test('restoring changes no existing row', () =>
    assertAfterEdits(async (edited) => {
      const before = await dumpTables(edited.database);
      await restoreBackup(edited, edited.backup);
      const after = await dumpTables(edited.database);
      for (const [table, rows] of Object.entries(before)) {
        expect(after[table]).toEqual(expect.arrayContaining(rows));
      }
    }));

  test('restoring twice adds nothing', () =>
    assertAfterEdits(async (edited) => {
      await restoreBackup(edited, edited.backup);
      const before = await dumpTables(edited.database);
      await restoreBackup(edited, edited.backup);
      expect(await dumpTables(edited.database)).toEqual(before);
    }));
});

describe('branding and settings', () => {
  test('only unset branding is taken', async () => {
    const target = await createTestStores();
    await updateBranding(target.database, { companyName: 'Own', licenseLine: '', contactLine: '' });
    await restoreBackup(target, phone.backup);
    const branding = await readBranding(target.database);
    expect(branding).toMatchObject({ companyName: 'Own', contactLine: '555-0100' });
  });

  test('only unset settings are taken', async () => {
    const target = await createTestStores();
    await updateSettings(target.database, { units: 'imperial' });
    await writeWorksiteDefault(target.keyValueStore, false);
    await restoreBackup(target, phone.backup);
    const settings = await readStoredSettings(target.database);
    expect(settings).toMatchObject({ units: 'imperial', precision: 8 });
    expect(await readWorksiteDefault(target.keyValueStore)).toBe(false);
  });

  test('a restored default rule points at the copy of a rule that differs', async () => {
    await EDITS.tightenRule(phone);
    await phone.connection.execAsync('DELETE FROM settings');
    await restoreBackup(phone, phone.backup);
    const { rules } = await readCatalog(phone.database);
    expect((await readStoredSettings(phone.database)).defaultCodeRuleId).toBe(rules[1].id);
  });
});

test('progress rises from 0 to 1', async () => {
  const onProgress = jest.fn();
  await restoreBackup(await createTestStores(), phone.backup, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test('a full database restores nothing', async () => {
  phone.backup.projects[1].sections[0].notes = 'x'.repeat(4000);
  const target = await createTestStores();
  await target.connection.execAsync('PRAGMA max_page_count = 1');
  const message = await restoreBackup(target, phone.backup).catch(describeBackupError);
  expect(message).toBe('Could not save — free up space');
  expect(Object.values(await dumpTables(target.database)).flat()).toEqual([]);
});
