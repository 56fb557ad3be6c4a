import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import type { MarkDescription } from '@/lib/messages/types';
import { getFigureWidthEm } from '@/lib/theme/figureRuns';
import { SPACING } from '@/lib/theme/metrics';
import { TEXT_VARIANTS } from '@/lib/theme/typography';

import { Card } from '../ui/Card';
import { LengthText } from '../ui/LengthText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MarkGridProps {
  marks: Pick<MarkDescription, 'text' | 'detail'>[];
  /** Must keep its identity between renders, or every cell renders again. */
  onPressMark?: (index: number) => void;
}

/** Keeps a mark's number well clear of its length, so that 10 and 51 cannot read as 1051. */
const NUMBER_WIDTH = 24;
const CELL_PADDING = SPACING.md;

/** The marks run down the first column, then down the second. */
export function MarkGrid({ marks, onPressMark }: MarkGridProps) {
  const styles = useStyles();
  const { contentWidth, textScale } = useContentSize();
  const hasDetails = marks.some(({ detail }) => detail !== null);
  const markWidth =
    Math.max(...marks.map(({ text }) => getFigureWidthEm(text))) * TEXT_VARIANTS.figure.fontSize;
  const cellWidth = (NUMBER_WIDTH + markWidth) * textScale + 2 * CELL_PADDING;
  const hasTwoColumns = contentWidth >= 2 * cellWidth && !hasDetails;
  const rowCount = hasTwoColumns ? Math.ceil(marks.length / 2) : marks.length;

  const cells = marks.map(({ text, detail }, index) => (
    <MarkCell
      key={index}
      index={index}
      numberWidth={NUMBER_WIDTH * textScale}
      text={text}
      detail={detail}
      onPress={onPressMark}
    />
  ));

  return (
    <Card isPadded={false} style={styles.grid}>
      <View style={styles.column}>{cells.slice(0, rowCount)}</View>
      {rowCount < marks.length && (
        <View style={[styles.column, styles.secondColumn]}>{cells.slice(rowCount)}</View>
      )}
    </Card>
  );
}

interface MarkCellProps extends Pick<MarkDescription, 'text' | 'detail'> {
  index: number;
  numberWidth: number;
  onPress?: (index: number) => void;
}

const MarkCell = memo(function MarkCell({
  index,
  numberWidth,
  text,
  detail,
  onPress,
}: MarkCellProps) {
  const styles = useStyles();
  const label = `Mark ${index + 1}: ${text}${detail === null ? '' : `, ${detail}`}`;
  const content = (
    <>
      <Text variant="label" color="mutedText" style={{ minWidth: numberWidth }}>
        {index + 1}
      </Text>
      <LengthText>{text}</LengthText>
      {detail !== null && (
        <Text variant="detail" color="mutedText" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress(index)} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.cell}>
      {content}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, borderWidth, minTouchSize }) => ({
  grid: { flexDirection: 'row' },
  // The negative margin hides the last row's border behind the card's.
  column: { flex: 1, marginBottom: -borderWidth },
  secondColumn: { borderLeftWidth: borderWidth, borderColor: colors.border },
  cell: {
    minHeight: minTouchSize + 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: CELL_PADDING,
    borderBottomWidth: borderWidth,
    borderColor: colors.border,
  },
  detail: { flex: 1, paddingRight: 14 },
}));
