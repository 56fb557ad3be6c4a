import { StyleSheet } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { SPACING } from '@/lib/theme/metrics';

import { Text } from '../ui/Text';

const SENTENCES = [
  'A layout aid that checks baluster openings only.',
  'Verify on site and against your local code.',
];

export function LayoutAidNote() {
  const separator = useContentSize().isCompact ? ' ' : '\n';
  return (
    <Text variant="label" color="mutedText" align="center" style={styles.note}>
      {SENTENCES.join(separator)}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.sm } });
