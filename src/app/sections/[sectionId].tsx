import { useLocalSearchParams } from 'expo-router';

import { SectionDetail } from '@/components/section/SectionDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSection } from '@/hooks/useSection';

export default function SectionScreen() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return (
    <QueryScreen query={useSection(sectionId)} recordName="Section" presentation="stack">
      {(section) => <SectionDetail section={section} />}
    </QueryScreen>
  );
}
