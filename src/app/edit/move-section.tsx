import { useLocalSearchParams } from 'expo-router';

import { MoveSection } from '@/components/section/MoveSection';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSection } from '@/hooks/useSection';

export default function MoveSectionScreen() {
  const { sectionId = '' } = useLocalSearchParams<{ sectionId?: string }>();
  return (
    <QueryScreen query={useSection(sectionId)} recordName="Section" presentation="modal">
      {(section) => <MoveSection section={section} />}
    </QueryScreen>
  );
}
