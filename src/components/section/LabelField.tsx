import { LIMITS } from '@/lib/jobs/limits';

import { TextField, type TextFieldProps } from '../ui/TextField';

export function LabelField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Label"
      characterLimit={LIMITS.nameLength}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
