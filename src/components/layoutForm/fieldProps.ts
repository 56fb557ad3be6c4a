import type { LayoutEditor } from '@/hooks/useLayoutEditor';
import { getNextField } from '@/lib/draft/getNextField';
import type { LayoutDraft } from '@/lib/draft/layoutDraft';
import type { LengthDraft } from '@/lib/draft/lengthDraft';
import type { LayoutField } from '@/lib/layout/errors';

export type LengthFieldName = {
  [Name in keyof LayoutDraft]: LayoutDraft[Name] extends LengthDraft ? Name : never;
}[keyof LayoutDraft];

export function getFieldError({ evaluation }: LayoutEditor, name: LayoutField): string | undefined {
  return evaluation.state === 'invalid' ? evaluation.errors[name] : undefined;
}

export function getFieldProps(editor: LayoutEditor, name: LayoutField) {
  return { name, nextName: getNextField(editor.draft, name), error: getFieldError(editor, name) };
}

export function getLengthFieldProps(editor: LayoutEditor, name: LengthFieldName) {
  return {
    ...getFieldProps(editor, name),
    value: editor.draft[name],
    onChange: (value: LengthDraft) => editor.applyChanges({ [name]: value }),
  };
}
