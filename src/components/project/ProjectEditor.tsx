import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useWrite } from '@/hooks/useWrite';
import { createProject, updateProject } from '@/lib/database/projects';
import { projectSchema } from '@/lib/jobs/projectSchema';
import type { ProjectFields } from '@/lib/jobs/types';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ProjectFormFields } from './ProjectFormFields';

interface ProjectEditorProps {
  /** Absent for a project that does not exist yet. */
  projectId?: string;
  initialFields: Partial<ProjectFields>;
}

export function ProjectEditor({ projectId, initialFields }: ProjectEditorProps) {
  const router = useRouter();
  const goBack = useGoBack();
  const isNew = projectId === undefined;
  const { name = '', clientName = '', siteAddress = '', notes = '' } = initialFields;
  const form = useForm<ProjectFields>({
    defaultValues: { name, clientName, siteAddress, notes },
    resolver: zodResolver(projectSchema),
    mode: 'onChange',
  });
  const { isDirty } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);
  const { runWrite, isPending } = useWrite(
    (database, fields: ProjectFields) =>
      isNew ? createProject(database, fields) : updateProject(database, projectId, fields),
    { isSingleUse: true },
  );

  async function saveProject(fields: ProjectFields) {
    // Saving an unchanged project would move it to the top of the Job Book.
    if (!isNew && !isDirty) return goBack();

    const result = await runWrite(fields);
    if (!result.ok) return;
    releaseGuard();
    if (!isNew) return goBack();
    router.replace({ pathname: '/projects/[projectId]', params: { projectId: result.value.id } });
  }

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title={isNew ? 'New project' : 'Edit project'} />}
      footer={
        <Button label="Save project" isBusy={isPending} onPress={form.handleSubmit(saveProject)} />
      }
    >
      <ProjectFormFields form={form} isAutoFocused={isNew} />
    </Screen>
  );
}
