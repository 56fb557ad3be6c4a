import { useState } from 'react';

import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { useSettings } from '@/hooks/useSettings';
import { describeOptions, hasTriangleOptions } from '@/lib/draft/describeOptions';

import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';
import { Notice } from '../ui/Notice';
import { getFieldError, getLengthFieldProps } from './fieldProps';
import { NosingField } from './NosingField';
import { OptionsRow } from './OptionsRow';

const OPTIONAL_FIELDS = ['fixedOnCenter', 'bracketAllowance', 'nosing', 'railClearance'] as const;

/** The rare inputs, behind one row that shows what is set. */
export function OptionalFields({ editor }: { editor: LayoutEditor }) {
  const { draft } = editor;
  const { units } = useSettings();
  const [isExpanded, setExpanded] = useState(false);
  if (!isExpanded && OPTIONAL_FIELDS.some((name) => getFieldError(editor, name))) setExpanded(true);

  return (
    <>
      <OptionsRow
        summary={describeOptions(draft, units)}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FieldRow>
          <LengthField
            label="Fixed spacing"
            placeholder="Equal gaps"
            hint={
              draft.kind === 'rake' ? 'On center, measured level' : 'On center, with equal ends'
            }
            {...getLengthFieldProps(editor, 'fixedOnCenter')}
          />
          <LengthField
            label="Bracket allowance"
            placeholder="None"
            hint="Cut off each end of the rail"
            {...getLengthFieldProps(editor, 'bracketAllowance')}
          />
        </FieldRow>
      )}
      {isExpanded && hasTriangleOptions(draft) && (
        <FieldRow>
          <NosingField editor={editor} hint="Overhang past the riser" />
          <LengthField
            label="Rail clearance"
            placeholder="Not checked"
            hint="Plumb, from the nosings up to the bottom rail"
            {...getLengthFieldProps(editor, 'railClearance')}
          />
        </FieldRow>
      )}
      {isExpanded && draft.kind === 'rake' && (
        <Notice tone="info">
          The stair triangle check holds for closed risers only, and needs the rise and tread.
        </Notice>
      )}
    </>
  );
}
