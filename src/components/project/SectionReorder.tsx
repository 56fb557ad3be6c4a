import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import type { ProjectWithSections } from '@/hooks/useProjectWithSections';
import { useWrite } from '@/hooks/useWrite';
import { reorderSections } from '@/lib/database/sectionOrder';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { ReorderRow } from './ReorderRow';

export function SectionReorder({ project, sections }: ProjectWithSections) {
  const goBack = useGoBack();
  const [orderedSections, setOrderedSections] = useState(sections);
  const isEdited = orderedSections.some(({ id }, index) => id !== sections[index]?.id);
  const releaseGuard = useDiscardGuard(isEdited);
  const { runWrite, isPending } = useWrite(reorderSections, { isSingleUse: true });
  // Leaves the left gutter to the iOS back gesture.
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -SPACING.lg }));

  function moveSection({ from, to }: ReorderableListReorderEvent) {
    setOrderedSections(reorderItems(orderedSections, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to ${to + 1} of ${orderedSections.length}`);
  }

  async function saveOrder() {
    const sectionIds = orderedSections.map(({ id }) => id);
    const result = await runWrite(project.id, sectionIds);
    if (!result.ok) return;
    releaseGuard();
    goBack();
  }

  return (
    <Screen
      presentation="stack"
      header={<ScreenHeader exit="back" title="Reorder sections" />}
      footer={
        <Button label="Save order" isBusy={isPending} onPress={isEdited ? saveOrder : goBack} />
      }
      isScrollable={false}
    >
      <Text variant="detail" color="mutedText" style={styles.hint}>
        Drag a handle, or use the arrows.
      </Text>
      <ReorderableList
        data={orderedSections}
        keyExtractor={(section) => section.id}
        renderItem={({ item, index }) => (
          <ReorderRow
            section={item}
            index={index}
            isLast={index === orderedSections.length - 1}
            onMove={moveSection}
          />
        )}
        onReorder={moveSection}
        panGesture={panGesture}
        windowSize={5}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.sm },
});
