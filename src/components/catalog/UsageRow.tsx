import { useRouter } from 'expo-router';

import type { SectionUsage } from '@/lib/jobs/types';

import { ListRow } from '../ui/ListRow';

export function UsageRow({ usage: { sectionId, label, projectName } }: { usage: SectionUsage }) {
  const router = useRouter();
  return (
    <ListRow
      icon="book-outline"
      title={label}
      detail={projectName}
      onPress={() => router.navigate({ pathname: '/sections/[sectionId]', params: { sectionId } })}
    />
  );
}
