import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen presentation="stack" header={<ScreenHeader exit="back" />}>
      <EmptyState
        icon="help"
        title="Nothing here"
        message="That link does not lead anywhere in Evenrail."
      >
        <Button label="Open Quick Calc" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
