import { useDeleteCatalogEntry } from '@/hooks/useDeleteCatalogEntry';
import type { CatalogReference } from '@/lib/jobs/types';
import { RECORD_NOUNS } from '@/lib/messages/describeStorageError';

import { ListRow } from '../ui/ListRow';

interface DeleteEntryRowProps extends CatalogReference {
  name: string;
  /** Starts the confirmation's message. */
  consequence: string;
}

export function DeleteEntryRow({ name, consequence, ...reference }: DeleteEntryRowProps) {
  const deleteEntry = useDeleteCatalogEntry(reference);
  return (
    <ListRow
      icon="trash-outline"
      title={`Delete this ${RECORD_NOUNS[reference.recordType]}`}
      trailing={null}
      isDestructive
      onPress={() => deleteEntry(name, consequence)}
    />
  );
}
