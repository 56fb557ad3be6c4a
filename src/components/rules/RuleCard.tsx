import { useSettings } from '@/hooks/useSettings';
import type { CodeRule } from '@/lib/catalog/types';
import { buildSphereTest } from '@/lib/drawing/buildSphereTest';
import { formatLimit } from '@/lib/length/formatLength';
import { describeRuleFigures } from '@/lib/messages/describeRule';

import { FigureCard } from '../catalog/FigureCard';
import { useCardContentWidth } from '../result/Elevation';
import { DrawingView } from '../ui/DrawingView';

export function RuleCard({ rule }: { rule: CodeRule }) {
  const { units } = useSettings();
  const width = useCardContentWidth();
  const limit = formatLimit(rule.maxOpeningMm, units);

  return (
    <FigureCard figures={describeRuleFigures(rule, units)}>
      <DrawingView
        drawing={buildSphereTest(limit, width)}
        background="card"
        accessibilityLabel={`Drawing of a ${limit} ball that cannot pass between two balusters`}
      />
    </FigureCard>
  );
}
