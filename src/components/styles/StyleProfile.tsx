import { useSettings } from '@/hooks/useSettings';
import { buildStyleProfile } from '@/lib/drawing/buildProfile';
import type { StyleFields } from '@/lib/jobs/types';
import { describeStyle } from '@/lib/messages/describeStyle';

import { useCardContentWidth } from '../result/Elevation';
import { DrawingView } from '../ui/DrawingView';

/** The side and end views of a baluster, for a result card. */
export function StyleProfile({ style, height }: { style: StyleFields; height: number }) {
  const { units } = useSettings();
  const width = useCardContentWidth();
  return (
    <DrawingView
      drawing={buildStyleProfile(style, { width, height, units })}
      background="card"
      material={style.material}
      accessibilityLabel={`Profile drawing: ${describeStyle(style, units)}`}
    />
  );
}
