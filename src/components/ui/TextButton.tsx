import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/theme/metrics';
import type { ColorRole } from '@/lib/theme/types';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorRole;
  icon?: IconName;
}

export const TextButton = memoizeControl(function TextButton({
  label,
  onPress,
  color = 'text',
  icon,
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ minTouchSize }) => ({
  button: {
    minHeight: minTouchSize,
    minWidth: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
}));
