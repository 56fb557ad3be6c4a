import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

export function RestoreProgress({ percent }: { percent: number }) {
  const styles = useStyles();
  return (
    <EmptyState
      icon="archive-outline"
      title="Restoring your job book"
      message="Keep Evenrail open until this finishes."
    >
      <View
        accessible
        role="progressbar"
        aria-label="Restoring"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text variant="heading" align="center">{`${percent}%`}</Text>
      </View>
    </EmptyState>
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  progress: { width: 260, gap: SPACING.sm },
  track: {
    height: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
