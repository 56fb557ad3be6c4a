import { useLocalSearchParams } from 'expo-router';

import { SectionMarking } from '@/components/marking/SectionMarking';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useSection } from '@/hooks/useSection';

export default function SectionMarkingScreen() {
  const { sectionId, index } = useLocalSearchParams<{ sectionId: string; index?: string }>();
  const query = useSection(sectionId);

  return (
    <QueryScreen query={query} recordName="Section" presentation="stack">
      {(section) => <SectionMarking key={section.id} initialSection={section} indexParam={index} />}
    </QueryScreen>
  );
}
