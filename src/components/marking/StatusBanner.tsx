import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import type { Marking } from '@/lib/messages/describeMarking';
import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Shows a FAIL, or what qualifies a PASS. An unqualified PASS has no banner. */
export function StatusBanner({ marking: { failureReason, passCaveat } }: { marking: Marking }) {
  const styles = useStyles();

  if (failureReason !== null) {
    return (
      <View accessible role="alert" style={[styles.banner, styles.failure]}>
        <Icon name="close-circle" color="onFail" />
        <Text variant="badge" color="onFail">
          FAIL
        </Text>
        <Text variant="detailStrong" color="onFail" style={styles.message}>
          {failureReason}
        </Text>
      </View>
    );
  }
  if (passCaveat === null) return null;
  return (
    <View style={[styles.banner, styles.caveat]}>
      <Icon name="alert-circle" size={18} color="warningText" />
      <Text variant="detailStrong" color="warningText" style={styles.message}>
        {passCaveat}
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
  },
  failure: { backgroundColor: colors.fail },
  caveat: { backgroundColor: colors.warningTint },
  message: { flexShrink: 1, marginLeft: SPACING.xs },
}));
