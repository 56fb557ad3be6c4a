import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { ProjectCounts } from '@/hooks/useProjectCounts';
import { useProjects } from '@/hooks/useProjects';
import type { ProjectSort } from '@/lib/jobs/types';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ProjectList } from './ProjectList';
import { ProjectListFooter } from './ProjectListFooter';

interface ProjectBrowserProps {
  /** Of all projects in scope, whatever the search. */
  counts: ProjectCounts;
  sort: ProjectSort;
  clientName?: string;
}

/** The search field, the archive filter and the list. */
export function ProjectBrowser({
  counts: { activeCount, archivedCount },
  sort,
  clientName,
}: ProjectBrowserProps) {
  const { isCompact } = useContentSize();
  const [typedText, setTypedText] = useState('');
  // A past client's list opens on the archive, since the active side would be empty.
  const [isArchived, setArchived] = useState(clientName !== undefined && activeCount === 0);
  // The filter disappears with the last archived project.
  if (isArchived && archivedCount === 0) setArchived(false);

  const searchText = typedText.trim();
  const { query, loadNextPage } = useProjects({ searchText, isArchived, sort, clientName });

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          accessibilityLabel="Search projects"
          placeholder={
            isCompact || clientName ? 'Search projects' : 'Search name, client or address'
          }
          value={typedText}
          onChangeText={setTypedText}
        />
        {archivedCount > 0 && (
          <SegmentedControl
            accessibilityLabel="Projects shown"
            segments={[
              { value: false, label: `Active · ${activeCount}` },
              { value: true, label: `Archived · ${archivedCount}` },
            ]}
            value={isArchived}
            onChange={setArchived}
          />
        )}
      </View>
      {query.isPending && <LoadingState />}
      {query.isError && <ReadErrorState onRetry={query.refetch} />}
      {query.isSuccess && (
        <ProjectList
          data={query.data}
          onEndReached={loadNextPage}
          footer={
            <ProjectListFooter
              data={query.data}
              onChangeArchived={setArchived}
              onClearSearch={() => setTypedText('')}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: BLOCK_GAP,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: BLOCK_GAP,
  },
});
