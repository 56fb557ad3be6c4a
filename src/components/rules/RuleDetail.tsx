import { useRouter } from 'expo-router';

import { useSettings } from '@/hooks/useSettings';
import type { CodeRule } from '@/lib/catalog/types';
import { explainRule } from '@/lib/messages/describeRule';
import {
  describeLooseLimit,
  describeRuleSource,
  VERIFY_EDITION_NOTICE,
} from '@/lib/messages/describeRuleSource';

import { DeleteEntryRow } from '../catalog/DeleteEntryRow';
import { EntryTitle } from '../catalog/EntryTitle';
import { UsageSummary } from '../catalog/UsageSummary';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ParagraphGroup } from './ParagraphGroup';
import { RuleCard } from './RuleCard';

export function RuleDetail({ rule }: { rule: CodeRule }) {
  const router = useRouter();
  const { units, defaultCodeRuleId } = useSettings();
  const { id, name, builtIn } = rule;
  const looseLimitNotice = describeLooseLimit(rule.maxOpeningMm, units);
  const deleteConsequence =
    id === defaultCodeRuleId
      ? 'It is your default, so the built-in rule for your region takes over.'
      : 'If Quick Calc has this rule, it goes back to your default.';

  const openEditor = (params: { ruleId: string } | { sourceId: string }) =>
    router.navigate({ pathname: '/edit/rule', params });

  const header = (
    <ScreenHeader exit="back">
      {!builtIn && (
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit code rule"
          onPress={() => openEditor({ ruleId: id })}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen presentation="stack" header={header}>
      <EntryTitle name={name} detail={`${rule.citation} · ${builtIn ? 'Built in' : 'Custom'}`} />
      <RuleCard rule={rule} />
      {looseLimitNotice !== null && <Notice tone="warning">{looseLimitNotice}</Notice>}
      <ParagraphGroup title="What it checks" paragraphs={explainRule(rule, units)} />
      <ParagraphGroup title="Where it comes from" paragraphs={[describeRuleSource(rule)]} />
      <Notice tone="warning">{VERIFY_EDITION_NOTICE}</Notice>
      <ListGroup>
        <ListRow
          icon="copy-outline"
          title="Start a custom rule from this"
          onPress={() => openEditor({ sourceId: id })}
        />
        {!builtIn && (
          <DeleteEntryRow recordType="rule" id={id} name={name} consequence={deleteConsequence} />
        )}
      </ListGroup>
      {!builtIn && <UsageSummary recordType="rule" id={id} />}
    </Screen>
  );
}
