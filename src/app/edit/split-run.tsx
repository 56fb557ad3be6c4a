import { useLocalSearchParams } from 'expo-router';

import { NewSectionGate } from '@/components/section/NewSectionGate';
import { SplitRunEditor } from '@/components/splitRun/SplitRunEditor';

export default function SplitRunScreen() {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return (
    <NewSectionGate projectId={projectId}>{(data) => <SplitRunEditor {...data} />}</NewSectionGate>
  );
}
