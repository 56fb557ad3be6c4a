import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useDialogStore } from '@/providers/DialogProvider';

import { Text } from './Text';

/** Renders the toast of `useDialogs` at the bottom of its parent, without taking touches. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useStore(useDialogStore(), (state) => state.toast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={styles.container}>
      <View style={styles.toast}>
        <Text variant="bodyStrong" color="background" align="center" numberOfLines={2}>
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
