import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Figure } from '../ui/Figure';
import { Text } from '../ui/Text';

interface ContentsCardProps {
  label: string;
  headline: string;
  note?: string;
  counts: { projectCount: number; sectionCount: number };
  countsLabel: string;
}

/** A backup's date over the size of a job book. */
export function ContentsCard({ label, headline, note, counts, countsLabel }: ContentsCardProps) {
  return (
    <Card variant="result" style={styles.card}>
      <View accessible>
        <Text variant="label" color="cardMutedText">
          {label}
        </Text>
        <Text variant="figureLarge" color="cardAccent">
          {headline}
        </Text>
        {note !== undefined && (
          <Text variant="detail" color="cardText">
            {note}
          </Text>
        )}
      </View>
      <Divider color="cardBorder" />
      <View>
        <Text variant="label" color="cardMutedText">
          {countsLabel}
        </Text>
        <View style={styles.figures}>
          <Figure label="Projects" value={String(counts.projectCount)} />
          <Figure label="Sections" value={String(counts.sectionCount)} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2 * SPACING.xl,
    rowGap: SPACING.sm,
  },
});
