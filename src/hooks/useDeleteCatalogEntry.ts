import { useRouter } from 'expo-router';

import { deleteRule } from '@/lib/database/customRules';
import { deleteStyle } from '@/lib/database/customStyles';
import type { CatalogReference } from '@/lib/jobs/types';
import { RECORD_NOUNS } from '@/lib/messages/describeStorageError';

import { useDialogs } from './useDialogs';
import { useGoBack } from './useGoBack';
import { useSectionUsages } from './useSectionUsages';
import { useWrite } from './useWrite';

const DELETE_OPERATIONS = { style: deleteStyle, rule: deleteRule };

/** Deletes a custom style or rule after a confirmation, or opens the sections that block it. */
export function useDeleteCatalogEntry({ recordType, id }: CatalogReference) {
  const router = useRouter();
  const goBack = useGoBack();
  const { requestConfirmation, showToast } = useDialogs();
  const { data: usages = [] } = useSectionUsages({ recordType, id });
  const { runWrite } = useWrite(DELETE_OPERATIONS[recordType], { isSingleUse: true });

  return async function deleteEntry(name: string, consequence: string) {
    if (usages.length > 0) {
      router.navigate({ pathname: '/usage', params: { recordType, id } });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: `${consequence} This cannot be undone.`,
      confirmLabel: `Delete ${RECORD_NOUNS[recordType]}`,
      isDestructive: true,
    });
    if (!isConfirmed || !(await runWrite(id)).ok) return;
    goBack();
    showToast(`Deleted “${name}”`);
  };
}
