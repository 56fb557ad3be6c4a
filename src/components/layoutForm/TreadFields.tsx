import type { LayoutEditor } from '@/hooks/useLayoutEditor';

import { KeypadField } from '../keypad/KeypadField';
import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';
import { getFieldProps, getLengthFieldProps } from './fieldProps';
import { NosingField } from './NosingField';

export function TreadFields({ editor }: { editor: LayoutEditor }) {
  return (
    <>
      <FieldRow>
        <LengthField label="Rise" hint="Of one step" {...getLengthFieldProps(editor, 'rise')} />
        <LengthField
          label="Tread"
          hint="Nosing to nosing"
          {...getLengthFieldProps(editor, 'tread')}
        />
      </FieldRow>
      <FieldRow minWidths={[132, 100, 100]}>
        <KeypadField
          mode="integer"
          label="Number of treads"
          text={editor.draft.treadCount}
          onChangeText={(treadCount) => editor.applyChanges({ treadCount })}
          {...getFieldProps(editor, 'treadCount')}
        />
        <NosingField editor={editor} />
        <LengthField label="Post width" {...getLengthFieldProps(editor, 'postWidth')} />
      </FieldRow>
    </>
  );
}
