import type { LayoutEditor } from '@/hooks/useLayoutEditor';

import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { getLengthFieldProps } from './fieldProps';
import { RUN_AXIS_SEGMENTS, RUN_MODE_SEGMENTS } from './segments';
import { SlopeFields } from './SlopeFields';

export function RunFields({ editor }: { editor: LayoutEditor }) {
  const { draft, evaluation, applyChanges } = editor;

  return (
    <>
      <FieldRow>
        <LengthField
          label="Run length"
          prompt="Tap to enter"
          {...getLengthFieldProps(editor, 'runLength')}
        />
        <LengthField label="Post width" {...getLengthFieldProps(editor, 'postWidth')} />
      </FieldRow>
      {draft.kind === 'rake' && (
        <>
          <SegmentedControl
            accessibilityLabel="How the run was measured"
            segments={RUN_AXIS_SEGMENTS}
            value={draft.runAxis}
            onChange={(runAxis) => applyChanges({ runAxis })}
          />
          <SlopeFields
            value={draft}
            errors={evaluation.state === 'invalid' ? evaluation.errors : {}}
            nextName={draft.styleId === null ? 'balusterWidth' : undefined}
            onChange={applyChanges}
          />
        </>
      )}
      <SegmentedControl
        accessibilityLabel="Where the run was measured"
        segments={RUN_MODE_SEGMENTS}
        value={draft.runMode}
        onChange={(runMode) => applyChanges({ runMode })}
      />
    </>
  );
}
