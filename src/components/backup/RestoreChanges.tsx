import type { RestoreSummary } from '@/lib/backup/types';
import { describeRestoreChanges, type RestoreChange } from '@/lib/messages/describeRestore';

import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const ICONS: Record<RestoreChange['kind'], IconName> = {
  projects: 'book-outline',
  styles: 'shapes-outline',
  rules: 'shield-checkmark-outline',
  branding: 'ribbon-outline',
  settings: 'settings-outline',
};

export function RestoreChanges({ title, summary }: { title: string; summary: RestoreSummary }) {
  const changes = describeRestoreChanges(summary);
  if (changes.length === 0) return null;

  return (
    <ListGroup title={title}>
      {changes.map(({ kind, ...text }) => (
        <ListRow key={kind} accessible icon={ICONS[kind]} {...text} />
      ))}
    </ListGroup>
  );
}
