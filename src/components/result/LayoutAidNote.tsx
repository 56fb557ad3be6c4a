import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from '../ui/Text';

export function LayoutAidNote() {
  return (
    <Text variant="label" color="mutedText" align="center" style={styles.note}>
      {
        'A layout aid that checks baluster openings only.\nVerify on site and against your local code.'
      }
    </Text>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.sm } });
