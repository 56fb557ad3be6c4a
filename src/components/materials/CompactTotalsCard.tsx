import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useMaterials } from '@/hooks/useMaterials';
import { SPACING } from '@/lib/theme/metrics';

import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import type { TotalsCardProps } from './TotalsCard';
import { TotalsWarnings } from './TotalsWarnings';

/** Replaces `TotalsCard` where its height would push the sections off the screen. */
export function CompactTotalsCard({ sections, onPress }: TotalsCardProps) {
  const styles = useStyles();
  const { bill, description } = useMaterials(sections);
  const [orderTotal, balusterTotal] = description.totals;

  return (
    <Card variant="result" isPadded={false}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.content}>
        <View style={styles.row}>
          <View style={styles.figures}>
            <Figure {...orderTotal} isAccented />
            <Figure {...balusterTotal} />
          </View>
          <Touchable aria-label="Bill of materials" onPress={onPress} style={styles.button}>
            <Icon name="chevron-forward" color="cardText" />
          </Touchable>
        </View>
        <TotalsWarnings bill={bill} />
      </Pressable>
    </Card>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  button: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
