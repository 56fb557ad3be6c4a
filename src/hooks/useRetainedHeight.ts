import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Props for a view that may grow but does not shrink while isRetained, until resetKey changes. */
export function useRetainedHeight(isRetained: boolean, resetKey: string) {
  const [measured, setMeasured] = useState({ resetKey, height: 0 });
  return {
    minHeight: isRetained && measured.resetKey === resetKey ? measured.height : 0,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setMeasured({ resetKey, height: Math.floor(nativeEvent.layout.height) }),
  };
}
