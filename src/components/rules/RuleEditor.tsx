import { useWatch } from 'react-hook-form';

import { type EditorDefinition, useCatalogEditor } from '@/hooks/useCatalogEditor';
import { useSettings } from '@/hooks/useSettings';
import { createRule, previewRuleEdit, updateRule } from '@/lib/database/customRules';
import { evaluateRuleDraft, type RuleDraft } from '@/lib/draft/ruleDraft';
import type { RuleFields } from '@/lib/jobs/types';
import { summarizeRule } from '@/lib/messages/describeRule';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { RuleFormFields } from './RuleFormFields';

const RULE_EDITOR: EditorDefinition<RuleDraft, RuleFields> = {
  evaluateDraft: evaluateRuleDraft,
  createEntry: createRule,
  previewEdit: previewRuleEdit,
  updateEntry: updateRule,
  getEntryHref: (ruleId) => ({ pathname: '/rules/[ruleId]', params: { ruleId } }),
};

interface RuleEditorProps {
  initialDraft: RuleDraft;
  /** Undefined creates a rule. */
  ruleId?: string;
}

export function RuleEditor({ initialDraft, ruleId }: RuleEditorProps) {
  const { units } = useSettings();
  const { control, isSaving, submitForm } = useCatalogEditor(RULE_EDITOR, initialDraft, ruleId);
  const { fields, errors } = useWatch({ control, compute: evaluateRuleDraft });
  const hasLimit = errors.maxOpeningMm === undefined;

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title={ruleId ? 'Edit code rule' : 'New code rule'} />}
      footer={<Button label="Save rule" isBusy={isSaving} onPress={submitForm} />}
      keypadSummary={
        <Text variant="detailMedium" color={hasLimit ? 'cardText' : 'cardMutedText'}>
          {hasLimit ? summarizeRule(fields, units) : 'Enter the maximum opening'}
        </Text>
      }
    >
      <RuleFormFields control={control} />
    </Screen>
  );
}
