import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { ProjectSummary } from '@/lib/jobs/types';
import { BLOCK_GAP, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProjectCard } from './ProjectCard';

interface SwipeableProjectCardProps {
  project: ProjectSummary;
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

/** Memoized, so that a keystroke in the search field does not render every card again. */
export const SwipeableProjectCard = memo(function SwipeableProjectCard({
  project,
  onSwipeStart,
}: SwipeableProjectCardProps) {
  const styles = useStyles();
  const actions = useProjectActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // FlashList recycles this component, and the next project must not inherit its open state.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwiped.current = false;
  }, [project.id]);

  function handleSwipeStart() {
    isSwiped.current = true;
    onSwipeStart(swipeableRef.current);
  }

  // The card moves with the pointer, so the end of a swipe can also arrive as a press.
  function handlePress() {
    if (!isSwiped.current) actions.openProject(project.id);
  }

  function runAction(action: (project: ProjectSummary) => Promise<void>) {
    swipeableRef.current?.close();
    void action(project);
  }

  // Screen readers use the card's accessibility actions in place of these buttons.
  const renderButtons = () => (
    <View aria-hidden style={styles.buttons}>
      <Touchable
        tabIndex={-1}
        onPress={() => runAction(actions.toggleArchived)}
        style={styles.button}
      >
        <Icon name="archive-outline" size={22} />
        <Text variant="tab">{project.archivedAt === null ? 'Archive' : 'Unarchive'}</Text>
      </Touchable>
      <Touchable
        tabIndex={-1}
        onPress={() => runAction(actions.confirmAndDeleteProject)}
        style={[styles.button, styles.deleteButton]}
      >
        <Icon name="trash-outline" size={22} color="onFail" />
        <Text variant="tab" color="onFail">
          Delete
        </Text>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillClose={() => (isSwiped.current = false)}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      <ProjectCard project={project} actions={actions} onPress={handlePress} />
    </Swipeable>
  );
});

const useStyles = createStylesHook(({ colors, outlineWidth, typeScale }) => ({
  container: { marginBottom: BLOCK_GAP },
  card: { paddingHorizontal: SPACING.lg },
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.lg },
  button: {
    width: 76 * typeScale,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  deleteButton: { backgroundColor: colors.fail },
}));
