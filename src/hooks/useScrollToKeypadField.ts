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
    if (!field || !contentRef.current) return;

    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + BLOCK_GAP - viewport.current.height;
      const maxOffset = top - BLOCK_GAP;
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
