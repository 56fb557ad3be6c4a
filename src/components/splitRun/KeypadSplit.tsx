import { useSettings } from '@/hooks/useSettings';
import { describePending } from '@/lib/draft/describePending';
import { describeSplit } from '@/lib/messages/describeSplit';
import type { SplitPlan } from '@/lib/split/planSplit';

import { Text } from '../ui/Text';

/** The live split in the bar above the keypad. */
export function KeypadSplit({ evaluation }: Pick<SplitPlan, 'evaluation'>) {
  const format = useSettings();
  if (evaluation.state !== 'valid') {
    return <Text color="cardMutedText">{describePending(evaluation)}</Text>;
  }
  return (
    <Text variant="bodyStrong" color="cardText">
      {describeSplit(evaluation, format).summary}
    </Text>
  );
}
