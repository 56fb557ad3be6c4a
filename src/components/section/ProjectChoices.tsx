import { useState } from 'react';

import { useProjects } from '@/hooks/useProjects';
import type { ProjectSummary } from '@/lib/jobs/types';
import { formatCount } from '@/lib/messages/formatCount';

import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { SearchField } from '../ui/SearchField';

interface ProjectChoicesProps {
  excludedProjectId?: string;
  onSelect: (project: ProjectSummary) => void;
}

function describeChoice({ clientName, sectionCount }: ProjectSummary): string {
  const sections = sectionCount === 0 ? 'No sections yet' : formatCount(sectionCount, 'section');
  return [clientName, sections].filter(Boolean).join(' · ');
}

/** The active projects, most recently updated first, under a search field. */
export function ProjectChoices({ excludedProjectId, onSelect }: ProjectChoicesProps) {
  const [searchText, setSearchText] = useState('');
  const { query, loadNextPage } = useProjects({ searchText });
  const projects = query.data?.projects.filter(({ id }) => id !== excludedProjectId) ?? [];

  return (
    <>
      <SearchField
        accessibilityLabel="Search projects"
        placeholder="Search projects"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query.isPending && <LoadingState />}
      {query.isError && <ReadErrorState onRetry={query.refetch} />}
      {query.isSuccess && projects.length === 0 && (
        <Notice tone="info">No project matches. Archived projects are not listed here.</Notice>
      )}
      {projects.length > 0 && (
        <ListGroup>
          {projects.map((project) => (
            <ListRow
              key={project.id}
              icon="book-outline"
              title={project.name}
              detail={describeChoice(project)}
              onPress={() => onSelect(project)}
            />
          ))}
        </ListGroup>
      )}
      {query.hasNextPage && (
        <Button label="Show more projects" variant="secondary" onPress={loadNextPage} />
      )}
    </>
  );
}
