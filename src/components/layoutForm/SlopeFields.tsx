import type { FieldErrors } from '@/lib/draft/createFieldReader';
import { getStepAngleText } from '@/lib/draft/getStepAngleText';
import type { LayoutDraft } from '@/lib/draft/layoutDraft';
import { EMPTY_LENGTH } from '@/lib/draft/lengthDraft';

import { KeypadField } from '../keypad/KeypadField';
import { LengthField } from '../keypad/LengthField';
import { FieldRow } from '../ui/FieldRow';

export type SlopeDraft = Pick<LayoutDraft, 'rise' | 'tread' | 'angle'>;

interface SlopeFieldsProps {
  value: SlopeDraft;
  errors: FieldErrors<keyof SlopeDraft>;
  /** The field that Next goes to after the slope. */
  nextName?: string;
  onChange: (changes: Partial<SlopeDraft>) => void;
}

/** Rise and tread, or an angle: typing one clears the other. */
export function SlopeFields({ value, errors, nextName, onChange }: SlopeFieldsProps) {
  const angleText = value.angle ?? getStepAngleText(value.rise, value.tread);

  return (
    <FieldRow minWidths={[112, 120, 88]}>
      <LengthField
        name="rise"
        nextName="tread"
        label="Rise"
        hint="Of one step"
        value={value.rise}
        error={errors.rise}
        onChange={(rise) => onChange({ rise, angle: null })}
      />
      <LengthField
        name="tread"
        nextName={nextName}
        label="Tread"
        hint="Nosing to nosing"
        value={value.tread}
        error={errors.tread}
        onChange={(tread) => onChange({ tread, angle: null })}
      />
      <KeypadField
        name="angle"
        nextName={nextName}
        mode="decimal"
        label="Angle"
        text={angleText}
        suffix={/\d$/.test(angleText) ? '°' : ''}
        error={errors.angle}
        onChangeText={(angle) => onChange({ angle, rise: EMPTY_LENGTH, tread: EMPTY_LENGTH })}
      />
    </FieldRow>
  );
}
