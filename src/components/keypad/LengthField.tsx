import { useSettings } from '@/hooks/useSettings';
import { getDraftText, getImpliedUnit, type LengthDraft } from '@/lib/draft/lengthDraft';
import { isPartialLength } from '@/lib/length/isPartialLength';

import { KeypadField, type KeypadFieldProps } from './KeypadField';

export interface LengthFieldProps extends Omit<
  KeypadFieldProps,
  'mode' | 'text' | 'onChangeText' | 'suffix' | 'isPartial'
> {
  value: LengthDraft;
  onChange: (value: LengthDraft) => void;
}

export function LengthField({ value, onChange, ...props }: LengthFieldProps) {
  const { units } = useSettings();
  const text = getDraftText(value, units);

  return (
    <KeypadField
      mode="length"
      text={text}
      suffix={getImpliedUnit(text, units)}
      isPartial={props.error !== undefined && isPartialLength(text, units)}
      onChangeText={(nextText) => onChange({ kind: 'typed', text: nextText, units })}
      {...props}
    />
  );
}
