import { ActivityIndicator } from 'react-native';

import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useTheme } from '@/providers/ThemeProvider';

import { ListRow } from '../ui/ListRow';

export function DeleteAllDataRow() {
  const { colors } = useTheme();
  const { requestDeletion, isPending } = useDeleteAllData();

  return (
    <ListRow
      icon="trash-outline"
      title="Delete all data"
      isDestructive
      aria-busy={isPending}
      trailing={isPending ? <ActivityIndicator color={colors.failText} /> : null}
      onPress={requestDeletion}
    />
  );
}
