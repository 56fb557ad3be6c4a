import { listClientAddresses, listClientSuggestions } from '@/lib/database/clients';
import { countAllData } from '@/lib/database/deleteAllData';
import {
  archiveProject,
  createProject,
  deleteProject,
  duplicateProject,
  readProject,
  unarchiveProject,
  updateProject,
} from '@/lib/database/projects';
import { listSections } from '@/lib/database/sections';
import type { Database } from '@/lib/database/types';
import { describeSaveError } from '@/lib/messages/describeStorageError';
import { buildProject, createTestStores, seedProject } from '../../support/jobBuilders';

let database: Database;
beforeEach(async () => ({ database } = await createTestStores()));

describe('projects', () => {
  test('stores text as typed', async () => {
    const fields = buildProject({ name: `'); DROP TABLE projects; --`, notes: '<b>&"\n露台 🔨' });
    const { id } = await createProject(database, fields);
    expect(await readProject(database, id)).toMatchObject(fields);
  });

  test('keeps the text after a pasted NUL character', async () => {
    const { id } = await createProject(database, buildProject({ notes: 'one \0two' }));
    expect(await readProject(database, id)).toMatchObject({ notes: 'one two' });
  });

  test.each([
    [{ name: '  ' }, 'Project name is required.'],
    [{ name: 'x'.repeat(81) }, 'Project name must be 80 characters or fewer.'],
    [{ clientName: 'x'.repeat(81) }, 'Client name must be 80 characters or fewer.'],
    [{ siteAddress: 'x'.repeat(201) }, 'Site address must be 200 characters or fewer.'],
    [{ notes: 'x'.repeat(4001) }, 'Notes must be 4,000 characters or fewer.'],
  ])('refuses invalid input %#', async (overrides, expectedMessage) => {
    const message = await createProject(database, buildProject(overrides)).catch(describeSaveError);
    expect(message).toBe(expectedMessage);
  });

  test('an update sets updatedAt and keeps createdAt', async () => {
    const { project } = await seedProject(database);
    await updateProject(database, project.id, buildProject({ name: 'Porch' }));
    const updated = await readProject(database, project.id);
    expect(updated).toMatchObject({ name: 'Porch', createdAt: project.createdAt });
    expect(updated?.updatedAt).toBeGreaterThan(project.updatedAt);
  });

  test('an update keeps the sections', async () => {
    const { project, sections } = await seedProject(database, {}, [{}]);
    await updateProject(database, project.id, buildProject({ name: 'Porch' }));
    expect(await listSections(database, project.id)).toEqual(sections);
  });

  test('an update does not recreate a deleted project', async () => {
    const message = await updateProject(database, 'absent', buildProject()).catch(
      describeSaveError,
    );
    expect(message).toBe('That project has been deleted.');
  });

  test('unarchiving undoes archiving', async () => {
    const { project } = await seedProject(database);
    await archiveProject(database, project.id);
    await unarchiveProject(database, project.id);
    expect(await readProject(database, project.id)).toEqual(project);
  });

  test('the duplicate of an archived project is active', async () => {
    const { project } = await seedProject(database);
    await archiveProject(database, project.id);
    const copy = await duplicateProject(database, project.id);
    expect(copy).toMatchObject({ name: 'Back deck (copy)', archivedAt: null });
  });

  test('a duplicate has its own sections in order', async () => {
    const { project, sections } = await seedProject(database, {}, [{ label: 'B' }, { label: 'A' }]);
    const copy = await duplicateProject(database, project.id);
    expect(await listSections(database, copy.id)).toMatchObject([{ label: 'B' }, { label: 'A' }]);
    expect(await listSections(database, project.id)).toEqual(sections);
  });

  test('deleting removes the project and only its sections', async () => {
    const { project } = await seedProject(database, {}, [{}, {}]);
    await seedProject(database, {}, [{}]);
    await deleteProject(database, project.id);
    expect(await readProject(database, project.id)).toBeNull();
    expect(await countAllData(database)).toMatchObject({ projectCount: 1, sectionCount: 1 });
  });
});

describe('suggestions', () => {
  beforeEach(async () => {
    await seedProject(database, { clientName: 'cafe sample', siteAddress: '14 example road' });
    await seedProject(database, { clientName: 'Demo Homes', siteAddress: '2 Demo Lane' });
    await seedProject(database, { clientName: 'Café Sample', siteAddress: '9 Test Avenue' });
    await seedProject(database, { clientName: 'Café Sample', siteAddress: '14 Example Road' });
    await seedProject(database, { siteAddress: '1 Model Court' });
  });

  test('lists each client once, as last spelled, most recent first', async () => {
    expect(await listClientSuggestions(database, '')).toEqual(['Café Sample', 'Demo Homes']);
  });

  test('narrows clients by the typed text', async () => {
    expect(await listClientSuggestions(database, 'HOM')).toEqual(['Demo Homes']);
  });

  test("lists each of a client's addresses once, most recent first", async () => {
    const addresses = await listClientAddresses(database, 'CAFE SAMPLE');
    expect(addresses).toEqual(['14 Example Road', '9 Test Avenue']);
  });

  test('narrows addresses by the typed text', async () => {
    expect(await listClientAddresses(database, 'Café Sample', 'test')).toEqual(['9 Test Avenue']);
  });

  test('suggests no address without a client', async () => {
    expect(await listClientAddresses(database, '')).toEqual([]);
  });
});
