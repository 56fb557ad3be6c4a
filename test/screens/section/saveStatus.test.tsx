import { screen } from '@testing-library/react-native';

import { buildFlatInputs, buildRakeInputs } from '../../support/layoutBuilders';
import { renderWithProject } from '../../support/renderWithProject';
import { focusField, pressControl } from '../../support/userActions';

async function openEditor(inputs) {
  await renderWithProject(({ sectionId }) => `/edit/section?sectionId=${sectionId}`, [{ inputs }]);
  await screen.findByLabelText('Label');
}

describe('the status above Save', () => {
  test('gives the count of a passing section', async () => {
    await openEditor(buildFlatInputs());

    expect(screen.getByLabelText('pass, 13 balusters')).toBeOnTheScreen();
  });

  test('gives the reason once an edit fails', async () => {
    await openEditor(buildFlatInputs());

    await pressControl('Remove a baluster');

    expect(screen.getByLabelText(/^fail, Gap exceeds 4"/)).toBeOnTheScreen();
  });

  test('names what a pass leaves unchecked', async () => {
    await openEditor(buildRakeInputs());

    expect(screen.getByLabelText('pass, Stair triangle not checked')).toBeOnTheScreen();
  });

  test('is hidden while the keypad shows the result', async () => {
    await openEditor(buildFlatInputs());

    await focusField('Run length');

    expect(screen.queryByLabelText('pass, 13 balusters')).toBeNull();
  });
});
