import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { BLOCK_GAP, RADIUS, SPACING } from '@/lib/theme/metrics';

import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from '../ui/buttonVariants';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface MarkingAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface MarkingButtonsProps {
  secondary: MarkingAction;
  primary: MarkingAction;
  /** By default the primary button is twice as wide. */
  hasEqualWidths?: boolean;
}

/** The touch targets are sized for work gloves. */
export function MarkingButtons({
  secondary,
  primary,
  hasEqualWidths = false,
}: MarkingButtonsProps) {
  const { isShort } = useContentSize();
  return (
    <View style={[styles.row, isShort && styles.shortRow]}>
      <MarkingButton variant="secondary" flex={1} {...secondary} />
      <MarkingButton variant="primary" flex={hasEqualWidths ? 1 : 2} {...primary} />
    </View>
  );
}

function MarkingButton({
  variant,
  flex,
  label,
  onPress,
  isDisabled,
}: MarkingAction & { variant: ButtonVariant; flex: number }) {
  const variantStyle = useButtonVariantStyles()[variant];
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, { flex }]}
    >
      <Text
        variant="key"
        color={BUTTON_CONTENT_COLORS[variant]}
        align="center"
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 128, flexDirection: 'row', gap: BLOCK_GAP },
  shortRow: { minHeight: 88 },
  button: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.result,
  },
});
