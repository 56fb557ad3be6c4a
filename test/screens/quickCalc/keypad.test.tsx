import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import {
  advanceTime,
  enterText,
  focusField,
  pressControl,
  pressKeys,
  selectOption,
  TAB_ROLE,
} from '../../support/userActions';

async function focusRun() {
  const app = await renderApp();
  await focusField('Run length');
  return app;
}

test('a fraction is one key', async () => {
  await focusRun();

  await pressKeys('7', '2', '5/16');

  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('72 5/16');
});

test('a tap on the empty card opens the keypad on the run', async () => {
  await renderApp();

  await pressControl(/Enter the run/);
  await pressKeys('7');

  expect(screen.getByLabelText('Run length')).toHaveDisplayValue('7');
});

test('the prompt of an empty field is hidden while the field is active', async () => {
  const queryPrompt = () => screen.queryByText('Tap to enter', { includeHiddenElements: true });
  await renderApp();
  expect(queryPrompt()).not.toBeNull();

  await focusField('Run length');

  expect(queryPrompt()).toBeNull();
});

test('typing replaces the text of a filled field', async () => {
  await renderApp();
  await focusField('Post width');

  await pressKeys('5', '1/2');

  expect(screen.getByLabelText('Post width')).toHaveDisplayValue('5 1/2');
});

test('the ft key takes a run in feet and inches', async () => {
  await focusRun();

  await pressKeys('5', 'ft', '7');

  expect(screen.getByLabelText('Drawing of 12 balusters, 67"')).toBeOnTheScreen();
});

test('the bar above the keypad shows the live result', async () => {
  await focusRun();

  await pressKeys('7', '2');

  expect(screen.getByText('13 balusters')).toBeOnTheScreen();
});

test('Next goes from the run to the rise on a stair', async () => {
  await renderApp();
  await selectOption('Stair rake');
  await focusField('Run length');

  await pressKeys('7', '2', 'Next', '7');

  expect(screen.getByLabelText('Rise')).toHaveDisplayValue('7');
});

test('Next closes the keypad after the last field', async () => {
  await focusRun();

  await pressKeys('7', '2', 'Next');

  expect(screen.queryByLabelText('Backspace')).toBeNull();
});

test('the keypad replaces the tab bar until it closes', async () => {
  await focusRun();
  expect(screen.queryByRole(TAB_ROLE, { name: 'Job Book' })).toBeNull();

  await pressControl('Done');

  expect(screen.getByRole(TAB_ROLE, { name: 'Job Book' })).toBeOnTheScreen();
});

test('the keypad closes when its field leaves the form', async () => {
  await renderApp();
  await selectOption('Stair rake');
  await focusField('Rise');

  await selectOption('Flat');

  expect(screen.queryByLabelText('Backspace')).toBeNull();
});

test('each key gives haptic feedback', async () => {
  const { services } = await focusRun();

  await pressKeys('7', '2');

  expect(services.haptics.playKeyPress).toHaveBeenCalledTimes(2);
});

test('a half-typed fraction shows no error while its field is active', async () => {
  await focusRun();

  await enterText('Run length', '72 5/');
  await advanceTime(5000);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a half-typed fraction shows its error once the field is left', async () => {
  await focusRun();
  await enterText('Run length', '72 5/');

  await pressControl('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/Finish the fraction/);
});

test('an error in the active field waits for a pause in typing', async () => {
  await focusRun();

  await pressKeys('1');
  expect(screen.queryByRole('alert')).toBeNull();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Balusters do not fit/);
});

if (Platform.OS === 'android') {
  test('the back button closes the keypad and nothing else', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await focusRun();
    const [, handleBackPress] = addListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(screen.queryByLabelText('Backspace')).toBeNull();
  });
}
