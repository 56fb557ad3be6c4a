import { memo, Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTextStyle } from '@/hooks/useTextStyle';
import type { ColorRole } from '@/lib/theme/types';
import { type TextVariant, typesetLengths } from '@/lib/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const { textStyle, maxFontSizeMultiplier } = useTextStyle(variant, color);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, align && { textAlign: align }, style]}
      {...props}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? typesetLengths(child) : child,
      )}
    </NativeText>
  );
});
