import type { Control, UseFormSetFocus } from 'react-hook-form';

import { LIMITS } from '@/lib/jobs/limits';
import type { BrandingFields } from '@/lib/settings/types';

import { FormTextField } from '../ui/FormTextField';

interface BrandingTextFieldsProps {
  control: Control<BrandingFields>;
  setFocus: UseFormSetFocus<BrandingFields>;
}

export function BrandingTextFields({ control, setFocus }: BrandingTextFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="companyName"
        label="Company name"
        placeholder="As your clients know it"
        characterLimit={LIMITS.nameLength}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('licenseLine')}
      />
      <FormTextField
        control={control}
        name="licenseLine"
        label="License line"
        placeholder="Such as “License 000000”"
        characterLimit={LIMITS.nameLength}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('contactLine')}
      />
      <FormTextField
        control={control}
        name="contactLine"
        label="Contact details"
        placeholder="Phone, email or website"
        characterLimit={LIMITS.contactLength}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </>
  );
}
