import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { fitMarkFontSize } from '@/lib/marking/fitMarkFontSize';
import type { MarkDescription } from '@/lib/messages/types';
import { SPACING } from '@/lib/theme/metrics';

import { LengthText } from '../ui/LengthText';

const MIN_HEIGHT = 60;

/** Sized by the widest of `marks` and the free height, so that it is the same at every step. */
export function MarkFigure({ text, marks }: { text: string; marks: MarkDescription[] }) {
  const { contentWidth } = useContentSize();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  const maxFontSize = useMemo(() => {
    const texts = marks.map((mark) => mark.text);
    return fitMarkFontSize(texts, contentWidth);
  }, [marks, contentWidth]);
  const minHeight = Math.min(MIN_HEIGHT * fontScale, maxFontSize);

  return (
    <View
      onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
      style={[styles.frame, { minHeight, maxHeight: maxFontSize }]}
    >
      <LengthText
        testID="current-mark"
        variant="mark"
        align="center"
        fontSize={Math.min(maxFontSize, height)}
        allowFontScaling={false}
        style={styles.figure}
      >
        {text}
      </LengthText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center' },
  // Out of the flow, so that the font size cannot change the height that it is derived from.
  // The gutters absorb rounding differences, which would otherwise wrap the widest mark.
  figure: { position: 'absolute', left: -SPACING.lg, right: -SPACING.lg },
});
