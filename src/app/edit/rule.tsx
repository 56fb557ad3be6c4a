import { useLocalSearchParams } from 'expo-router';

import { RuleEditor } from '@/components/rules/RuleEditor';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';
import { createRuleCopyDraft, createRuleDraft, EMPTY_RULE_DRAFT } from '@/lib/draft/ruleDraft';

/** Edits `ruleId`, copies `sourceId`, or starts empty. */
export default function RuleEditorScreen() {
  const { ruleId, sourceId } = useLocalSearchParams<{ ruleId?: string; sourceId?: string }>();
  const id = ruleId ?? sourceId;

  if (id === undefined) return <RuleEditor initialDraft={EMPTY_RULE_DRAFT} />;
  return <PrefilledEditor id={id} isCopy={ruleId === undefined} />;
}

function PrefilledEditor({ id, isCopy }: { id: string; isCopy: boolean }) {
  return (
    <QueryScreen query={useCatalogEntry('rules', id)} recordName="Code rule" presentation="modal">
      {(rule) =>
        isCopy ? (
          <RuleEditor initialDraft={createRuleCopyDraft(rule)} />
        ) : (
          <RuleEditor initialDraft={createRuleDraft(rule)} ruleId={id} />
        )
      }
    </QueryScreen>
  );
}
