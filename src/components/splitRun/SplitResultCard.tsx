import { StyleSheet, View } from 'react-native';

import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import { useRetainedHeight } from '@/hooks/useRetainedHeight';
import { useSettings } from '@/hooks/useSettings';
import type { SplitForm } from '@/hooks/useSplitForm';
import { buildSplitElevation } from '@/lib/drawing/buildSplitElevation';
import type { RunSplit } from '@/lib/layout/splitRun';
import { describeSplit } from '@/lib/messages/describeSplit';
import { getFigureWidthEm } from '@/lib/theme/figureRuns';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { useCardContentWidth } from '../result/Elevation';
import { Card } from '../ui/Card';
import { DrawingView } from '../ui/DrawingView';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { BayCountControls } from './BayCountControls';
import { BayHeadline } from './BayHeadline';
import { BayWarnings } from './BayWarnings';

/** Drawn until there is a result, so that the card keeps its height. */
const ILLUSTRATED_SPLIT: RunSplit = {
  bayCount: 3,
  insideRunMm: 1500,
  postCount: 4,
  postMarksMm: [50, 1650, 3250, 4850],
};
const ILLUSTRATED_ANGLE_DEG = 33;

export function SplitResultCard({ form }: { form: SplitForm }) {
  const { evaluation } = form;
  const bay = form.bayEditor.evaluation;
  const isRake = form.draft.layout.kind === 'rake';
  const format = useSettings();
  const width = useCardContentWidth();
  const { minHeight, onLayout } = useRetainedHeight(useIsKeypadOpen(), form.draft.layout.kind);
  const result = evaluation.state === 'valid' ? evaluation : null;
  const description = result && describeSplit(result, format);
  const drawing = buildSplitElevation(result?.split ?? ILLUSTRATED_SPLIT, {
    width,
    format,
    angleDeg: isRake ? (result?.input.rake?.angleDeg ?? ILLUSTRATED_ANGLE_DEG) : 0,
    hasDimensions: result !== null,
  });

  const figures = [
    { label: 'Bays', value: String(result?.split.bayCount ?? '–') },
    { label: 'Inside run', value: description?.insideRun ?? '–' },
    { label: 'Posts', value: String(result?.split.postCount ?? '–') },
  ];
  const totalWidthEm = figures.reduce((sum, { value }) => sum + getFigureWidthEm(value), 0);
  const maxFontSize = Math.floor((width - figures.length * SPACING.xl) / totalWidthEm);

  return (
    <Card variant="result" onLayout={onLayout} style={[styles.card, { minHeight }]}>
      <BayHeadline form={form} />
      <View style={!result && styles.illustration}>
        <DrawingView
          drawing={drawing}
          background="card"
          accessibilityLabel={description ? `Drawing of ${description.summary}` : undefined}
        />
      </View>
      <View style={styles.figures}>
        {figures.map((figure, index) => (
          <Figure
            key={figure.label}
            {...figure}
            maxFontSize={maxFontSize}
            isAccented={index === 0}
            isCentered
          />
        ))}
      </View>
      {description?.countNotices.map((text) => (
        <Notice key={text} tone="info" isOnCard>
          {text}
        </Notice>
      ))}
      {bay.state === 'valid' && <BayWarnings layout={bay.layout} />}
      <BayCountControls editor={form.bayEditor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: BLOCK_GAP },
  illustration: { opacity: 0.5 },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: SPACING.sm,
  },
});
