import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useProjectCounts } from '@/hooks/useProjectCounts';
import type { ProjectSort } from '@/lib/jobs/types';

import { RailIllustration } from '../result/Elevation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ProjectBrowser } from './ProjectBrowser';
import { SortButton } from './SortButton';

interface ProjectsScreenProps {
  title: string;
  presentation: 'tab' | 'stack';
  /** Limits the list to one client, and fills in that client on a new project. */
  clientName?: string;
}

const ILLUSTRATION_WIDTH = 220;

export function ProjectsScreen({ title, presentation, clientName }: ProjectsScreenProps) {
  const router = useRouter();
  const [sort, setSort] = useState<ProjectSort>('updated');
  const query = useProjectCounts(clientName);
  const counts = query.isSuccess ? query.data : null;
  const hasProjects = counts !== null && counts.activeCount + counts.archivedCount > 0;

  const addProject = () =>
    router.navigate({ pathname: '/edit/project', params: clientName ? { clientName } : {} });

  const header = (
    <ScreenHeader title={title} exit={presentation === 'stack' ? 'back' : undefined}>
      {hasProjects && (
        <>
          <SortButton value={sort} onChange={setSort} />
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel="New project"
            onPress={addProject}
          />
        </>
      )}
    </ScreenHeader>
  );

  return (
    <Screen presentation={presentation} header={header} isScrollable={!hasProjects}>
      {query.isPending && <LoadingState />}
      {query.isError && <ReadErrorState onRetry={query.refetch} />}
      {hasProjects && <ProjectBrowser counts={counts} sort={sort} clientName={clientName} />}
      {query.isSuccess && !hasProjects && (
        <EmptyState
          illustration={<RailIllustration width={ILLUSTRATION_WIDTH} />}
          title="No projects yet"
          message="Keep each job’s sections, tape marks and material totals together."
        >
          <Button label="New project" icon="add" onPress={addProject} />
        </EmptyState>
      )}
    </Screen>
  );
}
