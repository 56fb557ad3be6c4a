import type { SplitForm } from '@/hooks/useSplitForm';

import { LengthField } from '../keypad/LengthField';
import { RAIL_TYPE_SEGMENTS, RUN_AXIS_SEGMENTS } from '../layoutForm/segments';
import { SlopeFields } from '../layoutForm/SlopeFields';
import { FieldRow } from '../ui/FieldRow';
import { SegmentedControl } from '../ui/SegmentedControl';

/** The measurements of the run. Render it in a `Screen`, which spaces its blocks. */
export function SplitFields({ form }: { form: SplitForm }) {
  const { draft, errors, changeRun } = form;
  const { draft: layout, applyChanges } = form.bayEditor;
  const isRake = layout.kind === 'rake';
  const slopeField = layout.angle === null ? 'rise' : 'angle';

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Rail type"
        segments={RAIL_TYPE_SEGMENTS}
        value={layout.kind}
        onChange={(kind) => applyChanges({ kind })}
      />
      <LengthField
        name="overallLength"
        nextName="postWidth"
        label="Overall length"
        prompt="Tap to enter"
        hint="Outside of post to outside of post"
        value={draft.overallLength}
        error={errors.overallLength}
        onChange={(overallLength) => changeRun({ overallLength })}
      />
      {isRake && (
        <SegmentedControl
          accessibilityLabel="How the overall length was measured"
          segments={RUN_AXIS_SEGMENTS}
          value={layout.runAxis}
          onChange={(runAxis) => applyChanges({ runAxis })}
        />
      )}
      <FieldRow>
        <LengthField
          name="postWidth"
          nextName="maxOpening"
          label="Post width"
          value={layout.postWidth}
          error={errors.postWidth}
          onChange={(postWidth) => changeRun({ layout: { ...layout, postWidth } })}
        />
        <LengthField
          name="maxOpening"
          nextName={isRake ? slopeField : undefined}
          label="Longest opening"
          prompt="Tap to enter"
          hint={isRake ? 'Between posts, on the slope' : 'Clear, between posts'}
          value={draft.maxOpening}
          error={errors.maxOpening}
          onChange={(maxOpening) => changeRun({ maxOpening })}
        />
      </FieldRow>
      {isRake && <SlopeFields value={layout} errors={errors} onChange={applyChanges} />}
    </>
  );
}
