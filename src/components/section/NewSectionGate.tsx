import { type ReactElement, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';
import { type ProjectWithSections, useProjectWithSections } from '@/hooks/useProjectWithSections';
import { LIMITS } from '@/lib/jobs/limits';
import { SECTION_LIMIT_MESSAGE } from '@/lib/messages/describeStorageError';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryScreen } from '../ui/QueryScreen';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface NewSectionGateProps {
  projectId: string;
  children: (data: ProjectWithSections) => ReactElement;
}

/** Renders a form that adds a section, unless the project is missing or full. */
export function NewSectionGate({ projectId, children }: NewSectionGateProps) {
  return (
    <QueryScreen
      query={useProjectWithSections(projectId)}
      recordName="Project"
      presentation="modal"
    >
      {(data) => <SectionLimit sectionCount={data.sections.length}>{children(data)}</SectionLimit>}
    </QueryScreen>
  );
}

function SectionLimit({
  sectionCount,
  children,
}: {
  sectionCount: number;
  children: ReactElement;
}) {
  const goBack = useGoBack();
  // Read once, so that saving the last allowed section does not replace the open form.
  const [isFull] = useState(sectionCount >= LIMITS.sectionsPerProject);
  if (!isFull) return children;

  return (
    <Screen presentation="modal" header={<ScreenHeader exit="close" />}>
      <EmptyState
        icon="layers-outline"
        title="This project is full"
        message={SECTION_LIMIT_MESSAGE}
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
