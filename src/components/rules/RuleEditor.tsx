import { type EditorDefinition, useCatalogEditor } from '@/hooks/useCatalogEditor';
import { createRule, previewRuleEdit, updateRule } from '@/lib/database/customRules';
import { evaluateRuleDraft, type RuleDraft } from '@/lib/draft/ruleDraft';
import type { RuleFields } from '@/lib/jobs/types';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RuleFormFields } from './RuleFormFields';
import { RuleSummary } from './RuleSummary';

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
  const { control, isSaving, submitForm } = useCatalogEditor(RULE_EDITOR, initialDraft, ruleId);

  return (
    <Screen
      presentation="modal"
      header={<ScreenHeader exit="close" title={ruleId ? 'Edit code rule' : 'New code rule'} />}
      footer={<Button label="Save rule" isBusy={isSaving} onPress={submitForm} />}
      keypadSummary={<RuleSummary control={control} />}
    >
      <RuleFormFields control={control} />
    </Screen>
  );
}
