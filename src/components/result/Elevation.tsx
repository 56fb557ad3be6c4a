import { useMemo } from 'react';

import { useContentSize } from '@/hooks/useContentSize';
import { useSettings } from '@/hooks/useSettings';
import type { EvaluatedLayout } from '@/lib/catalog/types';
import { buildElevation } from '@/lib/drawing/buildElevation';
import { buildIllustration } from '@/lib/drawing/buildIllustration';
import type { SectionInputs } from '@/lib/layout/inputs';
import { describeRun } from '@/lib/messages/describeRun';
import { formatCount } from '@/lib/messages/formatCount';
import { SPACING } from '@/lib/theme/metrics';
import type { DrawingBackground } from '@/lib/theme/types';
import { useTheme } from '@/providers/ThemeProvider';

import { DrawingView } from '../ui/DrawingView';

/** The width inside a padded result card. */
export function useCardContentWidth(): number {
  return useContentSize().contentWidth - 2 * (SPACING.lg + useTheme().outlineWidth);
}

export function Elevation({ layout }: { layout: EvaluatedLayout }) {
  const format = useSettings();
  const width = useCardContentWidth();
  const { typeScale } = useTheme();
  const drawing = useMemo(
    () => buildElevation(layout, { width, format, variant: 'full', textScale: typeScale }),
    [layout, width, format, typeScale],
  );
  const balusters = formatCount(layout.result.balusterCount, 'baluster');

  return (
    <DrawingView
      drawing={drawing}
      background="card"
      material={layout.style?.material}
      accessibilityLabel={`Drawing of ${balusters}, ${describeRun(layout, format)}`}
    />
  );
}

interface RailIllustrationProps {
  kind?: SectionInputs['kind'];
  width: number;
  background?: DrawingBackground;
}

export function RailIllustration({
  kind = 'flat',
  width,
  background = 'surface',
}: RailIllustrationProps) {
  const format = useSettings();
  const drawing = useMemo(() => buildIllustration(kind, { width, format }), [kind, width, format]);
  return <DrawingView drawing={drawing} background={background} />;
}
