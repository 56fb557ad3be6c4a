import { useRouter } from 'expo-router';
import { useCallback } from 'react';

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
}

/** A saved section's result, marks and inputs. Render it in a `Screen`, which spaces its blocks. */
export function SectionResult({ section, layout, onEdit }: SectionResultProps) {
  const router = useRouter();
  const format = useSettings();
  const { runWrite } = useWrite(updateSection);
  const sectionId = section.id;

  const saveMarkReference = (markReference: MarkReference) =>
    runWrite(sectionId, { ...section, inputs: { ...section.inputs, markReference } });
  const startMarking = useCallback(
    (index: number) =>
      router.navigate({ pathname: '/marking/[sectionId]', params: { sectionId, index } }),
    [router, sectionId],
  );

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
        onStartMarking={startMarking}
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
