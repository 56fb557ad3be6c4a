import { useRouter } from 'expo-router';

import type { MarkingSubject } from '@/lib/marking/markingSubject';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { MarkingHeader } from './MarkingHeader';

interface NothingToMarkProps {
  subject: MarkingSubject;
  /** Null when the subject has no layout. */
  reason: string | null;
  onNextSection?: () => void;
}

export function NothingToMark({ subject, reason, onNextSection }: NothingToMarkProps) {
  const router = useRouter();
  const { sectionId, label } = subject;

  return (
    <Screen presentation="stack" header={<MarkingHeader title="Marking" label={label} />}>
      <EmptyState
        icon="pencil-outline"
        title="Nothing to mark"
        message={reason ?? 'The measurements do not make a layout yet. Check them first.'}
      >
        {sectionId === null ? (
          <Button label="Open Quick Calc" onPress={() => router.dismissTo('/')} />
        ) : (
          <Button
            label="Open the section"
            onPress={() =>
              router.dismissTo({ pathname: '/sections/[sectionId]', params: { sectionId } })
            }
          />
        )}
        {onNextSection && (
          <Button label="Next section" variant="secondary" onPress={onNextSection} />
        )}
      </EmptyState>
    </Screen>
  );
}
