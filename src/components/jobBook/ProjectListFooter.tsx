import { useContentSize } from '@/hooks/useContentSize';
import type { ProjectListData } from '@/hooks/useProjects';
import { formatCount } from '@/lib/messages/formatCount';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface ProjectListFooterProps {
  data: ProjectListData;
  onChangeArchived: (isArchived: boolean) => void;
  onClearSearch: () => void;
}

/** Explains an empty list, and leads to matches on the other side of the archive filter. */
export function ProjectListFooter({
  data,
  onChangeArchived,
  onClearSearch,
}: ProjectListFooterProps) {
  const { isShort } = useContentSize();
  const { searchText = '', isArchived = false } = data.options;
  const isEmpty = data.projects.length === 0;

  if (searchText === '') {
    return isEmpty && !isArchived ? (
      <EmptyState
        icon={isShort ? undefined : 'archive-outline'}
        title="No active projects"
        message="Your finished jobs are safe in the archive."
      >
        <Button label="Show archived" variant="secondary" onPress={() => onChangeArchived(true)} />
      </EmptyState>
    ) : null;
  }

  const [shownState, otherState] = isArchived ? ['archived', 'active'] : ['active', 'archived'];
  const otherCount = data.excludedMatchCount;
  const otherMatchesButton = otherCount > 0 && (
    <Button
      label={`Show ${formatCount(otherCount, `${otherState} match`, `${otherState} matches`)}`}
      variant="secondary"
      onPress={() => onChangeArchived(!isArchived)}
    />
  );
  if (!isEmpty) return otherMatchesButton;

  // With no icon, the button stays above the keyboard.
  return otherMatchesButton ? (
    <EmptyState title={`No ${shownState} matches`} message={`Look in your ${otherState} projects.`}>
      {otherMatchesButton}
    </EmptyState>
  ) : (
    <EmptyState
      title="No matches"
      message="Search by project, client, address, notes or section label."
    >
      <Button label="Show all projects" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}
