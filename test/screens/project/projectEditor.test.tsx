import { fireEvent, screen } from '@testing-library/react-native';

import { countProjects, listProjects } from '@/lib/database/projectList';

import { getProjectNames, renderJobBook, renderProject } from '../../support/jobBookActions';
import { advanceTime, enterText, pressControl } from '../../support/userActions';

const EARLIER_PROJECTS = [
  { name: 'Loft', clientName: 'Sample Client', siteAddress: '14 Example Road' },
  { name: 'Porch', clientName: 'Demo Homes', siteAddress: '9 Demo Lane' },
];

async function renderNewProject(earlierProjects = []) {
  const app = await renderJobBook(earlierProjects);
  await pressControl('New project');
  return app;
}

const getSuggestions = () =>
  screen.queryAllByLabelText(/^Use /).map((chip) => chip.props.accessibilityLabel);

describe('saving', () => {
  test('opens a new project', async () => {
    await renderNewProject();
    await enterText('Project name', 'Back deck');

    await pressControl('Save project');

    expect(await screen.findByRole('heading', { name: 'Back deck' })).toBeOnTheScreen();
    expect(screen.getByText('No sections yet')).toBeOnTheScreen();
  });

  test('lists a new project on going back', async () => {
    await renderNewProject();
    await enterText('Project name', 'Back deck');
    await pressControl('Save project');

    await pressControl('Back');

    expect(getProjectNames()).toEqual(['Back deck']);
  });

  test('shows an edit on the project screen', async () => {
    await renderProject();
    await pressControl('Edit project');
    await enterText('Site address', '14 Example Road');

    await pressControl('Save project');

    expect(await screen.findByText('14 Example Road')).toBeOnTheScreen();
  });

  test('keeps the date of an unchanged project', async () => {
    const updatedAt = Date.UTC(2026, 0, 4);
    const { database } = await renderProject({ updatedAt });
    await pressControl('Edit project');

    await pressControl('Save project');

    expect((await listProjects(database)).projects).toMatchObject([{ updatedAt }]);
  });

  test('twice in a row makes one project', async () => {
    const { database } = await renderNewProject();
    await enterText('Project name', 'Back deck');
    const saveButton = screen.getByRole('button', { name: 'Save project' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await countProjects(database)).toBe(1);
  });

  test.each([
    ['Project name', '   ', 'Project name is required'],
    ['Project name', 'x'.repeat(81), 'Project name must be 80 characters or fewer'],
    ['Client name', 'x'.repeat(81), 'Client name must be 80 characters or fewer'],
    ['Site address', 'x'.repeat(201), 'Site address must be 200 characters or fewer'],
    ['Notes', 'x'.repeat(4001), 'Notes must be 4,000 characters or fewer'],
  ])('refuses invalid input %#, in %s', async (label, text, expectedError) => {
    const { database } = await renderNewProject();
    await enterText('Project name', 'Back deck');
    await enterText(label, text);

    await pressControl('Save project');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await countProjects(database)).toBe(0);
  });
});

describe('with a full database', () => {
  const notes = 'x'.repeat(4000);

  async function saveToFullDatabase() {
    const app = await renderNewProject();
    // SQLite raises a limit below the present size to that size.
    await app.connection.execAsync('PRAGMA max_page_count = 1');
    await enterText('Project name', 'Back deck');
    await enterText('Notes', notes);
    await pressControl('Save project');
    return app;
  }

  test('asks to free up space, and keeps the form', async () => {
    await saveToFullDatabase();
    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();

    await pressControl('OK');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Back deck');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  });

  test('saves once space is freed', async () => {
    const { connection, database } = await saveToFullDatabase();
    await pressControl('OK');
    await connection.execAsync('PRAGMA max_page_count = 1000');

    await pressControl('Save project');

    expect(await countProjects(database)).toBe(1);
  });
});

describe('closing', () => {
  test('an untouched form asks nothing', async () => {
    await renderNewProject();

    await pressControl('Close');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('an edited form keeps the text on "Keep editing"', async () => {
    await renderNewProject();
    await enterText('Project name', 'Back deck');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Back deck');
  });

  test('an edited form saves nothing on "Discard"', async () => {
    await renderNewProject();
    await enterText('Project name', 'Back deck');

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  test('narrow to the clients that match the typed text', async () => {
    await renderNewProject(EARLIER_PROJECTS);

    await enterText('Client name', 'demo');

    expect(getSuggestions()).toEqual(['Use Demo Homes']);
  });

  test("offer only the chosen client's addresses", async () => {
    await renderNewProject(EARLIER_PROJECTS);

    await pressControl('Use Sample Client');

    expect(getSuggestions()).toEqual(['Use 14 Example Road']);
  });

  test('fill in the client and the address', async () => {
    await renderNewProject(EARLIER_PROJECTS);

    await pressControl('Use Sample Client');
    await pressControl('Use 14 Example Road');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Sample Client');
    expect(screen.getByLabelText('Site address')).toHaveDisplayValue('14 Example Road');
  });
});
