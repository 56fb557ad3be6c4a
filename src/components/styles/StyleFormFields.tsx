import { type Control, useController } from 'react-hook-form';

import { PROFILES } from '@/lib/catalog/types';
import type { StyleDraft } from '@/lib/draft/styleDraft';
import { LIMITS } from '@/lib/jobs/limits';
import type { StyleFields } from '@/lib/jobs/types';
import { PROFILE_LABELS } from '@/lib/messages/describeStyle';

import { FormLengthField } from '../catalog/FormLengthField';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MaterialPicker } from './MaterialPicker';

const PROFILE_SEGMENTS = PROFILES.map((value) => ({ value, label: PROFILE_LABELS[value] }));

export function StyleFormFields({
  control,
}: {
  control: Control<StyleDraft, unknown, StyleFields>;
}) {
  const { field: material } = useController({ control, name: 'material' });
  const { field: profile } = useController({
    control,
    name: 'profile',
    rules: { deps: 'depthMm' },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Style name"
        placeholder="What you call this stock"
        characterLimit={LIMITS.nameLength}
        returnKeyType="done"
      />
      <SegmentedControl
        accessibilityLabel="Profile"
        segments={PROFILE_SEGMENTS}
        value={profile.value}
        onChange={profile.onChange}
      />
      <FieldRow>
        <FormLengthField
          control={control}
          name="widthMm"
          nextName="narrowestWidthMm"
          dependentNames={['narrowestWidthMm']}
          label="Width"
          placeholder="Along the rail"
        />
        <FormLengthField
          control={control}
          name="narrowestWidthMm"
          nextName="depthMm"
          label="Narrowest width"
          placeholder="If turned"
        />
      </FieldRow>
      <FieldRow>
        <FormLengthField
          control={control}
          name="depthMm"
          nextName="defaultLengthMm"
          label="Depth"
          placeholder={profile.value === 'flat' ? 'Thickness' : 'Same as width'}
        />
        <FormLengthField control={control} name="defaultLengthMm" label="Default length" />
      </FieldRow>
      <MaterialPicker value={material.value} onChange={material.onChange} />
    </>
  );
}
