import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface CardProps extends ViewProps {
  /** `result` is the ink card; its text takes the `card…` colour roles. */
  variant?: 'surface' | 'result';
  isPadded?: boolean;
}

export function Card({ variant = 'surface', isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles[variant], isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors, borderWidth, outlineWidth }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  result: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: outlineWidth,
    borderRadius: RADIUS.result,
  },
  padded: { padding: SPACING.lg },
}));
