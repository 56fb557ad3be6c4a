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

async function createSource() {
  const stores = await createTestStores();
  const records = await seedJobBook(stores);
  return { ...stores, ...records, backup: await createBackup(stores) };
}

type Source = Awaited<ReturnType<typeof createSource>>;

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
} satisfies Record<string, (source: Source) => Promise<unknown>>;

let source: Source;
beforeEach(async () => (source = await createSource()));

async function listActiveProjects() {
  return (await listProjects(source.database, { sort: 'name' })).projects;
}

describe('preview', () => {
  test('counts the records in the file and the additions', async () => {
    expect(await previewRestore(await createTestStores(), source.backup)).toEqual({
      createdAt: source.backup.createdAt,
      projects: { totalCount: 2, addedCount: 2, copiedCount: 0, unchangedCount: 0 },
      styles: { totalCount: 1, addedCount: 1, copiedCount: 0, unchangedCount: 0 },
      rules: { totalCount: 1, addedCount: 1, copiedCount: 0, unchangedCount: 0 },
      sectionCount: 3,
      addedSectionCount: 3,
      branding: 'restored',
      settings: 'restored',
      hasChanges: true,
    });
  });

  test('writes nothing', async () => {
    const target = await createTestStores();
    await previewRestore(target, source.backup);
    expect(Object.values(await dumpTables(target.database)).flat()).toEqual([]);
  });

  test('finds nothing to change in the stores that made the backup', async () => {
    const summary = await previewRestore(source, source.backup);
    expect(summary).toMatchObject({ hasChanges: false, branding: 'kept', settings: 'kept' });
  });
});

describe('records that differ', () => {
  test('a project is added as a renamed copy with its sections', async () => {
    await EDITS.deleteSection(source);
    await restoreBackup(source, source.backup);
    expect(await listActiveProjects()).toMatchObject([
      { name: 'Back deck', sectionCount: 1 },
      { name: 'Back deck (restored)', sectionCount: 2 },
    ]);
  });

  test('the copy of an 80-character name is recognized again', async () => {
    await updateProject(source.database, source.project.id, buildProject({ name: 'x'.repeat(80) }));
    const backup = await createBackup(source);
    await EDITS.deleteSection(source);
    await restoreBackup(source, backup);
    await restoreBackup(source, backup);
    expect((await listActiveProjects()).map(({ name }) => name.length)).toEqual([80, 80]);
  });

  test('incoming sections point at the copies of a style and a rule', async () => {
    await EDITS.widenStyle(source);
    await EDITS.tightenRule(source);
    await restoreBackup(source, source.backup);

    const { styles, rules } = await readCatalog(source.database);
    expect(styles[1]).toMatchObject({ name: 'Shop cedar (restored)', widthMm: 38.1 });
    expect(rules[1]).toMatchObject({ name: 'County rule (restored)', maxOpeningMm: 101.6 });
    const [, copy] = await listActiveProjects();
    const [section] = await listSections(source.database, copy.id);
    expect(section).toMatchObject({
      baluster: { styleId: styles[1].id },
      codeRuleId: rules[1].id,
      snapshot: { balusterCount: 13 },
    });
  });

  test('a renamed style does not copy the projects that use it', async () => {
    await EDITS.renameStyle(source);
    expect(await restoreBackup(source, source.backup)).toMatchObject({
      styles: { copiedCount: 1 },
      projects: { copiedCount: 0 },
    });
  });

  test('a project that was only archived is not copied', async () => {
    await EDITS.archiveProject(source);
    expect((await restoreBackup(source, source.backup)).hasChanges).toBe(false);
  });

  test('a deleted project is restored with a section that was moved to another project', async () => {
    await EDITS.moveSection(source);
    await EDITS.deleteProject(source);
    await restoreBackup(source, source.backup);
    const restored = await listSections(source.database, source.project.id);
    const other = await listSections(source.database, source.archivedProject.id);
    expect(restored).toMatchObject([{ label: 'Front' }, { label: 'Stair' }]);
    expect(other).toMatchObject([{ label: 'Open stair' }, { id: source.section.id }]);
  });
});

describe('after any edits and restores', () => {
  const editNames = fc.array(fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])));

  function assertAfterEdits(assertion: (edited: Source) => Promise<void>) {
    const property = fc.asyncProperty(editNames, editNames, async (firstNames, secondNames) => {
      const edited = await createSource();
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
    await restoreBackup(target, source.backup);
    const branding = await readBranding(target.database);
    expect(branding).toMatchObject({ companyName: 'Own', contactLine: '555-0100' });
  });

  test('only unset settings are taken', async () => {
    const target = await createTestStores();
    await updateSettings(target.database, { units: 'imperial' });
    await writeWorksiteDefault(target.keyValueStore, false);
    await restoreBackup(target, source.backup);
    const settings = await readStoredSettings(target.database);
    expect(settings).toMatchObject({ units: 'imperial', precision: 8 });
    expect(await readWorksiteDefault(target.keyValueStore)).toBe(false);
  });

  test('a restored default rule points at the copy of a rule that differs', async () => {
    await EDITS.tightenRule(source);
    await source.connection.execAsync('DELETE FROM settings');
    await restoreBackup(source, source.backup);
    const { rules } = await readCatalog(source.database);
    expect((await readStoredSettings(source.database)).defaultCodeRuleId).toBe(rules[1].id);
  });
});

test('progress rises from 0 to 1', async () => {
  const onProgress = jest.fn();
  await restoreBackup(await createTestStores(), source.backup, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test('a full database restores nothing', async () => {
  source.backup.projects[1].sections[0].notes = 'x'.repeat(4000);
  const target = await createTestStores();
  await target.connection.execAsync('PRAGMA max_page_count = 1');
  const message = await restoreBackup(target, source.backup).catch(describeBackupError);
  expect(message).toBe('Could not save — free up space');
  expect(Object.values(await dumpTables(target.database)).flat()).toEqual([]);
});
