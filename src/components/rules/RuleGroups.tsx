import { useRouter } from 'expo-router';

import { useCatalog } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import type { CodeRule } from '@/lib/catalog/types';
import { summarizeRule } from '@/lib/messages/describeRule';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function RuleGroups({ onCreate }: { onCreate: () => void }) {
  const router = useRouter();
  const { rules } = useCatalog();
  const { units, defaultCodeRuleId } = useSettings();
  const customRules = rules.filter((rule) => !rule.builtIn);

  function renderRow(rule: CodeRule) {
    const isDefault = rule.id === defaultCodeRuleId;
    return (
      <ListRow
        key={rule.id}
        icon={isDefault ? 'shield-checkmark' : 'shield-outline'}
        title={rule.name}
        detail={`${summarizeRule(rule, units)}\n${rule.citation}${isDefault ? ' · Your default' : ''}`}
        onPress={() =>
          router.navigate({ pathname: '/rules/[ruleId]', params: { ruleId: rule.id } })
        }
      />
    );
  }

  return (
    <>
      <ListGroup title="Custom rules">
        {customRules.map(renderRow)}
        {customRules.length === 0 && (
          <ListRow
            icon="add"
            title="Add a custom rule"
            detail="For a local amendment or a client’s spec"
            onPress={onCreate}
          />
        )}
      </ListGroup>
      <ListGroup title="Built-in rules">
        {rules.filter((rule) => rule.builtIn).map(renderRow)}
      </ListGroup>
    </>
  );
}
