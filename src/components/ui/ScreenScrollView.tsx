import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import { useScrollToKeypadField } from '@/hooks/useScrollToKeypadField';
import { BLOCK_GAP, SPACING } from '@/lib/theme/metrics';

/** Keeps the focused field above the system keyboard and above the app's keypad. */
export function ScreenScrollView({
  footerHeight,
  children,
}: PropsWithChildren<{ footerHeight: number }>) {
  const { scrollViewRef, contentRef, scrollViewProps } = useScrollToKeypadField();
  const isKeypadOpen = useIsKeypadOpen();

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      enabled={!isKeypadOpen}
      bottomOffset={footerHeight + SPACING.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: BLOCK_GAP,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
