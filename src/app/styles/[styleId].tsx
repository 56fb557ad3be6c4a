import { useLocalSearchParams } from 'expo-router';

import { StyleDetail } from '@/components/styles/StyleDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useCatalogEntry } from '@/hooks/useCatalogEntry';

export default function StyleScreen() {
  const { styleId } = useLocalSearchParams<{ styleId: string }>();
  const query = useCatalogEntry('styles', styleId);

  return (
    <QueryScreen query={query} recordName="Style" presentation="stack">
      {(style) => <StyleDetail style={style} />}
    </QueryScreen>
  );
}
