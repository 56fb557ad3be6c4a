import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { memoizeControl } from '../ui/memoizeControl';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwipeButtonsProps {
  isArchived: boolean;
  onToggleArchived: () => void;
  onDelete: () => void;
}

/** Hidden from screen readers, which use the card's accessibility actions. */
export const SwipeButtons = memoizeControl(function SwipeButtons({
  isArchived,
  onToggleArchived,
  onDelete,
}: SwipeButtonsProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.buttons}>
      <Touchable tabIndex={-1} onPress={onToggleArchived} style={styles.button}>
        <Icon name="archive-outline" size={22} />
        <Text variant="tab">{isArchived ? 'Unarchive' : 'Archive'}</Text>
      </Touchable>
      <Touchable tabIndex={-1} onPress={onDelete} style={[styles.button, styles.deleteButton]}>
        <Icon name="trash-outline" size={22} color="onFail" />
        <Text variant="tab" color="onFail">
          Delete
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, outlineWidth, typeScale }) => ({
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.lg },
  button: {
    width: 76 * typeScale,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  deleteButton: { backgroundColor: colors.fail },
}));
