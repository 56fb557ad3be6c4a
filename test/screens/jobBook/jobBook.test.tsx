import { fireEvent, screen } from '@testing-library/react-native';

import {
  getProjectNames,
  longPressRow,
  openProject,
  renderJobBook,
  runAccessibilityAction,
} from '../../support/jobBookActions';
import { buildFlatInputs } from '../../support/layoutBuilders';
import { changeAppState } from '../../support/renderApp';
import {
  advanceTime,
  enterText,
  openTab,
  pressControl,
  selectOption,
} from '../../support/userActions';

const DECK = {
  name: 'Back deck',
  clientName: 'Sample Client',
  siteAddress: '14 Example Road',
  sections: [{ label: 'House side', quantity: 3 }, { label: 'Gate' }],
};
const TERRACE = { name: 'Café terrace', clientName: 'Demo Homes', notes: '50% paid' };
const ATTIC = { name: 'Attic guard', clientName: 'Example Builders' };
const ARCHIVED_PORCH = { name: 'Front porch', clientName: 'Sample Client', isArchived: true };

const searchProjects = (text) => enterText('Search projects', text);

async function pressSwipeButton(label) {
  fireEvent.press(screen.getByText(label, { includeHiddenElements: true }));
  await advanceTime();
}

describe('the list', () => {
  test('offers a first project when it is empty', async () => {
    await renderJobBook();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  test("shows a project's client, address, counts, status and date", async () => {
    await renderJobBook([DECK]);

    expect(screen.getByText('Sample Client · 14 Example Road')).toBeOnTheScreen();
    expect(screen.getByText('2 sections · 52 balusters')).toBeOnTheScreen();
    expect(screen.getByText('PASS')).toBeOnTheScreen();
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('flags a project with one failing section among passing ones', async () => {
    await renderJobBook([{ sections: [{}, { inputs: buildFlatInputs({ overrideCount: 11 }) }] }]);

    expect(screen.getByText('1 FAILS')).toBeOnTheScreen();
    expect(screen.queryByText('PASS')).toBeNull();
  });

  test('says when it cannot be read, and loads on Retry', async () => {
    const { connection, restartApp } = await renderJobBook([DECK]);
    await restartApp();
    const read = jest
      .spyOn(connection, 'getAllAsync')
      .mockRejectedValue(new Error('Disk I/O error'));
    await openTab(/Job Book/);
    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    read.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByText('Back deck')).toBeOnTheScreen();
  });

  test('updates its dates when the app returns the next day', async () => {
    await renderJobBook([DECK]);

    await changeAppState('background');
    jest.setSystemTime(new Date().setHours(36));
    await changeAppState('active');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test.each([
    ['Project name', ['Attic guard', 'Back deck', 'Café terrace']],
    ['Client', ['Café terrace', 'Attic guard', 'Back deck']],
  ])('sorts by %s', async (sortLabel, expectedNames) => {
    await renderJobBook([DECK, TERRACE, ATTIC]);

    await pressControl('Sort projects');
    await selectOption(sortLabel);
    await advanceTime();

    expect(getProjectNames()).toEqual(expectedNames);
  });
});

describe('search', () => {
  test.each([
    ['CAFE', 'Café terrace'],
    ['example road', 'Back deck'],
    ['house side', 'Back deck'],
    ['%', 'Café terrace'],
  ])('for "%s" finds only %s', async (searchText, expectedName) => {
    await renderJobBook([DECK, TERRACE, ATTIC]);

    await searchProjects(searchText);

    expect(getProjectNames()).toEqual([expectedName]);
  });

  test('keeps the previous result until the next one arrives', async () => {
    await renderJobBook([DECK, TERRACE]);

    fireEvent.changeText(screen.getByLabelText('Search projects'), 'cafe');

    expect(getProjectNames()).toEqual(['Back deck', 'Café terrace']);
    await advanceTime();
    expect(getProjectNames()).toEqual(['Café terrace']);
  });

  test('with no match leads back to all projects', async () => {
    await renderJobBook([DECK]);
    await searchProjects('gazebo');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressControl('Show all projects');

    expect(getProjectNames()).toEqual(['Back deck']);
  });

  test.each([
    ['only archived projects', 'porch'],
    ['active and archived projects', 'sample client'],
  ])('that matches %s leads to the archive', async (_description, searchText) => {
    await renderJobBook([DECK, ARCHIVED_PORCH]);
    await searchProjects(searchText);

    await pressControl('Show 1 archived match');

    expect(getProjectNames()).toEqual(['Front porch']);
  });
});

describe('the archive', () => {
  test('takes a project out of the active list, and shows it again', async () => {
    await renderJobBook([DECK]);

    await pressSwipeButton('Archive');
    expect(await screen.findByText('No active projects')).toBeOnTheScreen();
    await selectOption('Archived · 1');

    expect(getProjectNames()).toEqual(['Back deck']);
  });

  test('closes when its last project is unarchived', async () => {
    await renderJobBook([DECK, ARCHIVED_PORCH]);
    await selectOption('Archived · 1');

    await longPressRow('Front porch');
    await pressControl('Unarchive project');
    await advanceTime();

    expect(getProjectNames()).toEqual(['Back deck', 'Front porch']);
  });
});

describe('deleting', () => {
  test('asks first, naming the project and its sections', async () => {
    await renderJobBook([DECK]);

    await pressSwipeButton('Delete');

    expect(screen.getByText('Delete “Back deck”?')).toBeOnTheScreen();
    expect(screen.getByText(/and its 2 sections will be deleted/)).toBeOnTheScreen();
  });

  test('keeps the project when canceled', async () => {
    await renderJobBook([DECK]);

    await pressSwipeButton('Delete');
    await pressControl('Cancel');

    expect(getProjectNames()).toEqual(['Back deck']);
  });

  test('works from a screen reader, and removes the sections too', async () => {
    const { database } = await renderJobBook([DECK, TERRACE]);

    await runAccessibilityAction('Back deck', 'delete');
    await pressControl('Delete project');
    await advanceTime();

    expect(getProjectNames()).toEqual(['Café terrace']);
    expect(await database.query('SELECT id FROM sections')).toEqual([]);
  });
});

describe("a client's projects", () => {
  async function openSampleClient(projects) {
    await renderJobBook(projects);
    await openProject('Back deck');
    await pressControl('All projects for Sample Client');
    await advanceTime();
  }

  test('leave out other clients', async () => {
    await openSampleClient([DECK, TERRACE, { name: 'Loft', clientName: 'sample client' }]);

    expect(getProjectNames()).toEqual(['Back deck', 'Loft']);
  });

  test('fill in the client on a new project', async () => {
    await openSampleClient([DECK]);

    await pressControl('New project');

    expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Sample Client');
  });

  test('open on the archive when none is active', async () => {
    await renderJobBook([TERRACE, ARCHIVED_PORCH]);
    await selectOption('Archived · 1');
    await openProject('Front porch');

    await pressControl('All projects for Sample Client');
    await advanceTime();

    expect(getProjectNames()).toEqual(['Front porch']);
  });

  test('leave a not-found screen behind when the open project is deleted', async () => {
    await openSampleClient([DECK]);

    await runAccessibilityAction('Back deck', 'delete');
    await pressControl('Delete project');
    await pressControl('Back');

    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });
});
