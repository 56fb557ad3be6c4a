import { type PropsWithChildren, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { LayoutDraft } from '@/lib/draft/layoutDraft';
import { readStoredDraft } from '@/lib/draft/storedDraft';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

interface QuickCalcState {
  isLoaded: boolean;
  /** Null until the first edit; Quick Calc then shows the defaults. */
  draft: LayoutDraft | null;
}

const [QuickCalcContext, useQuickCalcStore] =
  createRequiredContext<StoreApi<QuickCalcState>>('QuickCalcProvider');

export { useQuickCalcStore };

export function QuickCalcProvider({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [store] = useState(() =>
    createStore<QuickCalcState>(() => ({ isLoaded: false, draft: null })),
  );

  useEffect(() => {
    // An unreadable draft must not lock the user out of the job book.
    void readStoredDraft(keyValueStore)
      .catch(() => null)
      .then((draft) => store.setState({ isLoaded: true, draft }));
  }, [keyValueStore, store]);

  return <QuickCalcContext value={store}>{children}</QuickCalcContext>;
}
