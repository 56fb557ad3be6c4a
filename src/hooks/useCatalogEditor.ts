import { type Href, useRouter } from 'expo-router';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type ResolverResult,
  useForm,
} from 'react-hook-form';

import type { EntryEvaluation } from '@/lib/draft/validateEntry';

import { useDialogs } from './useDialogs';
import { useDiscardGuard } from './useDiscardGuard';
import { useGoBack } from './useGoBack';
import { type EntryOperations, useSaveCatalogEntry } from './useSaveCatalogEntry';

/** What differs between the style editor and the rule editor. */
export interface EditorDefinition<Draft, Fields> extends EntryOperations<Fields> {
  evaluateDraft: (draft: Draft) => EntryEvaluation<Fields>;
  getEntryHref: (id: string) => Href;
}

function toResolverResult<Draft extends FieldValues, Fields>({
  fields,
  errors,
}: EntryEvaluation<Fields>): ResolverResult<Draft, Fields> {
  const entries = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return entries.length === 0
    ? { values: fields, errors: {} }
    : { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Draft> };
}

/** The form of a custom style or rule. Without `entryId` it creates an entry and then opens it. */
export function useCatalogEditor<Draft extends FieldValues, Fields extends { name: string }>(
  definition: EditorDefinition<Draft, Fields>,
  initialDraft: DefaultValues<Draft>,
  entryId: string | undefined,
) {
  const router = useRouter();
  const goBack = useGoBack();
  const { showToast } = useDialogs();
  const saveEntry = useSaveCatalogEntry(definition, entryId);
  const { control, handleSubmit, formState } = useForm<Draft, unknown, Fields>({
    defaultValues: initialDraft,
    mode: 'onChange',
    resolver: (draft) => toResolverResult(definition.evaluateDraft(draft)),
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  async function saveAndClose(fields: Fields) {
    const result = await saveEntry(fields);
    if (!result.ok) return;
    releaseGuard();
    if (entryId === undefined) router.replace(definition.getEntryHref(result.value));
    else goBack();
    showToast(`Saved “${fields.name.trim()}”`);
  }

  return {
    control,
    isSaving: formState.isSubmitting,
    submitForm: () => handleSubmit(saveAndClose)(),
  };
}
