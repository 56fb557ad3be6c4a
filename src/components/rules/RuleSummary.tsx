import { type Control, useWatch } from 'react-hook-form';

import { useSettings } from '@/hooks/useSettings';
import { evaluateRuleDraft, type RuleDraft } from '@/lib/draft/ruleDraft';
import type { RuleFields } from '@/lib/jobs/types';
import { summarizeRule } from '@/lib/messages/describeRule';
import { describeLooseLimit } from '@/lib/messages/describeRuleSource';

import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** The rule as typed, for the bar above the keypad. */
export function RuleSummary({ control }: { control: Control<RuleDraft, unknown, RuleFields> }) {
  const { units } = useSettings();
  const { fields, errors } = useWatch({ control, compute: evaluateRuleDraft });

  if (errors.maxOpeningMm !== undefined) {
    return (
      <Text variant="detailMedium" color="cardMutedText">
        Enter the maximum opening
      </Text>
    );
  }
  // The keypad covers the form's own warning, and leaves Save in reach.
  if (describeLooseLimit(fields.maxOpeningMm, units) !== null) {
    return (
      <Notice tone="warning" isOnCard>
        Wider than any built-in rule
      </Notice>
    );
  }
  return (
    <Text variant="detailMedium" color="cardText">
      {summarizeRule(fields, units)}
    </Text>
  );
}
