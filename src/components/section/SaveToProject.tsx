import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Destination, useProjectChooser } from '@/hooks/useProjectChooser';
import { useSaveToProject } from '@/hooks/useSaveToProject';
import type { EvaluatedLayout, LayoutSpec } from '@/lib/catalog/types';
import { createTextSchema } from '@/lib/jobs/fieldSchemas';
import { LIMITS } from '@/lib/jobs/limits';
import type { SavedSection } from '@/lib/jobs/types';

import { LabelField } from './LabelField';
import { LayoutPreview } from './LayoutPreview';
import { ProjectChooserScreen } from './ProjectChooserScreen';
import { SavedToProject } from './SavedToProject';

const optionalLabelSchema = createTextSchema('Label', LIMITS.nameLength);

export function SaveToProject({ spec, layout }: { spec: LayoutSpec; layout: EvaluatedLayout }) {
  const chooser = useProjectChooser();
  const { runWrite, isPending } = useSaveToProject();
  const labelRef = useRef<Pick<TextInput, 'focus'>>(null);
  const [label, setLabel] = useState('');
  const [saved, setSaved] = useState<{ section: SavedSection; projectName: string } | null>(null);
  const parsedLabel = optionalLabelSchema.safeParse(label);
  useDiscardGuard(saved === null && (label !== '' || chooser.isEdited));

  async function saveSection(destination: Destination) {
    if (!parsedLabel.success) return labelRef.current?.focus();
    const result = await runWrite(destination, spec, parsedLabel.data);
    if (result.ok) setSaved({ section: result.value, projectName: destination.project.name });
  }

  if (saved) return <SavedToProject {...saved} layout={layout} />;
  return (
    <ProjectChooserScreen
      title="Save to project"
      createLabel="Create project and save"
      chooser={chooser}
      isBusy={isPending}
      onChoose={saveSection}
    >
      <LayoutPreview layout={layout} />
      <LabelField
        ref={labelRef}
        placeholder="Such as “Yard side”"
        hint="Leave it empty for the next section number"
        value={label}
        error={parsedLabel.error?.issues[0]?.message}
        onChangeText={setLabel}
      />
    </ProjectChooserScreen>
  );
}
