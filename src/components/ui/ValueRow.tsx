import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isOnCard?: boolean;
}

/** A label with its value at the far end. The value drops to its own line when both do not fit. */
export const ValueRow = memo(function ValueRow({ label, value, isOnCard = false }: ValueRowProps) {
  return (
    <View accessible style={[styles.row, !isOnCard && styles.padded]}>
      <Text variant="detail" color={isOnCard ? 'cardMutedText' : 'mutedText'} style={styles.text}>
        {label}
      </Text>
      <Text variant="detailStrong" color={isOnCard ? 'cardText' : 'text'} style={styles.text}>
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  padded: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
});
