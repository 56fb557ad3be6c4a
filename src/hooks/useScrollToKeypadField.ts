import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { BLOCK_GAP } from '@/lib/theme/metrics';
import { useKeypadStore } from '@/providers/KeypadProvider';

/** Scrolls the keypad's field into view. Keyboard avoidance cannot see a keypad that the app draws. */
export function useScrollToKeypadField() {
  const keypadStore = useKeypadStore();
  const target = useStore(keypadStore, (state) => state.target);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  function scrollToField() {
    const field = keypadStore.getState().target?.getView();
    // A field can be active before the first layout pass, which calls this again.
    if (!field || !contentRef.current || viewport.current.height === 0) return;

    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A field that is taller than the viewport is aligned at its top, where its label and value are.
      const margin = Math.min(BLOCK_GAP, Math.max(0, (viewport.current.height - height) / 2));
      const minOffset = top + height + margin - viewport.current.height;
      const maxOffset = top - margin;
      const offset = Math.min(Math.max(viewport.current.offset, minOffset), maxOffset);
      if (offset === viewport.current.offset) return;
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  const handleTargetChange = useEffectEvent(scrollToField);
  useEffect(() => handleTargetChange(), [target]);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: scrollToField,
    onScroll: (event) => {
      viewport.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout: (event) => {
      viewport.current.height = event.nativeEvent.layout.height;
      scrollToField();
    },
  };

  return { scrollViewRef, contentRef, scrollViewProps };
}
