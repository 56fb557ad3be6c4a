import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** Defaults to the label. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `pill` fits a header. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizeControl(function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const shapeStyle = useShapeStyles()[shape];
  const variantStyle = useButtonVariantStyles()[variant];
  const color = BUTTON_CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, shapeStyle, variantStyle, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={shape === 'pill' ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});

const useShapeStyles = createStylesHook(({ minTouchSize }) => ({
  block: { minHeight: minTouchSize + SPACING.sm, borderRadius: RADIUS.card },
  pill: { minHeight: minTouchSize, borderRadius: RADIUS.round },
}));
