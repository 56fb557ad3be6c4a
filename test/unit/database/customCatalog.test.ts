import {
  BUILT_IN_RULES,
  BUILT_IN_STYLES,
  DEFAULT_RULE_ID,
  DEFAULT_STYLE_ID,
} from '@/lib/catalog/builtInCatalog';
import { readCatalog } from '@/lib/database/catalog';
import { listUsages } from '@/lib/database/catalogUsage';
import { createRule, deleteRule, previewRuleEdit, updateRule } from '@/lib/database/customRules';
import {
  createStyle,
  deleteStyle,
  previewStyleEdit,
  updateStyle,
} from '@/lib/database/customStyles';
import { listProjects } from '@/lib/database/projectList';
import { duplicateProject } from '@/lib/database/projects';
import { listSections } from '@/lib/database/sections';
import { readStoredSettings, updateSettings } from '@/lib/database/settings';
import type { Database } from '@/lib/database/types';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import {
  buildRule,
  buildStyle,
  createTestStores,
  dumpTables,
  seedProject,
} from '../../support/jobBuilders';
import { buildFlatInputs } from '../../support/layoutBuilders';

const thinStyle = buildStyle({ widthMm: 12.7, narrowestWidthMm: 12.7 });

let database: Database;
beforeEach(async () => ({ database } = await createTestStores()));

/** Two passing sections of 13 balusters: one automatic count and one manual. */
async function seedUsedEntries() {
  const style = await createStyle(database, buildStyle());
  const rule = await createRule(database, buildRule());
  const shared = { baluster: { kind: 'style', styleId: style.id }, codeRuleId: rule.id } as const;
  const seeded = await seedProject(database, {}, [
    { ...shared, label: 'Automatic' },
    { ...shared, label: 'Manual', inputs: buildFlatInputs({ overrideCount: 13 }) },
  ]);
  return { style, rule, ...seeded };
}

test('the catalog lists custom entries by name, before the built-in ones', async () => {
  const oak = await createStyle(database, buildStyle({ name: 'Oak' }));
  const ash = await createStyle(database, buildStyle({ name: 'ash' }));
  const rule = await createRule(database, buildRule());
  const { styles, rules } = await readCatalog(database);
  expect(styles).toEqual([ash, oak, ...BUILT_IN_STYLES]);
  expect(rules).toEqual([rule, ...BUILT_IN_RULES]);
});

test('a narrowest width above the width is refused', async () => {
  const saving = createStyle(database, buildStyle({ narrowestWidthMm: 40 }));
  const message = await saving.catch(describeSaveError);
  expect(message).toBe('Narrowest width cannot be more than the width.');
});

describe('editing', () => {
  test('a preview counts the changes', async () => {
    const { style } = await seedUsedEntries();
    expect(await previewStyleEdit(database, style.id, thinStyle)).toEqual({
      sectionCount: 2,
      changedCount: 2,
      countChangedCount: 1,
      statusChangedCount: 1,
      newlyFailingCount: 1,
      newlyInvalidCount: 0,
    });
  });

  test('a preview writes nothing', async () => {
    const { style } = await seedUsedEntries();
    const before = await dumpTables(database);
    await previewStyleEdit(database, style.id, thinStyle);
    expect(await dumpTables(database)).toEqual(before);
  });

  test('a thinner style leaves no stale pass', async () => {
    const { style, project } = await seedUsedEntries();
    await updateStyle(database, style.id, thinStyle);
    expect(await listSections(database, project.id)).toMatchObject([
      { snapshot: { status: 'pass', balusterCount: 16 } },
      { snapshot: { status: 'fail', balusterCount: 13 } },
    ]);
  });

  test('a stricter rule leaves no stale pass', async () => {
    const { rule } = await seedUsedEntries();
    await updateRule(database, rule.id, buildRule({ maxOpeningMm: 76.2 }));
    expect((await listProjects(database)).projects).toMatchObject([{ failingCount: 1 }]);
  });

  test('a rename leaves the sections as they are', async () => {
    const { style, project, sections } = await seedUsedEntries();
    await updateStyle(database, style.id, buildStyle({ name: 'Renamed' }));
    expect(await listSections(database, project.id)).toEqual(sections);
  });

  test('a rule that stops covering a rail type makes its sections invalid', async () => {
    const { rule } = await seedUsedEntries();
    const stairRule = buildRule({ appliesTo: 'rake' });
    expect((await previewRuleEdit(database, rule.id, stairRule)).newlyInvalidCount).toBe(2);
    await updateRule(database, rule.id, stairRule);
    const { projects } = await listProjects(database);
    expect(projects).toMatchObject([{ invalidCount: 2, balusterCount: 0 }]);
  });

  test('a project with invalid sections can be duplicated', async () => {
    const { rule, project } = await seedUsedEntries();
    await updateRule(database, rule.id, buildRule({ appliesTo: 'rake' }));
    const copy = await duplicateProject(database, project.id);
    expect(await listSections(database, copy.id)).toHaveLength(2);
  });
});

describe('deleting', () => {
  test('lists the sections that use an entry, with their project', async () => {
    const { style, rule, project, sections } = await seedUsedEntries();
    const expectedUsages = sections.map(({ id, label }) => ({
      sectionId: id,
      label,
      projectId: project.id,
      projectName: 'Back deck',
    }));
    expect(await listUsages(database, { recordType: 'style', id: style.id })).toEqual(
      expectedUsages,
    );
    expect(await listUsages(database, { recordType: 'rule', id: rule.id })).toEqual(expectedUsages);
  });

  test('refuses a style that is in use', async () => {
    const { style } = await seedUsedEntries();
    expect(await deleteStyle(database, style.id).catch(describeSaveError)).toBe(
      'This style is used by 2 sections, so it cannot be deleted.',
    );
  });

  test('refuses a rule that is in use', async () => {
    const { rule } = await seedUsedEntries();
    await expect(deleteRule(database, rule.id)).rejects.toThrow('inUse');
  });

  test('removes an unused style', async () => {
    await deleteStyle(database, (await createStyle(database, buildStyle())).id);
    expect((await readCatalog(database)).styles).toEqual(BUILT_IN_STYLES);
  });

  test('deleting the default rule unsets that setting', async () => {
    const rule = await createRule(database, buildRule());
    await updateSettings(database, { defaultCodeRuleId: rule.id });
    await deleteRule(database, rule.id);
    expect((await readStoredSettings(database)).defaultCodeRuleId).toBeNull();
  });
});

test.each([
  ['updateStyle', () => updateStyle(database, DEFAULT_STYLE_ID, buildStyle())],
  ['deleteStyle', () => deleteStyle(database, DEFAULT_STYLE_ID)],
  ['updateRule', () => updateRule(database, DEFAULT_RULE_ID, buildRule())],
  ['deleteRule', () => deleteRule(database, DEFAULT_RULE_ID)],
])('%s refuses a built-in id', async (_name, writeEntry) => {
  await expect(writeEntry()).rejects.toMatchObject({ failure: { code: 'builtIn' } });
});
