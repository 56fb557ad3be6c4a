import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { MarkDescription } from '@/lib/messages/types';

import { LengthText } from '../ui/LengthText';
import { Text } from '../ui/Text';

export function AdjacentMarks({ marks, index }: { marks: MarkDescription[]; index: number }) {
  return (
    <View style={styles.row}>
      <AdjacentMark label="Previous" text={marks[index - 1]?.text ?? 'Start'} />
      <AdjacentMark label="Next" text={marks[index + 1]?.text ?? 'End'} align="right" />
    </View>
  );
}

function AdjacentMark({ label, text, align }: { label: string; text: string; align?: 'right' }) {
  const { isShort } = useContentSize();
  return (
    <View accessible aria-label={`${label}: ${text}`}>
      <Text variant="label" color="mutedText" align={align}>
        {label}
      </Text>
      <LengthText variant={isShort ? 'heading' : 'figure'} align={align}>
        {text}
      </LengthText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
