import { useGoBack } from '@/hooks/useGoBack';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function EmptyExport() {
  const goBack = useGoBack();
  return (
    <Screen presentation="stack" header={<ScreenHeader title="Export PDF" exit="back" />}>
      <EmptyState
        icon="document-outline"
        title="Nothing to export yet"
        message="Add a section to this project, then export it."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
