import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import type { LabeledValue } from '@/lib/messages/types';
import { getFigureWidthEm } from '@/lib/theme/figureRuns';
import { SPACING } from '@/lib/theme/metrics';

import { Figure } from '../ui/Figure';
import { useCardContentWidth } from './Elevation';

interface FigureRowProps {
  /** The count, with or without its step buttons. */
  count: ReactNode;
  figures: LabeledValue[];
}

/** The width of the count between its two step buttons. */
const COUNT_WIDTH = 156;
const FIGURE_GAP = 10;
/** A short figure is as wide as its label. */
const MIN_FIGURE_WIDTH_EM = 2;

/**
 * Long figures shrink to fit, so that typing does not change the row's height. Where one line is
 * too narrow, the count takes a line of its own.
 */
export function FigureRow({ count, figures }: FigureRowProps) {
  const { isCompact, textScale } = useContentSize();
  const lineWidth = useCardContentWidth() - (isCompact ? 0 : COUNT_WIDTH * textScale);
  const totalWidthEm = figures.reduce(
    (sum, { value }) => sum + Math.max(getFigureWidthEm(value), MIN_FIGURE_WIDTH_EM),
    0,
  );
  const maxFontSize = Math.floor((lineWidth - figures.length * FIGURE_GAP) / totalWidthEm);

  return (
    <View style={[styles.row, isCompact && styles.column]}>
      {count}
      <View style={[styles.figures, !isCompact && styles.besideCount]}>
        {figures.map((figure, index) => (
          <Figure key={index} {...figure} maxFontSize={maxFontSize} isCentered />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flexDirection: 'column' },
  figures: { flexDirection: 'row', justifyContent: 'space-around', gap: FIGURE_GAP },
  besideCount: { flex: 1 },
});
