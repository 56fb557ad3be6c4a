import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { useSettings } from '@/hooks/useSettings';
import { buildElevation } from '@/lib/drawing/buildElevation';
import { buildTapeCloseUp } from '@/lib/drawing/buildTapeCloseUp';
import type { Marking } from '@/lib/messages/describeMarking';
import type { MarkDescription } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';

import { DrawingView } from '../ui/DrawingView';
import { LengthText } from '../ui/LengthText';
import { Text } from '../ui/Text';
import { AdjacentMarks } from './AdjacentMarks';
import { MarkFigure } from './MarkFigure';

interface MarkViewProps {
  marking: Marking;
  mark: MarkDescription;
  index: number;
}

/** Fractions of the window's height. */
const DRAWING_HEIGHT_RATIOS = {
  regular: { elevation: 0.14, tape: 0.135 },
  short: { elevation: 0.1, tape: 0.12 },
};

const MAX_CAPTION_WIDTH = 300;

export function MarkView({ marking, mark, index }: MarkViewProps) {
  const format = useSettings();
  const { contentWidth, textScale, isCompact, isShort } = useContentSize();
  const { height } = useWindowDimensions();
  const { layout, marks, stepMm, caption, treadNotice, stepNotice } = marking;
  const ratios = DRAWING_HEIGHT_RATIOS[isShort ? 'short' : 'regular'];
  // Treads add two lines of text. Where space is limited, the mark takes the elevation's height.
  const hasElevation = layout.result.kind !== 'treads' || (!isShort && !isCompact);

  const elevation = buildElevation(layout, {
    width: contentWidth,
    maxHeight: Math.round(height * ratios.elevation),
    format,
    variant: 'marking',
    currentIndex: index,
  });
  const tape = buildTapeCloseUp(mark.lengthMm, {
    width: contentWidth + 2 * SPACING.lg,
    height: Math.round(height * ratios.tape),
    units: format.units,
    stepMm,
  });

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {hasElevation && <DrawingView drawing={elevation} background="surface" />}
      <View style={styles.reading}>
        <MarkFigure text={mark.text} marks={marks} />
        <Text
          variant={isShort ? 'detailStrong' : 'keyWord'}
          align="center"
          style={[styles.caption, { maxWidth: MAX_CAPTION_WIDTH * textScale }]}
        >
          {caption}
        </Text>
        {mark.detail !== null && (
          <LengthText variant="heading" color="currentMark" align="center">
            {`Baluster: ${mark.detail.toLowerCase()}`}
          </LengthText>
        )}
      </View>
      <View style={styles.tape}>
        <DrawingView drawing={tape} background="surface" />
      </View>
      <AdjacentMarks marks={marks} index={index} />
      {[treadNotice, stepNotice].filter(Boolean).map((notice) => (
        <Text key={notice} variant="label" color="mutedText" align="center">
          {notice}
        </Text>
      ))}
      <View style={styles.spacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  reading: { flexGrow: 6, justifyContent: 'center' },
  caption: { width: '100%', alignSelf: 'center' },
  tape: { marginHorizontal: -SPACING.lg },
  spacer: { flexGrow: 1 },
});
