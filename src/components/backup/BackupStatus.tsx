import { useDataCounts } from '@/hooks/useDataCounts';
import { useLastBackup } from '@/hooks/useLastBackup';
import { formatDate } from '@/lib/messages/formatDate';

import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { ContentsCard } from './ContentsCard';

/** The share sheet does not report whether it was canceled. */
const UNSENT_FILE_NOTE =
  'It protects your jobs only once you have saved or sent it off this phone.';

export function BackupStatus() {
  const lastBackup = useLastBackup();
  const counts = useDataCounts();

  if (lastBackup.isError) return <ReadErrorState onRetry={lastBackup.refetch} />;
  if (counts.isError) return <ReadErrorState onRetry={counts.refetch} />;
  if (lastBackup.isPending || counts.isPending) return <LoadingState />;
  return (
    <ContentsCard
      label="Last backup file made"
      headline={lastBackup.data ? formatDate(new Date(lastBackup.data.createdAt)) : 'None yet'}
      note={lastBackup.data ? UNSENT_FILE_NOTE : undefined}
      countsLabel="On this phone now"
      counts={counts.data}
    />
  );
}
