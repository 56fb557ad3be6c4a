import { useLocalSearchParams } from 'expo-router';

import { EmptyExport } from '@/components/export/EmptyExport';
import { PacketExport } from '@/components/export/PacketExport';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useProjectWithSections } from '@/hooks/useProjectWithSections';

export default function ExportScreen() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const query = useProjectWithSections(projectId);

  return (
    <QueryScreen query={query} recordName="Project" presentation="stack">
      {(data) => (data.sections.length > 0 ? <PacketExport {...data} /> : <EmptyExport />)}
    </QueryScreen>
  );
}
