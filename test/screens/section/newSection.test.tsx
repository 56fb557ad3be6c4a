import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCustomChoice,
  buildFlatInputs,
  buildTreadInputs,
  inchesToMm,
} from '../../support/layoutBuilders';
import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { advanceTime, enterText, pressControl, pressKeys } from '../../support/userActions';

async function openEditor(sectionOverrides = []) {
  const getUrl = ({ projectId }) => `/edit/section?projectId=${projectId}`;
  const app = await renderWithProject(getUrl, sectionOverrides);
  await screen.findByLabelText('Label');
  return app;
}

test('the first section needs only its run, typed on the open keypad', async () => {
  const { readSections } = await openEditor();

  await pressKeys('7', '2');
  await pressControl('Save');

  expect(await readSections()).toMatchObject([
    { label: 'Section 1', quantity: 1, snapshot: { status: 'pass', balusterCount: 13 } },
  ]);
  expect(screen.queryByText('New section')).toBeNull();
});

test('saves the label, quantity, baluster height, post count and notes', async () => {
  const { readSections } = await openEditor();

  await pressKeys('7', '2');
  await enterText('Label', ' Yard side ');
  await enterText('Quantity', '3');
  await enterText('Baluster height', '30');
  await enterText('Post count', '6');
  await enterText('Notes', 'Shim the left post');
  await pressControl('Save');

  expect(await readSections()).toMatchObject([
    {
      label: 'Yard side',
      quantity: 3,
      balusterHeightMm: 762,
      postCount: 6,
      notes: 'Shim the left post',
    },
  ]);
});

test('the post count defaults to one more than the quantity', async () => {
  await openEditor();

  await enterText('Quantity', '40');

  expect(screen.getByText('41', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('continues from the previous section, without its run and manual count', async () => {
  const inputs = buildFlatInputs({ postWidthMm: 140, bracketAllowanceMm: 6, overrideCount: 20 });
  const baluster = buildCustomChoice(20);
  const { readSections } = await openEditor([{ inputs, baluster, quantity: 4, notes: 'Gate' }]);
  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('');

  await pressKeys('6', '0');
  await pressControl('Save');

  expect((await readSections())[1]).toMatchObject({
    label: 'Section 2',
    quantity: 1,
    notes: '',
    baluster,
    inputs: { ...inputs, runLengthMm: inchesToMm(60), overrideCount: null },
  });
});

test('after a section on treads, the keypad opens on an empty number of treads', async () => {
  const { readSections } = await openEditor([{ inputs: buildTreadInputs() }]);
  expect(screen.getByLabelText('Number of treads')).toHaveDisplayValue('');

  await pressKeys('5');
  await pressControl('Save');

  expect((await readSections())[1].inputs).toEqual(buildTreadInputs({ treadCount: 5 }));
});

test('Save and add another saves consecutive sections from their runs alone', async () => {
  const { readSections } = await openEditor();

  for (const digit of ['7', '8', '9']) {
    await pressKeys(digit, '0');
    await pressControl('Save and add another');
  }

  expect(screen.getByText('Saved “Section 3”')).toBeOnTheScreen();
  expect((await readSections()).map(({ label, inputs }) => [label, inputs.runLengthMm])).toEqual([
    ['Section 1', inchesToMm(70)],
    ['Section 2', inchesToMm(80)],
    ['Section 3', inchesToMm(90)],
  ]);
});

test('Save and add another reopens a closed keypad on the run', async () => {
  await openEditor();
  await pressKeys('7', '2', 'Done');

  await pressControl('Save and add another');
  await pressKeys('6');

  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('6');
});

test.each([
  ['Save', 'Save'],
  ['Save', 'Save and add another'],
  ['Save and add another', 'Save and add another'],
])('%s followed at once by %s makes one section', async (...names) => {
  const { readSections } = await openEditor();
  await pressKeys('7', '2');

  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();

  expect(await readSections()).toHaveLength(1);
});

test('a failing section is saved as failing', async () => {
  const { readSections } = await openEditor();
  await pressKeys('7', '2');

  await pressControl('Remove a baluster');
  await pressControl('Save');

  expect(await readSections()).toMatchObject([{ snapshot: { status: 'fail', balusterCount: 12 } }]);
});

describe.each([
  ['Run length', '', 'Enter the run'],
  ['Run length', '1', /Balusters do not fit/],
  ['Quantity', '100', 'Quantity must be a whole number from 1 to 99'],
  ['Quantity', '', 'Quantity must be a whole number from 1 to 99'],
  ['Baluster height', '0', 'Baluster height must be more than 0'],
  ['Post count', '1000', 'Post count must be a whole number from 0 to 999'],
])('Save with %s "%s"', (label, text, message) => {
  async function saveInvalidForm() {
    const app = await openEditor();
    await pressKeys('7', '2', 'Done');
    await enterText(label, text);
    await pressControl('Save');
    await advanceTime(1000);
    return app;
  }

  test('is refused with an error', async () => {
    const { readSections } = await saveInvalidForm();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(await readSections()).toEqual([]);
  });

  test('opens the keypad on that field', async () => {
    await saveInvalidForm();

    await pressKeys('9');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('9');
  });
});

test.each([
  ['Label', 0, 'Label is required'],
  ['Label', 81, 'Label must be 80 characters or fewer'],
  ['Notes', 4001, 'Notes must be 4,000 characters or fewer'],
])('Save refuses %s of %i characters', async (label, characterCount, message) => {
  const { readSections } = await openEditor();
  await pressKeys('7', '2');
  await enterText(label, 'x'.repeat(characterCount));

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await readSections()).toEqual([]);
});

describe('with a full database', () => {
  const notes = '測'.repeat(4000);

  async function saveToFullDatabase() {
    const app = await openEditor();
    const connection = await app.services.openDatabase();
    await pressKeys('7', '2');
    await enterText('Notes', notes);
    await connection.execAsync('PRAGMA max_page_count = 1');
    await pressControl('Save and add another');
    return { ...app, connection };
  }

  test('asks to free up space, and keeps the form', async () => {
    const { readSections } = await saveToFullDatabase();
    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();

    await pressControl('OK');

    expect(screen.getByLabelText('Run length')).toHaveDisplayValue('72');
    expect(await readSections()).toEqual([]);
  });

  test('saves once space is freed', async () => {
    const { connection, readSections } = await saveToFullDatabase();
    await pressControl('OK');
    await connection.execAsync('PRAGMA max_page_count = 1000');

    await pressControl('Save');

    expect(await readSections()).toMatchObject([{ notes }]);
  });
});

describe('closing', () => {
  test('asks first when the form is edited, and Keep editing keeps it', async () => {
    await openEditor();
    await pressKeys('7', '2', 'Done');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Run length')).toHaveDisplayValue('72');
  });

  test('Discard saves nothing', async () => {
    const { readSections } = await openEditor();
    await pressKeys('7', '2', 'Done');

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByText('New section')).toBeNull();
    expect(await readSections()).toEqual([]);
  });

  test('does not ask after Save and add another', async () => {
    await openEditor();
    await pressKeys('7', '2');
    await pressControl('Save and add another');
    await pressKeys('Done');

    await pressControl('Close');

    expect(screen.queryByText('New section')).toBeNull();
  });
});

test('a project with 500 sections says so before anything is typed', async () => {
  await renderWithProject(
    ({ projectId }) => `/edit/section?projectId=${projectId}`,
    Array(500).fill({}),
  );

  expect(await screen.findByText(/A project holds up to 500 sections/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Run length')).toBeNull();
});

test('a deleted project is not found', async () => {
  await renderApp({ initialUrl: '/edit/section?projectId=deleted' });

  expect(await screen.findByText('Project not found')).toBeOnTheScreen();
});
