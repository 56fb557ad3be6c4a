import { useContentSize } from '@/hooks/useContentSize';
import { useSectionLayout } from '@/hooks/useSectionLayout';
import { useSettings } from '@/hooks/useSettings';
import type { SavedSection } from '@/lib/jobs/types';
import { describePassCaveat } from '@/lib/messages/describePassCaveat';
import { formatCount } from '@/lib/messages/formatCount';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { StatusBadge } from '../ui/StatusBadge';

interface SectionCheckRowProps {
  section: SavedSection;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export function SectionCheckRow({ section, isSelected, onToggle }: SectionCheckRowProps) {
  const { isCompact } = useContentSize();
  const { status, balusterCount } = section.snapshot;
  const quantitySuffix = section.quantity > 1 ? ` ×\u00A0${section.quantity}` : '';
  const count = `${formatCount(balusterCount, 'baluster')}${quantitySuffix}`;
  const caveat = describePassCaveat(useSectionLayout(section), useSettings());
  const detail = caveat === null ? count : `${count}\n${caveat}`;

  return (
    <Card isPadded={false}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={section.label}
        detail={status === 'invalid' ? 'Could not be laid out' : detail}
        leading={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? 'text' : 'mutedText'}
          />
        }
        trailing={isCompact && status === 'pass' ? null : <StatusBadge status={status} />}
        onPress={() => onToggle(section.id)}
      />
    </Card>
  );
}
