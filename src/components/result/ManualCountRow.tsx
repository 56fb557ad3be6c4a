import { StyleSheet, View } from 'react-native';

import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

interface ManualCountRowProps {
  automaticCount: number | null;
  onReset: () => void;
}

export function ManualCountRow({ automaticCount, onReset }: ManualCountRowProps) {
  return (
    <View style={styles.container}>
      <Divider color="cardBorder" />
      <View style={styles.row}>
        <Text variant="detail" color="cardMutedText" style={styles.label}>
          Count set by hand
        </Text>
        <TextButton
          label={automaticCount === null ? 'Reset' : `Reset to ${automaticCount}`}
          color="cardAccent"
          onPress={onReset}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch area already supplies the space below.
  container: { marginBottom: -BLOCK_GAP },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
