import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/hooks/useSettings';
import type { RunSplit, SplitInput } from '@/lib/layout/splitRun';
import { describeSplit } from '@/lib/messages/describeSplit';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { MarkGrid } from '../result/MarkGrid';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function PostMarks({ input, split }: { input: SplitInput; split: RunSplit }) {
  const { postMarks, originLabel } = describeSplit(input, split, useSettings());
  return (
    <View style={styles.container}>
      <View>
        <Text role="heading" variant="heading">
          Post marks
        </Text>
        <Text variant="detail" color="mutedText">{`To each post’s center, ${originLabel}`}</Text>
      </View>
      <MarkGrid marks={postMarks.map((text) => ({ text, detail: null }))} />
      <Notice tone="info">
        These marks are saved in the section’s notes. Measure each bay again once the posts are set.
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: BLOCK_GAP, marginTop: SPACING.md } });
