import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useServices } from '@/providers/ServicesProvider';

import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const TRACK_INSET = 3;

export const SegmentedControl = memoizeControl(function SegmentedControl<Value>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    haptics.playStep();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isSelected ? 'segmentSelected' : 'segment'}
                color={isSelected ? 'text' : 'mutedText'}
                align="center"
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, minTouchSize, outlineWidth }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: colors.sunken },
  segment: { flex: 1, minHeight: minTouchSize, padding: TRACK_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - TRACK_INSET,
    borderWidth: outlineWidth,
    borderColor: colors.sunken,
  },
  selectedThumb: {
    backgroundColor: colors.raised,
    borderColor: colors.border,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
