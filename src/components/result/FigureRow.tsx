import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { LabeledValue } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';

import { Figure } from '../ui/Figure';

interface FigureRowProps {
  /** The count, with or without its step buttons. */
  count: ReactNode;
  figures: LabeledValue[];
}

/** Where one line is too narrow, the count takes a line of its own above the figures. */
export function FigureRow({ count, figures }: FigureRowProps) {
  const { isCompact } = useContentSize();
  return (
    <View style={styles.row}>
      <View style={isCompact && styles.fullWidth}>{count}</View>
      <View style={styles.figures}>
        {figures.map((figure, index) => (
          <Figure key={index} {...figure} isCentered={isCompact} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  fullWidth: { width: '100%' },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.sm,
  },
});
