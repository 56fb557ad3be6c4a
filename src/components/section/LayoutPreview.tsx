import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { buildElevation } from '@/lib/drawing/buildElevation';
import { describePassCaveat } from '@/lib/messages/describePassCaveat';
import { describeRun } from '@/lib/messages/describeRun';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { DrawingView } from '../ui/DrawingView';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

const THUMBNAIL_WIDTH = 72;

/** A layout in brief, for a screen that is about to save it. */
export function LayoutPreview({ layout }: { layout: EvaluatedLayout }) {
  const format = useSettings();
  const { result, style } = layout;
  const caveat = describePassCaveat(layout, format);
  const drawing = buildElevation(layout, { width: THUMBNAIL_WIDTH, format, variant: 'thumbnail' });

  return (
    <Card variant="result" accessible style={styles.card}>
      <DrawingView drawing={drawing} background="card" material={style?.material} />
      <View style={styles.text}>
        <View style={styles.headline}>
          <Text variant="heading" color="cardText">
            {formatCount(result.balusterCount, 'baluster')}
          </Text>
          <StatusBadge status={result.status} variant="small" />
        </View>
        <Text variant="detail" color="cardMutedText">
          {`${describeRun(layout, format)} · ${style?.name ?? 'Custom width'}`}
        </Text>
        {caveat !== null && (
          <Text variant="label" color="cardAccent">
            {caveat}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
