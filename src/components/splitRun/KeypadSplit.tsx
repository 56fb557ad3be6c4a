import { useSettings } from '@/hooks/useSettings';
import { describePendingSplit, type SplitEvaluation } from '@/lib/draft/evaluateSplitDraft';
import { describeSplit } from '@/lib/messages/describeSplit';

import { Text } from '../ui/Text';

/** The live split in the bar above the keypad. */
export function KeypadSplit({ evaluation }: { evaluation: SplitEvaluation }) {
  const format = useSettings();
  if (evaluation.state !== 'valid') {
    return <Text color="cardMutedText">{describePendingSplit(evaluation)}</Text>;
  }
  return (
    <Text variant="bodyStrong" color="cardText">
      {describeSplit(evaluation.input, evaluation.split, format).summary}
    </Text>
  );
}
