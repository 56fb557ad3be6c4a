import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/lib/layout/results';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';

const STATUS_LOOKS = {
  pass: {
    label: 'PASS',
    icon: 'checkmark-circle',
    solid: { fill: 'pass', content: 'onPass' },
    tint: { fill: 'passTint', content: 'passText' },
  },
  fail: {
    label: 'FAIL',
    icon: 'close-circle',
    solid: { fill: 'fail', content: 'onFail' },
    tint: { fill: 'failTint', content: 'failText' },
  },
  invalid: {
    label: 'CHECK',
    icon: 'alert-circle',
    solid: { fill: 'accent', content: 'onAccent' },
    tint: { fill: 'warningTint', content: 'warningText' },
  },
} as const;

interface StatusBadgeProps {
  status: Status | 'invalid';
  /** `large` and `small` sit on the result card; `tint` sits in a list. */
  variant?: 'large' | 'small' | 'tint';
  /** Replaces the status word, as in "2 FAIL". */
  label?: string;
}

export const StatusBadge = memo(function StatusBadge({
  status,
  variant = 'tint',
  label,
}: StatusBadgeProps) {
  const { colors, outlineWidth } = useTheme();
  const look = STATUS_LOOKS[status];
  const { fill, content } = variant === 'tint' ? look.tint : look.solid;
  const isLarge = variant === 'large';

  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[fill] },
        variant === 'tint' && { borderColor: colors[content], borderWidth: outlineWidth },
      ]}
    >
      <Icon name={look.icon} size={isLarge ? 19 : 15} color={content} />
      <Text variant={isLarge ? 'badge' : 'badgeSmall'} color={content} style={styles.label}>
        {label ?? look.label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.sm,
  },
  large: { gap: 6, paddingHorizontal: 11, paddingVertical: SPACING.sm, borderRadius: RADIUS.tile },
  label: { letterSpacing: 0.4 },
});
