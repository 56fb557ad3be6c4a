import { screen } from '@testing-library/react-native';

import { buildRakeInputs } from '../../support/layoutBuilders';
import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { enterText, pressControl, selectOption } from '../../support/userActions';

const CAVEAT = /Stair triangle not checked$/;

const renderWithRake = (getUrl) => renderWithProject(getUrl, [{ inputs: buildRakeInputs() }]);

describe('an unchecked stair triangle is named', () => {
  test('in the section list', async () => {
    await renderWithRake(({ projectId }) => `/projects/${projectId}`);

    expect(await screen.findByText(CAVEAT)).toBeOnTheScreen();
  });

  test('in the export options', async () => {
    await renderWithRake(({ projectId }) => `/projects/${projectId}/export`);

    await selectOption('Options');

    expect(await screen.findByText(CAVEAT)).toBeOnTheScreen();
  });

  test('while marking', async () => {
    await renderWithRake(({ sectionId }) => `/marking/${sectionId}`);

    expect(await screen.findByText(CAVEAT)).toBeOnTheScreen();
  });

  test('when saving to a project', async () => {
    await renderApp();
    await selectOption('Stair rake');
    await enterText('Run length', '72');
    await enterText('Rise', '7');
    await enterText('Tread', '11');

    await pressControl('Save to project');

    expect(await screen.findByText(CAVEAT)).toBeOnTheScreen();
  });
});
