import { STORAGE_KEYS } from '@/lib/storage/keys';
import { useQuickCalcStore } from '@/providers/QuickCalcProvider';
import { useServices } from '@/providers/ServicesProvider';

import { ErrorScreen } from './ErrorScreen';

interface RecoveryScreenProps {
  /** True when Quick Calc itself, where a retry starts, throws. */
  hasRetryFailed: boolean;
  onRetry: () => void;
}

/** Before a retry, removes the stored state that would lead straight back to the error. */
export function RecoveryScreen({ hasRetryFailed, onRetry }: RecoveryScreenProps) {
  const { keyValueStore } = useServices();
  const quickCalcStore = useQuickCalcStore();

  // A storage error must not block the only way out of this screen.
  const discardItem = (key: string) => keyValueStore.removeItem(key).catch(() => undefined);

  async function resetAndRetry() {
    await discardItem(STORAGE_KEYS.markingPosition);
    if (hasRetryFailed) {
      await discardItem(STORAGE_KEYS.quickCalcDraft);
      quickCalcStore.setState({ draft: null });
    }
    onRetry();
  }

  const problem = hasRetryFailed
    ? 'It happened again. Retry clears the measurements in Quick Calc.'
    : 'This screen could not be shown.';
  return (
    <ErrorScreen
      title="Something went wrong"
      message={`${problem} Your saved jobs are safe.`}
      onRetry={resetAndRetry}
    />
  );
}
