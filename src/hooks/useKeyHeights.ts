import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

import { useContentSize } from './useContentSize';

const TALL_KEY_HEIGHT = 50;
/** In a lower window, Worksite Mode's keys and a footer leave no room for the active field. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 620;
const DENSE_KEY_HEIGHT = 46;

export function useKeyHeights(hasFooter: boolean) {
  const { minTouchSize } = useTheme();
  const { isShort } = useContentSize();
  const isDense = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT && hasFooter;
  const minHeight = isDense ? Math.min(minTouchSize, DENSE_KEY_HEIGHT) : minTouchSize;

  return {
    keyHeight: isShort ? minHeight : Math.max(minHeight, TALL_KEY_HEIGHT),
    fractionKeyHeight: minHeight,
  };
}
