import { View } from 'react-native';

import type { BalusterStyle } from '@/lib/catalog/types';
import type { BalusterRowDescription } from '@/lib/messages/describeMaterials';

import { StyleSwatch } from '../catalog/StyleSwatch';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface BalusterOrderRowProps {
  description: BalusterRowDescription;
  /** Null for a custom width. */
  style: BalusterStyle | null;
  hasLength: boolean;
}

export function BalusterOrderRow({ description, style, hasLength }: BalusterOrderRowProps) {
  const { label, value, linearLength, orderCount } = description;
  return (
    <ListRow
      accessible
      title={label}
      detail={hasLength ? `${value} spare · ${linearLength}` : `${value} spare`}
      leading={style && <StyleSwatch style={style} />}
      icon={style ? undefined : 'resize-outline'}
      trailing={
        <View>
          <Text variant="figure" align="right">
            {orderCount}
          </Text>
          <Text variant="tab" color="mutedText" align="right">
            to order
          </Text>
        </View>
      }
    />
  );
}
