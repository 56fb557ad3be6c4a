import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStylesHook } from '@/hooks/createStylesHook';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/metrics';
import { useKeypadStore } from '@/providers/KeypadProvider';

import { TextButton } from '../ui/TextButton';
import { KeyGrid } from './KeyGrid';

/** The app's own keyboard for lengths. `Screen` mounts it while one of its fields is active. */
export function Keypad({ summary, hasFooter }: { summary: ReactNode; hasFooter: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const closeKeypad = useStore(useKeypadStore(), (state) => state.closeKeypad);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    const removeBlurListener = navigation.addListener('blur', closeKeypad);
    return () => {
      navigation.setOptions({ tabBarStyle: undefined });
      removeBlurListener();
    };
  }, [navigation, closeKeypad]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeKeypad();
      return true;
    });
    return () => subscription.remove();
  }, [closeKeypad]);

  return (
    <View style={[styles.keypad, { paddingBottom: insets.bottom }]}>
      <View style={styles.bar}>
        <View style={[styles.column, styles.barContent]}>
          <View style={styles.summary}>{summary}</View>
          <TextButton label="Done" color="cardAccent" onPress={closeKeypad} />
        </View>
      </View>
      <View style={styles.column}>
        <KeyGrid hasFooter={hasFooter} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  keypad: { backgroundColor: colors.sunken },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderTopWidth: outlineWidth,
    borderBottomWidth: outlineWidth,
  },
  barContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  summary: { flex: 1, paddingVertical: 2 },
}));
