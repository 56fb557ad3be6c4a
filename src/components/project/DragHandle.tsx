import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../ui/Icon';

/** Calls `onDragStart` on touch, before the list can start to scroll. */
export function DragHandle({ onDragStart }: { onDragStart: () => void }) {
  const isTouched = useSharedValue(false);

  // A touch can end before the JavaScript thread handles its start. ReorderableList ends a drag
  // only on a later gesture event, so a drag that started then would stay active.
  function startDragIfTouched() {
    if (isTouched.get()) onDragStart();
  }

  const gesture = Gesture.Tap()
    .withTestId('drag-handle')
    .onBegin(() => {
      isTouched.set(true);
      scheduleOnRN(startDragIfTouched);
    })
    .onFinalize(() => {
      isTouched.set(false);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="reorder-three" size={26} color="mutedText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
