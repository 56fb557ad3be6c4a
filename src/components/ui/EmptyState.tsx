import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { BLOCK_GAP, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
}

/** Fills a screen or a list that has nothing to show. The children are its buttons. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} />
        </View>
      )}
      <Text role="heading" variant="figure" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="mutedText" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typeScale }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: 20, borderRadius: RADIUS.round, backgroundColor: colors.sunken },
  title: { marginTop: SPACING.md, alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 300 * typeScale },
  actions: { minWidth: 190, maxWidth: '100%', gap: BLOCK_GAP, marginTop: SPACING.md },
}));
