import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { BLOCK_GAP } from '@/lib/theme/metrics';

interface FieldRowProps {
  /** The width that each child needs at normal text size. Equal widths by default. */
  minWidths?: number[];
}

const DEFAULT_MIN_WIDTH = 124;

/** Fields or buttons side by side, wrapping when the phone is narrow or the text is large. */
export function FieldRow({ minWidths = [], children }: PropsWithChildren<FieldRowProps>) {
  const { textScale } = useContentSize();
  const cells = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {cells.map((cell, index) => {
        const flexBasis = (minWidths[index] ?? DEFAULT_MIN_WIDTH) * textScale;
        return (
          <View key={cell.key} style={[styles.cell, { flexBasis }]}>
            {cell}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: BLOCK_GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
