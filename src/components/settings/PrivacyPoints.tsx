import { Platform } from 'react-native';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const PHONE_BACKUP_DETAIL = Platform.select({
  ios: 'iCloud and computer backups include your jobs, as they do for other apps. You can leave Evenrail out in your iCloud settings.',
  default:
    'Android’s cloud backup is off for Evenrail, so make your own in Settings. A phone-to-phone transfer may copy your jobs.',
});

/** The user's summary of docs/privacy.md. Change the two together. */
export function PrivacyPoints() {
  return (
    <ListGroup title="Privacy">
      <ListRow
        icon="cloud-offline-outline"
        title="Evenrail never goes online"
        detail="No ads, tracking or crash reports. Your jobs are in the app’s private storage, protected by your phone’s own encryption."
      />
      <ListRow
        icon="share-outline"
        title="You choose what leaves"
        detail="A PDF or backup goes only where you send it. A backup is not encrypted, and holds client names and addresses."
      />
      <ListRow
        icon="phone-portrait-outline"
        title="Your phone’s own backup"
        detail={PHONE_BACKUP_DETAIL}
      />
      <ListRow
        icon="image-outline"
        title="Photos"
        detail="Opened only when you pick a logo, and only that picture is kept."
      />
      <ListRow
        icon="trash-outline"
        title="Deleting your data"
        detail="Delete all data in Settings, or uninstall the app. Copies that you have shared stay where you sent them."
      />
    </ListGroup>
  );
}
