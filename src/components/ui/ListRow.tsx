import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const color = isDestructive ? 'failText' : 'text';
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="mutedText" />;

  const content = (
    <>
      {leading}
      {icon && (
        <Tile>
          <Icon name={icon} color={color} />
        </Tile>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="mutedText">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  row: {
    minHeight: minTouchSize + SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
}));
