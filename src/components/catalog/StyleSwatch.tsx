import { useMemo } from 'react';

import type { BalusterStyle } from '@/lib/catalog/types';
import { buildCrossSection } from '@/lib/drawing/buildProfile';

import { DrawingView } from '../ui/DrawingView';
import { Tile, TILE_SIZE } from '../ui/Tile';

export function StyleSwatch({ style }: { style: BalusterStyle }) {
  const drawing = useMemo(() => buildCrossSection(style, TILE_SIZE), [style]);
  return (
    <Tile>
      <DrawingView drawing={drawing} background="surface" material={style.material} />
    </Tile>
  );
}
