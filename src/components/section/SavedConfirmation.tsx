import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A toast for the bar above the keypad, where it cannot cover the active field. */
export function SavedConfirmation({ label }: { label: string }) {
  const text = `Saved “${label}”`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <View style={styles.row}>
      <Icon name="checkmark-circle" color="pass" />
      <Text variant="bodyStrong" color="cardText" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
