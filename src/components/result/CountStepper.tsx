import { StyleSheet, View } from 'react-native';

import type { LabeledValue } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';
import { useServices } from '@/providers/ServicesProvider';

import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';

interface CountStepperProps {
  count: LabeledValue;
  /** A missing handler disables its button. */
  onRemove?: () => void;
  onAdd?: () => void;
}

export function CountStepper({ count, onRemove, onAdd }: CountStepperProps) {
  const { haptics } = useServices();

  const getButtonProps = (onStep?: () => void) =>
    ({
      variant: 'card',
      shape: 'square',
      isDisabled: !onStep,
      onPress: () => {
        haptics.playStep();
        onStep?.();
      },
    }) as const;

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        accessibilityLabel="Remove a baluster"
        {...getButtonProps(onRemove)}
      />
      <Figure {...count} isAccented isCentered />
      <IconButton icon="add" accessibilityLabel="Add a baluster" {...getButtonProps(onAdd)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs + 2,
  },
});
