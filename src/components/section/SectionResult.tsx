import { useSettings } from '@/hooks/useSettings';
import { useWrite } from '@/hooks/useWrite';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { updateSection } from '@/lib/database/sections';
import type { SavedSection } from '@/lib/jobs/types';
import type { MarkReference } from '@/lib/layout/inputs';
import { describeInputs } from '@/lib/messages/describeInputs';
import { describeSectionMaterials } from '@/lib/messages/describeSectionMaterials';

import { ResultCard } from '../result/ResultCard';
import { TapeMarks } from '../result/TapeMarks';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ValueRow } from '../ui/ValueRow';

interface SectionResultProps {
  section: SavedSection;
  layout: EvaluatedLayout;
  onEdit: () => void;
  onPressMark: (index: number) => void;
}

/** A saved section's result, marks and inputs. Render it in a `Screen`, which spaces its blocks. */
export function SectionResult({ section, layout, onEdit, onPressMark }: SectionResultProps) {
  const format = useSettings();
  const { runWrite } = useWrite(updateSection);

  const saveMarkReference = (markReference: MarkReference) =>
    runWrite(section.id, { ...section, inputs: { ...section.inputs, markReference } });

  return (
    <>
      <ResultCard layout={layout} />
      {layout.result.isTight && (
        <Button
          label="Edit to make more room"
          icon="create-outline"
          variant="secondary"
          onPress={onEdit}
        />
      )}
      <TapeMarks
        layout={layout}
        balusterHeightMm={section.balusterHeightMm}
        onChangeReference={saveMarkReference}
        onPressMark={onPressMark}
      />
      <ListGroup title="Measurements">
        {describeInputs(layout, format).map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </ListGroup>
      <ListGroup title="Materials">
        {describeSectionMaterials(section, layout, format).map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </ListGroup>
    </>
  );
}
