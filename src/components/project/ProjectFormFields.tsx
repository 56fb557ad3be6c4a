import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useProjectSuggestions } from '@/hooks/useProjectSuggestions';
import { LIMITS } from '@/lib/jobs/limits';
import type { ProjectFields } from '@/lib/jobs/types';

import { FormTextField } from '../ui/FormTextField';
import { SuggestionChips } from './SuggestionChips';

interface ProjectFormFieldsProps {
  form: UseFormReturn<ProjectFields>;
  isAutoFocused: boolean;
}

/** Autofill would offer the contractor's own details, and autocorrect would respell names. */
const PROPER_NAME_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ProjectFormFields({ form, isAutoFocused }: ProjectFormFieldsProps) {
  const { control, setFocus, setValue } = form;
  const [clientName, siteAddress] = useWatch({ control, name: ['clientName', 'siteAddress'] });
  const { clientNames, siteAddresses } = useProjectSuggestions(clientName, siteAddress);

  const applySuggestion = (name: keyof ProjectFields, text: string) =>
    setValue(name, text, { shouldDirty: true, shouldValidate: true });

  const getNextKeyProps = (nextName: keyof ProjectFields) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Such as “Back deck”"
        characterLimit={LIMITS.nameLength}
        autoFocus={isAutoFocused}
        autoCapitalize="sentences"
        {...getNextKeyProps('clientName')}
      />
      <FormTextField
        control={control}
        name="clientName"
        label="Client name"
        placeholder="Optional"
        characterLimit={LIMITS.nameLength}
        {...PROPER_NAME_PROPS}
        {...getNextKeyProps('siteAddress')}
      />
      <SuggestionChips
        suggestions={clientNames}
        icon="person-outline"
        onSelect={(text) => applySuggestion('clientName', text)}
      />
      <FormTextField
        control={control}
        name="siteAddress"
        label="Site address"
        placeholder="Optional"
        characterLimit={LIMITS.addressLength}
        {...PROPER_NAME_PROPS}
        {...getNextKeyProps('notes')}
      />
      <SuggestionChips
        suggestions={siteAddresses}
        icon="location-outline"
        onSelect={(text) => applySuggestion('siteAddress', text)}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Such as “Park on the street”"
        characterLimit={LIMITS.notesLength}
        autoCapitalize="sentences"
        multiline
      />
    </>
  );
}
