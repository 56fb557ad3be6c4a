import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Lets pending queries, writes and short timers finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match: a sheet or a pushed screen renders after the screen below it. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await advanceTime();
}

export const selectOption = (name) => pressControl(name, 'radio');

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const openTab = (name) => pressControl(name, TAB_ROLE);

export async function focusField(label) {
  fireEvent(await screen.findByLabelText(label), 'focus');
  await advanceTime();
}

/** Replaces a field's text, as a paste or a hardware keyboard does. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pressKeys(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();
  }
}
