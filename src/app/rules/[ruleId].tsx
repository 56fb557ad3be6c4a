import { useLocalSearchParams } from 'expo-router';

import { RuleDetail } from '@/components/rules/RuleDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';

export default function RuleScreen() {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  const query = useCatalogEntry('rules', ruleId);

  return (
    <QueryScreen query={query} recordName="Code rule" presentation="stack">
      {(rule) => <RuleDetail rule={rule} />}
    </QueryScreen>
  );
}
