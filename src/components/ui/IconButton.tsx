import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/theme/metrics';

import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  shape?: 'round' | 'square';
  isDisabled?: boolean;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  shape = 'round',
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const variantStyle = useButtonVariantStyles()[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], variantStyle]}
    >
      <Icon name={icon} size={22} color={BUTTON_CONTENT_COLORS[variant]} />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ minTouchSize }) => ({
  button: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADIUS.round },
  square: { borderRadius: RADIUS.field },
}));
