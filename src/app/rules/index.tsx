import { useRouter } from 'expo-router';

import { RuleGroups } from '@/components/rules/RuleGroups';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { VERIFY_EDITION_NOTICE } from '@/lib/messages/describeRuleSource';

export default function RulesScreen() {
  const router = useRouter();
  const openEditor = () => router.navigate('/edit/rule');

  const header = (
    <ScreenHeader exit="back" title="Code rules">
      <IconButton icon="add" accessibilityLabel="New code rule" onPress={openEditor} />
    </ScreenHeader>
  );

  return (
    <Screen presentation="stack" header={header}>
      <Notice tone="warning">{VERIFY_EDITION_NOTICE}</Notice>
      <RuleGroups onCreate={openEditor} />
    </Screen>
  );
}
