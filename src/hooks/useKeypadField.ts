import { useEffect, useLayoutEffect, useRef } from 'react';
import { Platform, type TextInput, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { applyKey, type KeypadKey, type KeypadMode } from '@/lib/keypad/applyKey';
import { useKeypadStore } from '@/providers/KeypadProvider';

export interface KeypadFieldOptions {
  /** Unique within the screen. */
  name: string;
  /** The field that Next goes to. */
  nextName?: string;
  mode: KeypadMode;
  text: string;
  onChangeText: (text: string) => void;
}

/** Connects a field to the screen's keypad. Losing native focus does not close the keypad. */
export function useKeypadField({ name, nextName, mode, text, onChangeText }: KeypadFieldOptions) {
  const store = useKeypadStore();
  const isActive = useStore(store, (state) => state.activeName === name);
  const isSelected = useStore(store, (state) => state.activeName === name && state.isTextSelected);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  function changeText(nextText: string) {
    if (isActive) store.setState({ isTextSelected: false });
    onChangeText(nextText);
  }

  const pressKeyRef = useRef<(key: KeypadKey) => void>(null);
  useLayoutEffect(() => {
    // A unit key qualifies the selected number; every other key replaces it.
    pressKeyRef.current = (key) =>
      changeText(applyKey(isSelected && key.kind !== 'unit' ? '' : text, key));
  });

  useEffect(() => {
    if (!isActive) return;
    const getView = () => frameRef.current;
    const pressKey = (key: KeypadKey) => pressKeyRef.current?.(key);
    store.setState({ target: { mode, nextName, getView, pressKey } });
  }, [isActive, mode, nextName, store]);

  useEffect(() => {
    if (!isActive) return;
    const input = inputRef.current;
    input?.focus();
    // Android leaves the system keyboard up when focus moves here from a text field. On iOS this
    // call would reset the input view that showSoftInputOnFocus relies on.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
    return () => {
      input?.blur();
      // Still active here means that the field is unmounting.
      if (store.getState().activeName === name) store.getState().closeKeypad();
    };
  }, [isActive, name, store]);

  function activateField() {
    if (store.getState().activeName !== name) store.getState().activateField(name);
  }

  const { activateNextField } = store.getState();
  return { activateNextField, isActive, isSelected, frameRef, inputRef, activateField, changeText };
}
