import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useSettings } from '@/hooks/useSettings';
import { describePending } from '@/lib/draft/describePending';
import type { DraftEvaluation } from '@/lib/draft/evaluateDraft';
import { describeFigures } from '@/lib/messages/describeFigures';
import { SPACING } from '@/lib/theme/metrics';

import { LengthText } from '../ui/LengthText';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

function getShortLabel(label: string, isCompact: boolean): string {
  return isCompact && label.endsWith(' gap') ? 'gap' : label.toLowerCase();
}

/** The live result in the bar above the keypad. */
export function KeypadResult({ evaluation }: { evaluation: DraftEvaluation }) {
  const format = useSettings();
  const { isCompact } = useContentSize();

  if (evaluation.state !== 'valid') {
    return <Text color="cardMutedText">{describePending(evaluation)}</Text>;
  }

  const { result } = evaluation.layout;
  const { count, figures } = describeFigures(result, format);
  return (
    <View accessible style={styles.row}>
      <StatusBadge status={result.status} variant="small" />
      <View style={styles.figures}>
        {[count, figures[0]].map(({ label, value }, index) => (
          <Text key={index} variant="detail" color="cardText">
            <LengthText variant="heading" color="cardText">
              {value}
            </LengthText>
            {` ${getShortLabel(label, isCompact)}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
