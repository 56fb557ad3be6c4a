import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { useTextStyle } from '@/hooks/useTextStyle';
import { splitFigure } from '@/lib/theme/figureRuns';
import { FRACTION_SCALE } from '@/lib/theme/typography';

import { Text, type TextProps } from './Text';

interface LengthTextProps extends Omit<TextProps, 'children'> {
  children: string;
  /** Replaces the variant's size, for a figure that is fitted to its container. */
  fontSize?: number;
}

/** A figure whose fraction or metric unit is set smaller, clear of the whole number. */
export const LengthText = memo(function LengthText({
  children,
  variant = 'figure',
  color = 'text',
  fontSize,
  style,
  ...props
}: LengthTextProps) {
  const variantSize = useTextStyle(variant, color).fontSize;
  const smallStyle = { fontSize: (fontSize ?? variantSize) * FRACTION_SCALE };
  const sizeStyle = fontSize !== undefined && { fontSize };

  return (
    <Text variant={variant} color={color} style={[styles.figure, sizeStyle, style]} {...props}>
      {splitFigure(children).map(({ text, isSmall }, index) =>
        isSmall ? (
          <NativeText key={index} style={smallStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });
