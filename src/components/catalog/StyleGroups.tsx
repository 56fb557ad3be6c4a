import type { ReactElement } from 'react';

import { groupStyles } from '@/lib/catalog/groupStyles';
import type { BalusterStyle } from '@/lib/catalog/types';
import { MATERIAL_LABELS } from '@/lib/messages/describeStyle';

import { ListGroup } from '../ui/ListGroup';

interface StyleGroupsProps {
  styles: BalusterStyle[];
  /** Returns a keyed row. */
  renderRow: (style: BalusterStyle) => ReactElement;
}

export function StyleGroups({ styles, renderRow }: StyleGroupsProps) {
  return groupStyles(styles).map((group) => (
    <ListGroup
      key={group.material}
      title={group.material === 'custom' ? 'Custom styles' : MATERIAL_LABELS[group.material]}
    >
      {group.styles.map(renderRow)}
    </ListGroup>
  ));
}
