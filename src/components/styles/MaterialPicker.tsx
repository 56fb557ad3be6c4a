import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { type Material, MATERIALS } from '@/lib/catalog/types';
import { MATERIAL_LABELS } from '@/lib/messages/describeStyle';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon } from '../ui/Icon';
import { GroupTitle } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MaterialPickerProps {
  value: Material;
  onChange: (material: Material) => void;
}

const MARKER_SIZE = 16;

export function MaterialPicker({ value, onChange }: MaterialPickerProps) {
  const styles = useStyles();
  const { materials } = useTheme().drawing.surface;

  return (
    <View>
      <GroupTitle>Material</GroupTitle>
      <View role="radiogroup" aria-label="Material" style={styles.chips}>
        {MATERIALS.map((material) => {
          const isSelected = material === value;
          return (
            <Touchable
              key={material}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(material)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <View
                style={[styles.marker, !isSelected && { backgroundColor: materials[material] }]}
              >
                {isSelected && <Icon name="checkmark" size={MARKER_SIZE} color="background" />}
              </View>
              <Text variant="segment" color={isSelected ? 'background' : 'text'}>
                {MATERIAL_LABELS[material]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth, minTouchSize, typeScale }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    // At most four chips a row, so that a tablet does not leave the last one on a row of its own.
    minWidth: '20%',
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  marker: {
    width: Math.round(MARKER_SIZE * typeScale),
    height: Math.round(MARKER_SIZE * typeScale),
    borderRadius: RADIUS.round,
  },
}));
