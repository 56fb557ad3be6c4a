import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { describePassCaveat } from '@/lib/messages/describePassCaveat';
import { describeResult } from '@/lib/messages/describeResult';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

/** The status that Save would store, for when the result card has scrolled out of view. */
export function SaveStatus({ layout }: { layout: EvaluatedLayout }) {
  const format = useSettings();
  const { status, balusterCount } = layout.result;
  const detail =
    status === 'fail'
      ? describeResult(layout, format).reason
      : (describePassCaveat(layout, format) ?? formatCount(balusterCount, 'baluster'));

  return (
    <View accessible aria-label={`${status}, ${detail}`} style={styles.row}>
      <StatusBadge status={status} />
      <Text variant="detailStrong" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detail: { flex: 1 },
});
