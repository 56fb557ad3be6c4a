import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { useGoBack } from '@/hooks/useGoBack';
import { SPACING } from '@/lib/theme/metrics';

import { IconButton } from './IconButton';
import { Text } from './Text';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** A tab has no exit button, and a large title. */
  exit?: keyof typeof EXIT_BUTTONS;
}

/** The children are the actions at the far end. */
export function ScreenHeader({ title, exit, children }: PropsWithChildren<ScreenHeaderProps>) {
  const styles = useStyles();
  const goBack = useGoBack();
  const tabTitleVariant = useContentSize().isCompact ? 'titleCompact' : 'title';

  return (
    <View style={styles.header}>
      {exit && <IconButton {...EXIT_BUTTONS[exit]} onPress={goBack} />}
      <View style={[styles.title, exit && styles.titleAfterButton]}>
        {title !== undefined && (
          <Text role="heading" variant={exit ? 'heading' : tabTitleVariant} numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  header: {
    minHeight: minTouchSize + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  titleAfterButton: { paddingLeft: SPACING.xs },
}));
