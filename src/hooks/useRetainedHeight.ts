import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Props for a view that may grow but does not shrink while isRetained is true. */
export function useRetainedHeight(isRetained: boolean) {
  const [height, setHeight] = useState(0);
  return {
    minHeight: isRetained ? height : 0,
    onLayout: (event: LayoutChangeEvent) => setHeight(Math.floor(event.nativeEvent.layout.height)),
  };
}
