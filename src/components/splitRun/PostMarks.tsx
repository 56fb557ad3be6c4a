import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import { describeSplit, REMEASURE_ADVICE } from '@/lib/messages/describeSplit';
import type { MarkedSplit } from '@/lib/split/planSplit';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { MarkGrid } from '../result/MarkGrid';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function PostMarks({ split }: { split: MarkedSplit }) {
  const { postMarks, originLabel, stepNotice } = describeSplit(split, useSettings());
  return (
    <View style={styles.container}>
      <View>
        <Text role="heading" variant="heading">
          Post marks
        </Text>
        <Text variant="detail" color="mutedText">{`To each post’s center, ${originLabel}`}</Text>
      </View>
      {stepNotice !== null && <Notice tone="info">{stepNotice}</Notice>}
      <MarkGrid marks={postMarks.map((text) => ({ text, detail: null }))} />
      <Notice tone="info">
        {`These marks are saved in the section’s notes. ${REMEASURE_ADVICE}`}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: BLOCK_GAP, marginTop: SPACING.md } });
