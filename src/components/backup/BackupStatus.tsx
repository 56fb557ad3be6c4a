import { useDataCounts } from '@/hooks/useDataCounts';
import { useLastBackup } from '@/hooks/useLastBackup';
import { formatDate } from '@/lib/pdf/formatDate';

import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { ContentsCard } from './ContentsCard';

export function BackupStatus() {
  const lastBackup = useLastBackup();
  const counts = useDataCounts();

  if (lastBackup.isError) return <ReadErrorState onRetry={lastBackup.refetch} />;
  if (counts.isError) return <ReadErrorState onRetry={counts.refetch} />;
  if (lastBackup.isPending || counts.isPending) return <LoadingState />;
  return (
    <ContentsCard
      label="Last backup"
      headline={lastBackup.data ? formatDate(new Date(lastBackup.data.createdAt)) : 'None yet'}
      countsLabel="On this phone now"
      counts={counts.data}
    />
  );
}
