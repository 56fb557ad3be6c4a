import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { SPACING } from '@/lib/theme/metrics';

import { type Segment, SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

interface SegmentedRowProps<Value> {
  title: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const TITLE_WIDTH = 72;
const CONTROL_WIDTH = 160;

/** The control wraps below its title when the phone is narrow or the text is large. */
export function SegmentedRow<Value>({ title, ...props }: SegmentedRowProps<Value>) {
  const { textScale } = useContentSize();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={[styles.cell, { flexBasis: TITLE_WIDTH * textScale }]}>
        {title}
      </Text>
      <SegmentedControl
        accessibilityLabel={title}
        style={[styles.cell, { flexBasis: CONTROL_WIDTH * textScale }]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
