import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/theme/metrics';

export const TILE_SIZE = 40;

/** The square behind the icon or swatch at the start of a row. */
export function Tile({ children }: PropsWithChildren) {
  return <View style={useStyles().tile}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
