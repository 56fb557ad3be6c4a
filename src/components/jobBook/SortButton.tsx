import { useDialogs } from '@/hooks/useDialogs';
import type { ProjectSort } from '@/lib/jobs/types';

import { IconButton } from '../ui/IconButton';

const SORT_OPTIONS = [
  { sort: 'updated', label: 'Last updated', icon: 'time-outline' },
  { sort: 'name', label: 'Project name', icon: 'text-outline' },
  { sort: 'client', label: 'Client', icon: 'person-outline' },
] as const;

interface SortButtonProps {
  value: ProjectSort;
  onChange: (sort: ProjectSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps) {
  const { showMenu } = useDialogs();
  const items = SORT_OPTIONS.map(({ sort, ...item }) => ({
    ...item,
    isSelected: sort === value,
    onSelect: () => onChange(sort),
  }));

  return (
    <IconButton
      icon="swap-vertical"
      accessibilityLabel="Sort projects"
      onPress={() => showMenu('Sort by', items)}
    />
  );
}
