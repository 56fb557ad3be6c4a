import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentSize } from '@/hooks/useContentSize';
import { TEXT_VARIANTS } from '@/lib/theme/typography';

import { LengthText } from './LengthText';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  isAccented?: boolean;
  isCentered?: boolean;
  /** Shrinks the value without changing the figure's height. */
  maxFontSize?: number;
}

const LINE_HEIGHT_EM = 1.25;

/** A number over its label, on a result card. */
export const Figure = memo(function Figure({
  label,
  value,
  isAccented = false,
  isCentered = false,
  maxFontSize = Infinity,
}: FigureProps) {
  const { fontSize, maxScale } = TEXT_VARIANTS.figureLarge;
  const fullSize = Math.round(fontSize * Math.min(useContentSize().textScale, maxScale));

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, isCentered && styles.centered]}
    >
      <View style={[styles.value, { minHeight: fullSize * LINE_HEIGHT_EM }]}>
        <LengthText
          color={isAccented ? 'cardAccent' : 'cardText'}
          fontSize={Math.min(fullSize, maxFontSize)}
          allowFontScaling={false}
        >
          {value}
        </LengthText>
      </View>
      <Text variant="label" color="cardMutedText" align={isCentered ? 'center' : undefined}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  centered: { alignItems: 'center' },
  value: { justifyContent: 'flex-end' },
});
