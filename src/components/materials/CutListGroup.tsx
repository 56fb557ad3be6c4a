import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { LengthText } from '../ui/LengthText';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

interface CutListGroupProps {
  title: string;
  /** Follows each length, and names the dimension that it measures. */
  dimension: 'long' | 'wide';
  rows: { length: string; quantity: string }[];
}

export function CutListGroup({ title, dimension, rows }: CutListGroupProps) {
  if (rows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {rows.map(({ length, quantity }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${length} ${dimension}: ${quantity}`}
          style={styles.row}
        >
          <LengthText variant="heading">{length}</LengthText>
          <Text variant="detail" color="mutedText" style={styles.dimension}>
            {dimension}
          </Text>
          <Text variant="bodyStrong">{quantity}</Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  dimension: { flexGrow: 1 },
});
