import { useRouter } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../ui/Button';

interface ExportButtonProps {
  projectId: string;
  isAbbreviated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ExportButton({ projectId, isAbbreviated = false, style }: ExportButtonProps) {
  const router = useRouter();
  return (
    <Button
      label={isAbbreviated ? 'PDF' : 'Export PDF'}
      accessibilityLabel="Export PDF"
      icon="document-text-outline"
      onPress={() =>
        router.navigate({ pathname: '/projects/[projectId]/export', params: { projectId } })
      }
      style={style}
    />
  );
}
