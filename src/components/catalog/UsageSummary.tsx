import { useRouter } from 'expo-router';

import { useSectionUsages } from '@/hooks/useSectionUsages';
import type { CatalogReference } from '@/lib/jobs/types';
import { formatCount } from '@/lib/messages/formatCount';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ReadErrorState } from '../ui/QueryStates';
import { UsageRow } from './UsageRow';

const MAX_ROW_COUNT = 3;

/** The first sections that use a custom style or rule, and a link to the full list. */
export function UsageSummary({ recordType, id }: CatalogReference) {
  const router = useRouter();
  const { data: usages, isError, refetch } = useSectionUsages({ recordType, id });
  if (isError) return <ReadErrorState onRetry={refetch} />;
  if (!usages?.length) return null;

  const sections = formatCount(usages.length, 'section');
  return (
    <ListGroup title={`Used by ${sections}`}>
      {usages.slice(0, MAX_ROW_COUNT).map((usage) => (
        <UsageRow key={usage.sectionId} usage={usage} />
      ))}
      {usages.length > MAX_ROW_COUNT && (
        <ListRow
          icon="list"
          title={`Show all ${sections}`}
          onPress={() => router.navigate({ pathname: '/usage', params: { recordType, id } })}
        />
      )}
    </ListGroup>
  );
}
