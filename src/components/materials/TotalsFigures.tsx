import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { MaterialsDescription } from '@/lib/messages/describeMaterials';
import { SPACING } from '@/lib/theme/metrics';

import { Figure } from '../ui/Figure';

/** Content width per character, at normal text size, below which the figures overflow a line. */
const MIN_WIDTH_PER_CHARACTER = 25;

export function TotalsFigures({ totals }: Pick<MaterialsDescription, 'totals'>) {
  const { isCompact, contentWidth, textScale } = useContentSize();
  const characterCount = totals.map(({ value }) => value).join('').length;
  const isGrid = isCompact || contentWidth / textScale < characterCount * MIN_WIDTH_PER_CHARACTER;

  return (
    <View style={styles.figures}>
      {totals.map((total, index) => (
        <View
          key={total.label}
          style={isGrid && (index % 2 === 0 ? styles.leftCell : styles.rightCell)}
        >
          <Figure {...total} isAccented={index === 0} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  leftCell: { minWidth: '38%', maxWidth: '100%' },
  // Wider, for the label of the linear length.
  rightCell: { minWidth: '56%', maxWidth: '100%' },
});
