import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { useSectionUsages } from '@/hooks/useSectionUsages';
import type { CatalogReference } from '@/lib/jobs/types';
import { RECORD_NOUNS } from '@/lib/messages/describeStorageError';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { LoadingState, ReadErrorState } from '../ui/QueryStates';
import { UsageRow } from './UsageRow';

/** Every section that blocks the deletion of a custom style or rule. Virtualized. */
export function UsageList({ name, ...reference }: CatalogReference & { name: string }) {
  const goBack = useGoBack();
  const { data: usages, isPending, isError, refetch } = useSectionUsages(reference);
  if (isPending) return <LoadingState />;
  if (isError) return <ReadErrorState onRetry={refetch} />;

  if (usages.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.fullHeight]}>
        <EmptyState
          icon="checkmark"
          title="No sections use it"
          message={`You can delete “${name}”.`}
        >
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollView>
    );
  }

  const usageText = formatCount(usages.length, 'section uses', 'sections use');
  const instruction = `Open a section to give it another ${RECORD_NOUNS[reference.recordType]}.`;
  return (
    <FlashList
      data={usages}
      keyExtractor={(usage) => usage.sectionId}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.notice}>
          <Notice tone="warning">{`“${name}” cannot be deleted while ${usageText} it. ${instruction}`}</Notice>
        </View>
      }
      renderItem={({ item }) => (
        <Card isPadded={false} style={styles.card}>
          <UsageRow usage={item} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  fullHeight: { flexGrow: 1 },
  notice: { paddingVertical: SPACING.xs },
  card: { marginTop: SPACING.sm },
});
