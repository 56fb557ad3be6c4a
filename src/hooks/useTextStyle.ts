import { StyleSheet, type TextStyle } from 'react-native';

import type { ColorRole, Theme } from '@/lib/theme/types';
import { TEXT_VARIANTS, type TextVariant } from '@/lib/theme/typography';
import { useTheme } from '@/providers/ThemeProvider';

interface ResolvedTextStyle {
  textStyle: TextStyle;
  fontSize: number;
  maxFontSizeMultiplier: number;
}

const cachesByTheme = new Map<Theme, Map<string, ResolvedTextStyle>>();

function resolveTextStyle(theme: Theme, variant: TextVariant, color: ColorRole): ResolvedTextStyle {
  const metrics = TEXT_VARIANTS[variant];
  const fontSize = Math.round(metrics.fontSize * theme.typeScale);
  const { textStyle } = StyleSheet.create({
    textStyle: {
      color: theme.colors[color],
      fontFamily: metrics.fontFamily,
      fontSize,
      lineHeight:
        metrics.lineHeight === null ? undefined : Math.round(metrics.lineHeight * theme.typeScale),
      includeFontPadding: false,
    },
  });
  return { textStyle, fontSize, maxFontSizeMultiplier: metrics.maxScale / theme.typeScale };
}

function getTextStyle(theme: Theme, variant: TextVariant, color: ColorRole): ResolvedTextStyle {
  const cache = cachesByTheme.get(theme) ?? new Map<string, ResolvedTextStyle>();
  const key = `${variant} ${color}`;
  const style = cache.get(key) ?? resolveTextStyle(theme, variant, color);
  cachesByTheme.set(theme, cache.set(key, style));
  return style;
}

export function useTextStyle(variant: TextVariant, color: ColorRole): ResolvedTextStyle {
  return getTextStyle(useTheme(), variant, color);
}
