import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ProjectListData } from '@/hooks/useProjects';
import type { ProjectSummary } from '@/lib/jobs/types';
import { SPACING } from '@/lib/theme/metrics';

import { SwipeableProjectCard } from './SwipeableProjectCard';

interface ProjectListProps {
  data: ProjectListData;
  /** Follows the last card, and stands alone when there is none. */
  footer: ReactElement;
  onEndReached: () => void;
}

/** At the default, a search renders more cards off screen than on it. */
const DRAW_DISTANCE = 100;

export function ProjectList({ data, footer, onEndReached }: ProjectListProps) {
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  const openSwipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    openSwipeableRef.current?.close();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [data.options]);

  const replaceOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  function handleScrollStart() {
    Keyboard.dismiss();
    replaceOpenSwipeable(null);
  }

  return (
    <FlashList
      ref={listRef}
      data={data.projects}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => (
        <SwipeableProjectCard project={item} onSwipeStart={replaceOpenSwipeable} />
      )}
      drawDistance={DRAW_DISTANCE}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      // Otherwise a project that moves to the top is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleScrollStart}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
