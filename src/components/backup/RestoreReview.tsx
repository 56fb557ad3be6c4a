import type { RestoreSummary } from '@/lib/backup/types';
import { formatDate } from '@/lib/messages/formatDate';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ContentsCard } from './ContentsCard';
import { RestoreChanges } from './RestoreChanges';
import { RestoreProgress } from './RestoreProgress';

interface RestoreReviewProps {
  fileName: string;
  summary: RestoreSummary;
  /** Null unless the restore is running. */
  percent: number | null;
  onRestore: () => void;
  onClose: () => void;
}

export function RestoreReview({
  fileName,
  summary,
  percent,
  onRestore,
  onClose,
}: RestoreReviewProps) {
  // Both branches return a Screen, so that an error dialog stays mounted when the progress ends.
  if (percent !== null) {
    return (
      <Screen presentation="stack" header={<ScreenHeader />}>
        <RestoreProgress percent={percent} />
      </Screen>
    );
  }

  const { hasChanges, projects, sectionCount } = summary;
  const title = hasChanges ? 'Restore this backup?' : 'Nothing to add';
  const footer = hasChanges ? (
    <Button label="Restore" icon="download-outline" onPress={onRestore} />
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Screen
      presentation="stack"
      header={<ScreenHeader title={title} exit="back" />}
      footer={footer}
    >
      <ContentsCard
        label="Backup made"
        headline={formatDate(new Date(summary.createdAt))}
        countsLabel={`In ${fileName}`}
        counts={{ projectCount: projects.totalCount, sectionCount }}
      />
      <Notice tone="info">
        {hasChanges
          ? 'Nothing on this phone is deleted or overwritten.'
          : 'This backup has nothing that your phone is missing.'}
      </Notice>
      <RestoreChanges
        title={hasChanges ? 'What will change' : 'In this backup'}
        summary={summary}
      />
    </Screen>
  );
}
