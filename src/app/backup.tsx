import { BackupOverview } from '@/components/backup/BackupOverview';
import { RestoreResult } from '@/components/backup/RestoreResult';
import { RestoreReview } from '@/components/backup/RestoreReview';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRestore } from '@/hooks/useRestore';

export default function BackupScreen() {
  const { state, isReading, percent, chooseFile, startRestore, resetFlow } = useRestore();

  if (state.stage === 'finished') return <RestoreResult summary={state.summary} />;
  if (state.stage === 'review') {
    return (
      <RestoreReview
        fileName={state.fileName}
        summary={state.summary}
        percent={percent}
        onRestore={() => startRestore(state.backup)}
        onClose={resetFlow}
      />
    );
  }
  return (
    <Screen presentation="stack" header={<ScreenHeader title="Back up and restore" exit="back" />}>
      <BackupOverview
        errorMessage={state.errorMessage}
        isReading={isReading}
        onChooseFile={chooseFile}
      />
    </Screen>
  );
}
