import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { projectSchema } from '@/lib/jobs/projectSchema';
import type { ProjectFields, ProjectSummary } from '@/lib/jobs/types';

import { useProjects } from './useProjects';

export type Destination =
  { kind: 'existing'; project: ProjectSummary } | { kind: 'new'; project: ProjectFields };

export type ProjectChooserState = ReturnType<typeof useProjectChooser>;

/** With no project to choose from, the mode is always 'new'. */
export function useProjectChooser(excludedProjectId?: string) {
  const { query } = useProjects({ searchText: '' });
  const [selectedMode, setMode] = useState<Destination['kind']>('existing');
  const { control, formState, handleSubmit } = useForm<ProjectFields>({
    resolver: zodResolver(projectSchema),
    defaultValues: { name: '', clientName: '', siteAddress: '', notes: '' },
  });
  const isEmpty = query.data?.projects.every(({ id }) => id === excludedProjectId) ?? false;

  return {
    excludedProjectId,
    isEmpty,
    mode: isEmpty ? 'new' : selectedMode,
    setMode,
    control,
    handleSubmit,
    isEdited: formState.isDirty,
  };
}
