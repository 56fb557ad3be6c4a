import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

const MAX_TEXT_SCALE = 2;
const COMPACT_WIDTH = 300;
const SHORT_HEIGHT = 700;

interface ContentSize {
  /** Width of the content column, inside the gutters. */
  contentWidth: number;
  /** The theme's type scale multiplied by the system text size. */
  textScale: number;
  /** True when a narrow phone or large text leaves no room for side-by-side text. */
  isCompact: boolean;
  isShort: boolean;
}

export function useContentSize(): ContentSize {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(useTheme().typeScale * fontScale, MAX_TEXT_SCALE);
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  return {
    contentWidth,
    textScale,
    isCompact: contentWidth / textScale < COMPACT_WIDTH,
    isShort: height < SHORT_HEIGHT,
  };
}
