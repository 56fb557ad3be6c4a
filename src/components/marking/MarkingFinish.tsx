import { ScrollView, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { useSettings } from '@/hooks/useSettings';
import { buildElevation } from '@/lib/drawing/buildElevation';
import type { Marking } from '@/lib/messages/describeMarking';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { DrawingView } from '../ui/DrawingView';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

interface MarkingFinishProps {
  marking: Marking;
  onBack: () => void;
}

export function MarkingFinish({ marking, onBack }: MarkingFinishProps) {
  const styles = useStyles();
  const format = useSettings();
  const { contentWidth, textScale, isShort } = useContentSize();
  const elevation = buildElevation(marking.layout, {
    width: contentWidth,
    format,
    variant: 'marking',
    currentIndex: marking.marks.length,
  });
  const hasCheckmark = !isShort || textScale <= 1;
  // Yellow, since green would read as a PASS on a failing layout.
  const checkmark = (
    <View style={[styles.checkmark, { width: isShort ? 64 : 112 }]}>
      <Icon name="checkmark" size={isShort ? 28 : 56} color="onAccent" />
    </View>
  );

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {!isShort && <DrawingView drawing={elevation} background="surface" />}
      <EmptyState
        illustration={hasCheckmark && checkmark}
        title={marking.finishTitle}
        message={marking.finishMessage}
      >
        <TextButton icon="arrow-undo-outline" label="Back to the last mark" onPress={onBack} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  checkmark: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.accent,
  },
}));
