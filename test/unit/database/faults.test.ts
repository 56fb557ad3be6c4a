import { createBackup, writeBackupFile } from '@/lib/backup/createBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { readBranding, removeLogo, replaceLogo, updateBranding } from '@/lib/database/branding';
import { createRule, deleteRule, updateRule } from '@/lib/database/customRules';
import { createStyle, deleteStyle, updateStyle } from '@/lib/database/customStyles';
import { deleteAllData } from '@/lib/database/deleteAllData';
import { readLastBackup } from '@/lib/database/lastBackup';
import {
  archiveProject,
  createProject,
  deleteProject,
  duplicateProject,
  unarchiveProject,
  updateProject,
} from '@/lib/database/projects';
import { reorderSections } from '@/lib/database/sectionOrder';
import {
  createProjectWithSection,
  createSection,
  deleteSection,
  duplicateSection,
  moveSection,
  moveSectionToNewProject,
  updateSection,
} from '@/lib/database/sections';
import { updateSettings } from '@/lib/database/settings';
import { createFaultInjector, INJECTED_FAULT_MESSAGE } from '../../support/faultInjection';
import {
  buildProject,
  buildRule,
  buildStyle,
  createTestStores,
  dumpTables,
  LOGO_BASE64,
  seedJobBook,
} from '../../support/jobBuilders';
import { buildSection } from '../../support/layoutBuilders';

async function createContext() {
  const stores = await createTestStores();
  const records = await seedJobBook(stores);
  const unusedStyle = await createStyle(stores.database, buildStyle());
  const unusedRule = await createRule(stores.database, buildRule());
  await writeBackupFile(stores);
  return { ...stores, ...records, unusedStyle, unusedRule, backup: await createBackup(stores) };
}

type Context = Awaited<ReturnType<typeof createContext>>;
type Operation = (context: Context) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  createProject: ({ database }) => createProject(database, buildProject()),
  updateProject: ({ database, project }) => updateProject(database, project.id, buildProject()),
  archiveProject: ({ database, project }) => archiveProject(database, project.id),
  unarchiveProject: ({ database, archivedProject }) =>
    unarchiveProject(database, archivedProject.id),
  duplicateProject: ({ database, project }) => duplicateProject(database, project.id),
  deleteProject: ({ database, project }) => deleteProject(database, project.id),
  createSection: ({ database, project }) => createSection(database, project.id, buildSection()),
  createProjectWithSection: ({ database }) =>
    createProjectWithSection(database, buildProject(), buildSection()),
  updateSection: ({ database, stair }) => updateSection(database, stair.id, buildSection()),
  duplicateSection: ({ database, section }) => duplicateSection(database, section.id),
  moveSection: ({ database, section, archivedProject }) =>
    moveSection(database, section.id, archivedProject.id),
  moveSectionToNewProject: ({ database, section }) =>
    moveSectionToNewProject(database, section.id, buildProject()),
  deleteSection: ({ database, section }) => deleteSection(database, section.id),
  reorderSections: ({ database, project, section, stair }) =>
    reorderSections(database, project.id, [stair.id, section.id]),
  createStyle: ({ database }) => createStyle(database, buildStyle()),
  updateStyle: ({ database, style }) =>
    updateStyle(database, style.id, buildStyle({ widthMm: 60 })),
  deleteStyle: ({ database, unusedStyle }) => deleteStyle(database, unusedStyle.id),
  createRule: ({ database }) => createRule(database, buildRule()),
  updateRule: ({ database, rule }) =>
    updateRule(database, rule.id, buildRule({ maxOpeningMm: 70 })),
  deleteRule: ({ database, unusedRule }) => deleteRule(database, unusedRule.id),
  updateSettings: ({ database }) => updateSettings(database, { defaultCodeRuleId: 'canada' }),
  updateBranding: ({ database }) =>
    updateBranding(database, { companyName: 'Renamed', licenseLine: '', contactLine: '' }),
  replaceLogo: ({ database, files }) => replaceLogo(database, files, LOGO_BASE64),
  removeLogo: ({ database, files }) => removeLogo(database, files),
  writeBackupFile,
  deleteAllData,
  restoreBackup: (context) => restoreBackup(context, context.backup),
};

const PREPARATIONS: Partial<Record<string, Operation>> = { restoreBackup: deleteAllData };

/** Runs the operation from a fixed state, with a fault at `callIndex`. */
async function runWithFault(name: string, callIndex: number) {
  const context = await createContext();
  await PREPARATIONS[name]?.(context);
  const injector = createFaultInjector();
  injector.instrumentMethods(context.connection, ['execAsync', 'runAsync', 'getAllAsync']);
  injector.instrumentMethods(context.keyValueStore, ['setItem', 'removeItem']);
  injector.instrumentMethods(context.files, [
    'writeText',
    'writeBase64',
    'deleteFile',
    'deleteDirectory',
  ]);
  const before = await readState(context);

  injector.scheduleFault(callIndex);
  const errorMessage = await OPERATIONS[name](context).then(
    () => null,
    (error) => error.message,
  );
  const hasFired = injector.cancelFault();
  return { context, before, after: await readState(context), errorMessage, hasFired };
}

async function readState({ database, files }: Context) {
  return { tables: await dumpTables(database), paths: files.listPaths() };
}

async function expectReferencedFilesToExist({ database, files }: Context) {
  const { logoPath } = await readBranding(database);
  if (logoPath) expect(files.listPaths()).toContain(logoPath);
  const lastBackup = await readLastBackup(database);
  if (lastBackup) expect(files.listPaths().join()).toContain(`${lastBackup.directory}/`);
}

/** Ids differ between runs, so states from two runs are compared without them. */
function maskIds(value: unknown) {
  return JSON.stringify(value).replace(/id-\d+/g, 'id');
}

test.each(Object.keys(OPERATIONS))('%s is atomic, whichever call fails', async (name) => {
  const reference = await runWithFault(name, Infinity);
  expect(reference.errorMessage).toBeNull();
  expect(reference.after.tables).not.toEqual(reference.before.tables);

  for (let callIndex = 0; ; callIndex += 1) {
    const { context, before, after, errorMessage, hasFired } = await runWithFault(name, callIndex);
    if (!hasFired) {
      // BEGIN, a write and COMMIT at the least.
      expect(callIndex).toBeGreaterThanOrEqual(3);
      break;
    }
    await expectReferencedFilesToExist(context);
    const isCommitted = maskIds(after.tables) === maskIds(reference.after.tables);
    if (!isCommitted) {
      expect(after).toEqual(before);
      expect(errorMessage).toBe(INJECTED_FAULT_MESSAGE);
    }
    await context.database.close();
  }
});

test('a retry finishes a delete that failed after its commit', async () => {
  const context = await createContext();
  jest.spyOn(context.files, 'deleteDirectory').mockRejectedValueOnce(new Error('Busy'));
  await expect(deleteAllData(context)).rejects.toThrow('Busy');
  await deleteAllData(context);
  expect(context.files.listPaths()).toEqual([]);
});

test('a retry finishes a restore that failed after its commit', async () => {
  const context = await createContext();
  await deleteAllData(context);
  jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Busy'));
  await expect(restoreBackup(context, context.backup)).rejects.toThrow('Busy');
  await restoreBackup(context, context.backup);
  expect(await createBackup(context)).toEqual({ ...context.backup, createdAt: expect.any(Number) });
});
