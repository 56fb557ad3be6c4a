import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { LabeledValue } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Figure } from '../ui/Figure';

const MAX_SHORT_VALUE_LENGTH = 6;

/** A result card with a drawing, which is the child, over figures. The first one is accented. */
export function FigureCard({ figures, children }: PropsWithChildren<{ figures: LabeledValue[] }>) {
  const { isCompact } = useContentSize();
  const fitsThreeColumns =
    !isCompact &&
    figures.length === 3 &&
    figures.every(({ value }) => value.length <= MAX_SHORT_VALUE_LENGTH);
  const columnStyle = fitsThreeColumns ? styles.third : styles.half;
  return (
    <Card variant="result" style={styles.card}>
      {children}
      <Divider color="cardBorder" />
      <View style={styles.figures}>
        {figures.map((figure, index) => (
          <View key={figure.label} style={[styles.cell, columnStyle]}>
            <Figure {...figure} isAccented={index === 0} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { maxWidth: '100%', paddingRight: SPACING.md },
  half: { minWidth: '50%' },
  third: { minWidth: '33%' },
});
