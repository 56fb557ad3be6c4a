import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { SPACING } from '@/lib/theme/metrics';

import { Text } from '../ui/Text';

interface ResultHeadlineProps {
  badge: ReactNode;
  title: string;
  detail: string;
}

const MIN_TEXT_WIDTH = 140;

export function ResultHeadline({ badge, title, detail }: ResultHeadlineProps) {
  const { textScale } = useContentSize();
  return (
    <View accessible style={styles.row}>
      {badge}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
        <Text variant="bodyStrong" color="cardText">
          {title}
        </Text>
        <Text variant="label" color="cardMutedText">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
