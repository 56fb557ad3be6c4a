import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function FailureBanner({ reason }: { reason: string }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="close-circle" color="onFail" />
      <Text variant="badge" color="onFail">
        FAIL
      </Text>
      <Text variant="detailStrong" color="onFail" style={styles.reason}>
        {reason}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: colors.fail,
  },
  reason: { flexShrink: 1, marginLeft: SPACING.xs },
}));
