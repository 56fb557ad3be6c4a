import { StyleSheet, View } from 'react-native';

import type { SectionFields } from '@/lib/jobs/types';
import { SPACING } from '@/lib/theme/metrics';

import { Text } from '../ui/Text';

/** The quantity is a separate element, so that a long label cannot truncate it. */
export function SectionTitle({ section: { label, quantity } }: { section: SectionFields }) {
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {quantity > 1 && <Text variant="detailMedium" color="mutedText">{`×\u00A0${quantity}`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
