import { useRouter } from 'expo-router';

import { Button } from '../ui/Button';

export function ExportButton({ projectId }: { projectId: string }) {
  const router = useRouter();
  const openExport = () =>
    router.navigate({ pathname: '/projects/[projectId]/export', params: { projectId } });
  return <Button label="Export PDF" icon="document-text-outline" onPress={openExport} />;
}
