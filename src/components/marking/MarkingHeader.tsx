import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useGoBack } from '@/hooks/useGoBack';
import { SPACING } from '@/lib/theme/metrics';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The title ignores the system text size: a second line at mark 10 would resize the mark. */
export function MarkingHeader({ title, label }: { title: string; label: string }) {
  const styles = useStyles();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <IconButton icon="close" accessibilityLabel="Close" onPress={goBack} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <Text variant="detailMedium" color="mutedText" align="center" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ minTouchSize }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  // The margin balances the close button, so that the text is centered on the screen.
  text: { flex: 1, marginRight: minTouchSize, paddingHorizontal: SPACING.xs },
}));
