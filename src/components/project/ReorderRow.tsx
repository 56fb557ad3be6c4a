import { Pressable, StyleSheet, View } from 'react-native';
import {
  type ReorderableListReorderEvent,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { useContentSize } from '@/hooks/useContentSize';
import { useSectionLayout } from '@/hooks/useSectionLayout';
import { useSettings } from '@/hooks/useSettings';
import type { SavedSection } from '@/lib/jobs/types';
import { describeRun } from '@/lib/messages/describeRun';
import { SPACING } from '@/lib/theme/metrics';
import { useServices } from '@/providers/ServicesProvider';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DragHandle } from './DragHandle';

interface ReorderRowProps {
  section: SavedSection;
  index: number;
  isLast: boolean;
  onMove: (event: ReorderableListReorderEvent) => void;
}

export function ReorderRow({ section, index, isLast, onMove }: ReorderRowProps) {
  const { haptics } = useServices();
  const format = useSettings();
  const { isCompact } = useContentSize();
  const layout = useSectionLayout(section);
  const activateDrag = useReorderableDrag();

  function startDrag() {
    haptics.playStep();
    activateDrag();
  }

  // Screen readers use the two buttons, so neither drag target is an accessibility element.
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={startDrag} style={styles.cell}>
      <Card isPadded={false} style={styles.row}>
        <DragHandle onDragStart={startDrag} />
        <View accessible style={styles.text}>
          <Text variant={isCompact ? 'detailStrong' : 'bodyStrong'} numberOfLines={2}>
            {section.label}
          </Text>
          {layout && (
            <Text variant="detail" color="mutedText">
              {describeRun(layout, format)}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            accessibilityLabel={`Move ${section.label} up`}
            isDisabled={index === 0}
            onPress={() => onMove({ from: index, to: index - 1 })}
          />
          <IconButton
            icon="arrow-down"
            accessibilityLabel={`Move ${section.label} down`}
            isDisabled={isLast}
            onPress={() => onMove({ from: index, to: index + 1 })}
          />
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.md },
});
