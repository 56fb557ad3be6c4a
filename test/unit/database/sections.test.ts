import { countProjects } from '@/lib/database/projectList';
import { readProject } from '@/lib/database/projects';
import { reorderSections } from '@/lib/database/sectionOrder';
import {
  createProjectWithSection,
  createSection,
  deleteSection,
  duplicateSection,
  listSections,
  moveSection,
  moveSectionToNewProject,
  readSection,
  updateSection,
} from '@/lib/database/sections';
import type { Database } from '@/lib/database/types';
import type { SavedSection } from '@/lib/jobs/types';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { buildProject, createTestStores, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs, buildSection } from '../../support/layoutBuilders';

const invalidSection = buildSection({ inputs: buildFlatInputs({ runLengthMm: 20 }) });

let database: Database;
let projectId: string;
let sections: SavedSection[];

beforeEach(async () => {
  ({ database } = await createTestStores());
  const seeded = await seedProject(database, {}, [{ label: 'A' }, { label: 'B' }, { label: 'C' }]);
  projectId = seeded.project.id;
  sections = seeded.sections;
});

async function listOrder(id = projectId) {
  return (await listSections(database, id)).map(({ sortOrder, label }) => `${sortOrder} ${label}`);
}

describe('saving', () => {
  test('stores the fields exactly', async () => {
    const fields = buildSection({
      baluster: { kind: 'custom', widthMm: 100 / 3, narrowestWidthMm: 15.875 },
      inputs: buildFlatInputs({ runLengthMm: 5000 / 3, overrideCount: 16 }),
      balusterHeightMm: 812.8,
      postCount: 0,
    });
    const { id } = await createSection(database, projectId, fields);
    expect(await readSection(database, id)).toMatchObject(fields);
  });

  test('stores the result', async () => {
    const section = await readSection(database, sections[0].id);
    expect(section?.snapshot).toMatchObject({ status: 'pass', reason: null, balusterCount: 13 });
    expect(section?.snapshot.clearGapMm).toBeCloseTo(95.25);
    expect(section?.snapshot.centerMarksMm[0]).toBeCloseTo(114.3);
  });

  test('recalculates the result, whatever snapshot the caller passes', async () => {
    const edited = { ...sections[0], inputs: buildFlatInputs({ overrideCount: 11 }) };
    await updateSection(database, edited.id, edited);
    expect(await readSection(database, edited.id)).toMatchObject({
      snapshot: { status: 'fail', reason: 'opening', balusterCount: 11 },
    });
  });

  test('refuses an invalid layout and keeps the saved one', async () => {
    await expect(updateSection(database, sections[0].id, invalidSection)).rejects.toMatchObject({
      failure: { code: 'invalidLayout' },
    });
    expect(await listSections(database, projectId)).toEqual(sections);
  });

  test.each([
    [{ quantity: 0 }, 'Quantity must be a whole number from 1 to 99.'],
    [{ quantity: 100 }, 'Quantity must be a whole number from 1 to 99.'],
    [{ balusterHeightMm: NaN }, 'Baluster height must be a length.'],
    [{ label: '' }, 'Label is required.'],
    [{ codeRuleId: 'absent' }, 'That code rule has been deleted.'],
    [{ baluster: { kind: 'style', styleId: 'absent' } }, 'That style has been deleted.'],
  ] as const)('refuses %j', async (overrides, expectedMessage) => {
    const saving = createSection(database, projectId, buildSection(overrides));
    expect(await saving.catch(describeSaveError)).toBe(expectedMessage);
  });

  test('refuses a deleted project', async () => {
    const saving = createSection(database, 'absent', buildSection());
    expect(await saving.catch(describeSaveError)).toBe('That project has been deleted.');
  });

  test('creates a project together with its section', async () => {
    const section = await createProjectWithSection(database, buildProject(), buildSection());
    expect(await listOrder(section.projectId)).toEqual(['0 Front']);
  });

  test('creates no project when its section is refused', async () => {
    const saving = createProjectWithSection(database, buildProject(), invalidSection);
    await expect(saving).rejects.toThrow('invalidLayout');
    expect(await countProjects(database)).toBe(1);
  });
});

describe('order', () => {
  test('a duplicate follows its original', async () => {
    await duplicateSection(database, sections[0].id);
    expect(await listOrder()).toEqual(['0 A', '1 A (copy)', '2 B', '3 C']);
  });

  test('deleting leaves no gap', async () => {
    await deleteSection(database, sections[1].id);
    expect(await listOrder()).toEqual(['0 A', '1 C']);
  });

  test('moving appends to the other project', async () => {
    const { project } = await seedProject(database, {}, [{ label: 'D' }]);
    await moveSection(database, sections[0].id, project.id);
    expect(await listOrder()).toEqual(['0 B', '1 C']);
    expect(await listOrder(project.id)).toEqual(['0 D', '1 A']);
  });

  test('moves to a project that it creates', async () => {
    const moved = await moveSectionToNewProject(database, sections[0].id, buildProject());
    expect(await listOrder()).toEqual(['0 B', '1 C']);
    expect(await listOrder(moved.projectId)).toEqual(['0 A']);
  });

  test('a failed move to a new project creates no project', async () => {
    const move = moveSectionToNewProject(database, 'missing', buildProject());
    await expect(move).rejects.toThrow('notFound');
    expect(await countProjects(database)).toBe(1);
  });

  test('moving to the same project changes nothing', async () => {
    await moveSection(database, sections[0].id, projectId);
    expect(await listSections(database, projectId)).toEqual(sections);
  });

  test('reorders', async () => {
    const [first, second, third] = sections;
    await reorderSections(database, projectId, [third.id, first.id, second.id]);
    expect(await listOrder()).toEqual(['0 C', '1 A', '2 B']);
  });

  test.each([[[1, 0]], [[0, 1, 1]], [[0, 1, 2, 2]]])('refuses the order %j', async (indexes) => {
    const ids = indexes.map((index) => sections[index].id);
    await expect(reorderSections(database, projectId, ids)).rejects.toThrow('staleOrder');
  });
});

test.each([
  ['creating', () => createSection(database, projectId, buildSection())],
  ['updating', () => updateSection(database, sections[0].id, buildSection())],
  ['duplicating', () => duplicateSection(database, sections[0].id)],
  ['deleting', () => deleteSection(database, sections[0].id)],
  [
    'moving',
    async () => moveSection(database, sections[0].id, (await seedProject(database)).project.id),
  ],
  [
    'reordering',
    () => reorderSections(database, projectId, sections.map(({ id }) => id).reverse()),
  ],
])("%s a section updates the project's date", async (_name, changeSection) => {
  const timeBefore = database.getTime();
  await changeSection();
  expect((await readProject(database, projectId))?.updatedAt).toBeGreaterThan(timeBefore);
});

test('a project with 500 sections refuses a created, duplicated or moved one', async () => {
  const full = await seedProject(database, {}, Array(500).fill({}));
  const fullId = full.project.id;
  await expect(createSection(database, fullId, buildSection())).rejects.toThrow('sectionLimit');
  await expect(duplicateSection(database, full.sections[0].id)).rejects.toThrow('sectionLimit');
  await expect(moveSection(database, sections[0].id, fullId)).rejects.toThrow('sectionLimit');
});
