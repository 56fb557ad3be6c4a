import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useMaterials } from '@/hooks/useMaterials';
import type { SectionFields } from '@/lib/jobs/types';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ValueRow } from '../ui/ValueRow';
import { TotalsFigures } from './TotalsFigures';
import { TotalsWarnings } from './TotalsWarnings';

export interface TotalsCardProps {
  sections: SectionFields[];
  onPress: () => void;
}

const MAX_ROW_COUNT = 3;

export function TotalsCard({ sections, onPress }: TotalsCardProps) {
  const styles = useStyles();
  const { bill, description } = useMaterials(sections);
  const omittedCount = description.balusters.length - MAX_ROW_COUNT;

  // The whole card takes taps, while a screen reader reaches each figure and then the button.
  return (
    <Card variant="result" isPadded={false} style={styles.card}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.content}>
        <TotalsFigures totals={description.totals} />
        <View style={styles.rows}>
          <TotalsWarnings bill={bill} />
          {description.balusters.slice(0, MAX_ROW_COUNT).map(({ label, value }, index) => (
            <ValueRow key={index} label={label} value={value} isOnCard />
          ))}
          {omittedCount > 0 && (
            <Text variant="detail" color="cardMutedText">{`and ${omittedCount} more`}</Text>
          )}
        </View>
      </Pressable>
      <Divider color="cardBorder" />
      <Touchable aria-label="Bill of materials" onPress={onPress} style={styles.button}>
        <Text variant="detailStrong" color="cardText">
          Bill of materials
        </Text>
        <Icon name="chevron-forward" size={18} color="cardMutedText" />
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  card: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingVertical: SPACING.md },
  rows: { gap: 6 },
  button: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
