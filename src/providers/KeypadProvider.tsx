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

function createKeypadStore(initialName: string | null): StoreApi<KeypadState> {
  return createStore<KeypadState>((set, get) => ({
    activeName: initialName,
    isTextSelected: false,
    target: null,
    activateField: (name) => {
      // Copying the target scrolls a field that is already active back into view.
      const { target } = get();
      set({ activeName: name, isTextSelected: true, target: target && { ...target } });
    },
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
export function KeypadProvider({
  initialName,
  children,
}: PropsWithChildren<{ initialName?: string }>) {
  const [store] = useState(() => createKeypadStore(initialName ?? null));
  return <KeypadContext value={store}>{children}</KeypadContext>;
}
