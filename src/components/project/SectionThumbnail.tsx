import { useMemo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { buildElevation } from '@/lib/drawing/buildElevation';
import { RADIUS } from '@/lib/theme/metrics';

import { DrawingView } from '../ui/DrawingView';
import { Icon } from '../ui/Icon';

const TILE = { width: 66, height: 56 };
const DRAWING_WIDTH = 54;

/** `layout` is null for an invalid section. */
export function SectionThumbnail({ layout }: { layout: EvaluatedLayout | null }) {
  const styles = useStyles();
  const format = useSettings();
  const drawing = useMemo(
    () => layout && buildElevation(layout, { width: DRAWING_WIDTH, format, variant: 'thumbnail' }),
    [layout, format],
  );

  return (
    <View style={styles.tile}>
      {drawing ? (
        <DrawingView drawing={drawing} background="card" material={layout?.style?.material} />
      ) : (
        <Icon name="help" size={24} color="cardMutedText" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  tile: {
    ...TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
