import type { PropsWithChildren } from 'react';

import type { Destination, ProjectChooserState } from '@/hooks/useProjectChooser';
import { LIMITS } from '@/lib/jobs/limits';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { GroupTitle } from '../ui/ListGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ProjectChoices } from './ProjectChoices';

interface ProjectChooserScreenProps {
  title: string;
  /** The label of the button that confirms a new project. */
  createLabel: string;
  chooser: ProjectChooserState;
  isBusy: boolean;
  onChoose: (destination: Destination) => void;
}

const MODE_SEGMENTS = [
  { value: 'existing', label: 'Choose a project' },
  { value: 'new', label: 'New project' },
] as const;

/** Asks which project a section goes to. The children show that section. */
export function ProjectChooserScreen({
  title,
  createLabel,
  chooser,
  isBusy,
  onChoose,
  children,
}: PropsWithChildren<ProjectChooserScreenProps>) {
  const { mode, control } = chooser;
  const submitProject = chooser.handleSubmit((project) => onChoose({ kind: 'new', project }));

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title={title} />}
      footer={
        mode === 'new' && <Button label={createLabel} isBusy={isBusy} onPress={submitProject} />
      }
    >
      {children}
      {chooser.isEmpty ? (
        <GroupTitle>Start a project for it</GroupTitle>
      ) : (
        <SegmentedControl
          accessibilityLabel="Project"
          segments={MODE_SEGMENTS}
          value={mode}
          onChange={chooser.setMode}
        />
      )}
      {mode === 'existing' ? (
        <ProjectChoices
          excludedProjectId={chooser.excludedProjectId}
          onSelect={(project) => onChoose({ kind: 'existing', project })}
        />
      ) : (
        <FormTextField
          control={control}
          name="name"
          label="Project name"
          placeholder="Such as “Back deck”"
          hint="Add the client and the address later, from the project"
          characterLimit={LIMITS.nameLength}
          returnKeyType="done"
          onSubmitEditing={() => submitProject()}
        />
      )}
    </Screen>
  );
}
