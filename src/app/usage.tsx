import { useLocalSearchParams } from 'expo-router';

import { UsageList } from '@/components/catalog/UsageList';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';

const ENTRY_TYPES = {
  style: { recordType: 'style', catalogKey: 'styles', recordName: 'Style' },
  rule: { recordType: 'rule', catalogKey: 'rules', recordName: 'Code rule' },
} as const;

/** The sections that use a custom style or rule. */
export default function UsageScreen() {
  const params = useLocalSearchParams<{ recordType: string; id: string }>();
  const { recordType, catalogKey, recordName } =
    params.recordType === 'rule' ? ENTRY_TYPES.rule : ENTRY_TYPES.style;
  const query = useCatalogEntry(catalogKey, params.id);
  const header = <ScreenHeader exit="back" title={`${recordName} in use`} />;

  return (
    <QueryScreen query={query} recordName={recordName} presentation="stack">
      {({ id, name }) => (
        <Screen presentation="stack" header={header} isScrollable={false}>
          <UsageList recordType={recordType} id={id} name={name} />
        </Screen>
      )}
    </QueryScreen>
  );
}
