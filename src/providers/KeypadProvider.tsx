import { type PropsWithChildren, useState } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { KeypadKey, KeypadMode } from '@/lib/keypad/applyKey';

import { createRequiredContext } from './createRequiredContext';

export interface KeypadTarget {
  mode: KeypadMode;
  /** The field that Next activates. Without one, Next closes the keypad. */
  nextName: string | undefined;
  getView: () => View | null;
  pressKey: (key: KeypadKey) => void;
}

interface KeypadState {
  activeName: string | null;
  /** True until the first edit, so that typing replaces the field's text. */
  isTextSelected: boolean;
  /** The mounted field named activeName. */
  target: KeypadTarget | null;
  activateField: (name: string) => void;
  activateNextField: () => void;
  closeKeypad: () => void;
}

function createKeypadStore(): StoreApi<KeypadState> {
  return createStore<KeypadState>((set, get) => ({
    activeName: null,
    isTextSelected: false,
    target: null,
    activateField: (name) => set({ activeName: name, isTextSelected: true }),
    activateNextField: () => {
      const { target, activateField, closeKeypad } = get();
      if (target?.nextName) activateField(target.nextName);
      else closeKeypad();
    },
    closeKeypad: () => set({ activeName: null, target: null }),
  }));
}

const [KeypadContext, useKeypadStore] =
  createRequiredContext<StoreApi<KeypadState>>('KeypadProvider');

export { useKeypadStore };

/** Mounted by each `Screen`, so field names only need to be unique within a screen. */
export function KeypadProvider({ children }: PropsWithChildren) {
  const [store] = useState(createKeypadStore);
  return <KeypadContext value={store}>{children}</KeypadContext>;
}
