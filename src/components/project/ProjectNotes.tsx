import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 160;

/** Long notes start collapsed, so that the sections stay within reach. */
export function ProjectNotes({ notes }: { notes: string }) {
  const [isExpanded, setExpanded] = useState(false);
  const isCollapsible =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;

  return (
    <Card style={[styles.card, isCollapsible && styles.collapsibleCard]}>
      <Text role="heading" variant="label" color="mutedText">
        Notes
      </Text>
      {/* Android ignores numberOfLines on selectable text. */}
      <Text
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {notes}
      </Text>
      {isCollapsible && (
        <View style={styles.toggle}>
          <TextButton
            label={isExpanded ? 'Show less' : 'Show all notes'}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
  collapsibleCard: { paddingBottom: 0 },
  toggle: { alignItems: 'flex-start' },
});
