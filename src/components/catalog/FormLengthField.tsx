import { useImperativeHandle } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { LengthDraft } from '@/lib/draft/lengthDraft';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { LengthField, type LengthFieldProps } from '../keypad/LengthField';

interface FormLengthFieldProps<Values extends FieldValues, Output> extends Omit<
  LengthFieldProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LengthDraft>;
  /** Fields to validate again when this one changes. */
  dependentNames?: FieldPath<Values>[];
}

export function FormLengthField<Values extends FieldValues, Output>({
  control,
  name,
  dependentNames,
  ...props
}: FormLengthFieldProps<Values, Output>) {
  const keypadStore = useKeypadStore();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: dependentNames } });
  // An invalid submit focuses the first field that has an error, which scrolls it into view.
  useImperativeHandle(ref, () => ({ focus: () => keypadStore.getState().activateField(name) }));

  return (
    <LengthField name={name} value={value} onChange={onChange} error={error?.message} {...props} />
  );
}
