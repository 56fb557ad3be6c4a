import { useRouter } from 'expo-router';

import { useLastBackup } from '@/hooks/useLastBackup';
import { formatDate } from '@/lib/messages/formatDate';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function BusinessSettings() {
  const router = useRouter();
  const { data: lastBackup, isSuccess } = useLastBackup();
  const backupDetail = lastBackup
    ? `Last file made ${formatDate(new Date(lastBackup.createdAt))}`
    : 'No backup yet';

  return (
    <ListGroup title="Your business">
      <ListRow
        icon="ribbon-outline"
        title="Branding"
        detail="Logo and details on PDF packets"
        onPress={() => router.navigate('/branding')}
      />
      <ListRow
        icon="archive-outline"
        title="Back up and restore"
        detail={isSuccess ? backupDetail : undefined}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon="information-circle-outline"
        title="Disclaimer and privacy"
        onPress={() => router.navigate('/disclaimer')}
      />
    </ListGroup>
  );
}
