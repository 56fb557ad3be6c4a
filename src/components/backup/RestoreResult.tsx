import { useRouter } from 'expo-router';
import { View } from 'react-native';

import type { RestoreSummary } from '@/lib/backup/types';
import { describeRestoreResult } from '@/lib/messages/describeRestore';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RestoreChanges } from './RestoreChanges';

export function RestoreResult({ summary }: { summary: RestoreSummary }) {
  const router = useRouter();
  return (
    <Screen
      presentation="stack"
      header={<ScreenHeader exit="back" />}
      footer={<Button label="Open Job Book" onPress={() => router.dismissTo('/job-book')} />}
    >
      {/* The wrapper keeps EmptyState from growing and pushing the list down. */}
      <View>
        <EmptyState
          illustration={<Icon name="checkmark-circle" size={72} color="passText" />}
          title="Backup restored"
          message={describeRestoreResult(summary)}
        />
      </View>
      <RestoreChanges title="What changed" summary={summary} />
    </Screen>
  );
}
