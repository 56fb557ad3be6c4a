import type Ionicons from '@expo/vector-icons/Ionicons';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

export interface MenuItem {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  isDestructive?: boolean;
  isSelected?: boolean;
  onSelect: () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Dialog =
  | { kind: 'message'; title: string; message?: string }
  | { kind: 'menu'; title: string; items: MenuItem[] }
  | ({ kind: 'confirmation'; resolve: (isConfirmed: boolean) => void } & Confirmation);

interface DialogState {
  /** The first is on screen; the others wait for it to close. */
  dialogs: Dialog[];
  toast: { text: string } | null;
}

const TOAST_DURATION_MS = 2500;

const [DialogContext, useDialogStore] =
  createRequiredContext<StoreApi<DialogState>>('DialogProvider');

export { useDialogStore };

/** Holds the requests. The focused `Screen` renders them, because iOS modals cover a root overlay. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore<DialogState>(() => ({ dialogs: [], toast: null })));
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, store]);

  return <DialogContext value={store}>{children}</DialogContext>;
}
