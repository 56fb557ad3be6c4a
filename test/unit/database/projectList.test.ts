import {
  countProjects,
  listProjects,
  PROJECT_PAGE_SIZE,
  type ProjectQuery,
} from '@/lib/database/projectList';
import { archiveProject } from '@/lib/database/projects';
import { deleteSection, moveSection, updateSection } from '@/lib/database/sections';
import type { Database } from '@/lib/database/types';
import { createTestStores, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs, buildSection } from '../../support/layoutBuilders';

let database: Database;
beforeEach(async () => ({ database } = await createTestStores()));

async function listNames(query?: ProjectQuery) {
  return (await listProjects(database, query)).projects.map(({ name }) => name);
}

test('a row counts sections, balusters with quantity, and failures', async () => {
  await seedProject(database, {}, [
    { quantity: 2 },
    { inputs: buildFlatInputs({ overrideCount: 5 }) },
  ]);
  expect((await listProjects(database)).projects).toMatchObject([
    { sectionCount: 2, balusterCount: 31, failingCount: 1, invalidCount: 0 },
  ]);
});

test('a row without sections counts zero', async () => {
  await seedProject(database);
  expect((await listProjects(database)).projects).toMatchObject([
    { sectionCount: 0, balusterCount: 0, failingCount: 0, invalidCount: 0 },
  ]);
});

test('pages cover every project once', async () => {
  for (let index = 0; index < 2 * PROJECT_PAGE_SIZE; index += 1) await seedProject(database);
  const first = await listProjects(database, { sort: 'name' });
  const second = await listProjects(database, { sort: 'name', offset: first.nextOffset ?? 0 });
  const ids = [...first.projects, ...second.projects].map(({ id }) => id);
  expect(new Set(ids).size).toBe(2 * PROJECT_PAGE_SIZE);
  expect(second.nextOffset).toBeNull();
});

describe('search', () => {
  test.each(['deck', 'client', 'example', 'cedar', 'landing', 'landing DECK'])(
    'finds %j',
    async (searchText) => {
      const fields = { clientName: 'Sample Client', siteAddress: '14 Example Rd', notes: 'Cedar' };
      await seedProject(database, fields, [{ label: 'Landing' }]);
      await seedProject(database, { name: 'Porch' });
      expect(await listNames({ searchText })).toEqual(['Back deck']);
    },
  );

  test('requires every word', async () => {
    await seedProject(database);
    expect(await listNames({ searchText: 'deck porch' })).toEqual([]);
  });

  test('ignores case and accents', async () => {
    await seedProject(database, { name: 'Café Straße' });
    expect(await listNames({ searchText: 'CAFE strasse' })).toEqual(['Café Straße']);
  });

  test.each(['%', '_', '\\', "'"])('treats %s as a plain character', async (character) => {
    await seedProject(database, { name: `A${character}B` });
    await seedProject(database, { name: 'AxB' });
    expect(await listNames({ searchText: `a${character}b` })).toEqual([`A${character}B`]);
  });

  test('accepts a pasted page of text', async () => {
    await seedProject(database);
    expect(await listNames({ searchText: 'deck '.repeat(2000) })).toEqual(['Back deck']);
  });

  test('matches only the current label of a renamed section', async () => {
    const { sections } = await seedProject(database, {}, [{ label: 'Landing' }]);
    await updateSection(database, sections[0].id, buildSection({ label: 'Gate' }));
    expect(await listNames({ searchText: 'gate' })).toEqual(['Back deck']);
    expect(await listNames({ searchText: 'landing' })).toEqual([]);
  });

  test('matches a moved section only in its current project', async () => {
    const { sections } = await seedProject(database, {}, [{ label: 'Landing' }]);
    const { project: porch } = await seedProject(database, { name: 'Porch' });
    await moveSection(database, sections[0].id, porch.id);
    expect(await listNames({ searchText: 'landing' })).toEqual(['Porch']);
  });

  test('does not match a deleted section', async () => {
    const { sections } = await seedProject(database, {}, [{ label: 'Landing' }]);
    await deleteSection(database, sections[0].id);
    expect(await listNames({ searchText: 'landing' })).toEqual([]);
  });
});

describe('order and filters', () => {
  beforeEach(async () => {
    await seedProject(database, { name: 'lot 10', clientName: 'Demo Homes' });
    await seedProject(database, { name: 'Étage' });
    await seedProject(database, { name: 'Lot 2', clientName: 'Sample Client' });
    const { project } = await seedProject(database, { name: 'Lot 1' });
    await archiveProject(database, project.id);
  });

  test.each([
    ['updated', ['Lot 2', 'Étage', 'lot 10']],
    ['name', ['Étage', 'Lot 2', 'lot 10']],
    ['client', ['lot 10', 'Lot 2', 'Étage']],
  ] as const)('sorts by %s', async (sort, expectedNames) => {
    expect(await listNames({ sort })).toEqual(expectedNames);
  });

  test('lists archived projects apart', async () => {
    expect(await listNames({ isArchived: true })).toEqual(['Lot 1']);
  });

  test('counts the archived projects that match a search', async () => {
    expect(await countProjects(database, { isArchived: true, searchText: 'lot' })).toBe(1);
    expect(await countProjects(database, { isArchived: true, searchText: 'etage' })).toBe(0);
  });

  test('filters by the whole client name', async () => {
    expect(await listNames({ clientName: 'demo homes' })).toEqual(['lot 10']);
    expect(await listNames({ clientName: 'demo' })).toEqual([]);
  });
});

test.each(['updated', 'name', 'client'] as const)(
  'a page by %s comes from indexes, with no table scan or sort',
  async (sort) => {
    const query = jest.spyOn(database, 'query');
    await listProjects(database, { sort, searchText: 'deck' });
    const [[sql, parameters]] = query.mock.calls;
    const plan = JSON.stringify(await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters));
    expect(plan).toContain(`USING INDEX projects_by_${sort}`);
    expect(plan).toContain('USING COVERING INDEX sections_by_project');
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  },
);
