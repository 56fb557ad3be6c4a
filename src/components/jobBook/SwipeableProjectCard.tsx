import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useProjectActions } from '@/hooks/useProjectActions';
import type { ProjectSummary } from '@/lib/jobs/types';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

import { ProjectCard } from './ProjectCard';
import { SwipeButtons } from './SwipeButtons';

interface SwipeableProjectCardProps {
  project: ProjectSummary;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

/** Memoized, so that a keystroke in the search field does not render every card again. */
export const SwipeableProjectCard = memo(function SwipeableProjectCard({
  project,
  onSwipeStart,
}: SwipeableProjectCardProps) {
  const actions = useProjectActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // FlashList recycles this component, and the next project must not inherit its open state.
  useEffect(() => {
    if (isSwiped.current) swipeableRef.current?.reset();
    isSwiped.current = false;
  }, [project.id]);

  // Swipeable rebuilds its gestures whenever the identity of one of these changes.
  const handleSwipeStart = useCallback(() => {
    isSwiped.current = true;
    onSwipeStart(swipeableRef.current);
  }, [onSwipeStart]);
  const handleClose = useCallback(() => {
    isSwiped.current = false;
  }, []);

  // The card moves with the pointer, so the end of a swipe can also arrive as a press.
  function handlePress() {
    if (!isSwiped.current) actions.openProject(project.id);
  }

  function runAction(action: (project: ProjectSummary) => Promise<void>) {
    swipeableRef.current?.close();
    void action(project);
  }

  const renderButtons = () => (
    <SwipeButtons
      isArchived={project.archivedAt !== null}
      onToggleArchived={() => runAction(actions.toggleArchived)}
      onDelete={() => runAction(actions.confirmAndDeleteProject)}
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillClose={handleClose}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <ProjectCard project={project} actions={actions} onPress={handlePress} />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: BLOCK_GAP },
  card: { paddingHorizontal: SPACING.lg },
});
