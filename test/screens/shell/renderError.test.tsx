import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { renderWithProject } from '../../support/renderWithProject';
import { advanceTime, enterText, openTab, pressControl } from '../../support/userActions';

/** Makes every later render that calls `functionName` of src/lib/`directory` throw. */
function injectRenderError(directory, functionName) {
  const module = jest.requireActual(`@/lib/${directory}/${functionName}`);
  jest.spyOn(module, functionName).mockImplementation(() => {
    throw new Error('Injected render error');
  });
}

async function pressRetry() {
  await pressControl('Retry');
  await advanceTime(1000);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a screen that throws is replaced by the recovery screen', async () => {
  injectRenderError('messages', 'describeSectionMaterials');

  await renderWithProject(({ sectionId }) => `/sections/${sectionId}`, [{}]);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('Retry leaves a screen that always throws, and the job book still opens', async () => {
  injectRenderError('messages', 'describeSectionMaterials');
  await renderWithProject(({ projectId }) => `/projects/${projectId}`, [{}]);
  await pressControl(/^Front,/);

  await pressRetry();
  await openTab(/Job Book/);

  expect(await screen.findByText('Back deck')).toBeOnTheScreen();
});

test('Retry leaves a linked screen that always throws', async () => {
  injectRenderError('messages', 'describeSectionMaterials');
  await renderWithProject(({ sectionId }) => `/sections/${sectionId}`, [{}]);

  await pressRetry();

  expect(screen.getByLabelText('Run length')).toBeOnTheScreen();
});

test('Retry does not resume a mark that always throws, and keeps the inputs', async () => {
  await renderApp();
  await enterText('Run length', '72');
  await pressControl('Start marking');
  injectRenderError('drawing', 'buildTapeCloseUp');
  await pressControl('Next mark');

  await pressRetry();

  expect(screen.getByLabelText('Balusters: 13')).toBeOnTheScreen();
});

test('a second Retry clears Quick Calc inputs that always throw', async () => {
  await renderApp();
  injectRenderError('messages', 'describeResult');
  await enterText('Run length', '72');
  await pressRetry();
  expect(screen.getByText(/Retry clears the measurements in Quick Calc/)).toBeOnTheScreen();

  await pressRetry();

  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('');
});
