import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { ExportChoices } from '@/hooks/useExportChoices';
import type { SavedSection } from '@/lib/jobs/types';
import { SPACING } from '@/lib/theme/metrics';

import { GroupTitle } from '../ui/ListGroup';
import { TextButton } from '../ui/TextButton';
import { PacketSettings } from './PacketSettings';
import { SectionCheckRow } from './SectionCheckRow';

interface ExportOptionsProps {
  sections: SavedSection[];
  choices: ExportChoices;
}

export function ExportOptions({ sections, choices }: ExportOptionsProps) {
  const selectedCount = choices.selectedSections.length;
  const header = (
    <>
      <PacketSettings choices={choices} />
      <View style={styles.titleRow}>
        <GroupTitle>{`Sections: ${selectedCount} of ${sections.length}`}</GroupTitle>
        {selectedCount === sections.length ? (
          <TextButton label="Select none" onPress={choices.deselectAllSections} />
        ) : (
          <TextButton label="Select all" onPress={choices.selectAllSections} />
        )}
      </View>
    </>
  );

  return (
    <FlashList
      data={sections}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <SectionCheckRow
            section={item}
            isSelected={!choices.excludedIds.has(item.id)}
            onToggle={choices.toggleSection}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  item: { paddingBottom: SPACING.sm },
});
