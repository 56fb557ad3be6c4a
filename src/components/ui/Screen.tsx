import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { useIsKeypadOpen } from '@/hooks/useIsKeypadOpen';
import { BLOCK_GAP, MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/metrics';
import { KeypadProvider } from '@/providers/KeypadProvider';

import { Keypad } from '../keypad/Keypad';
import { DialogHost } from './DialogHost';
import { ScreenScrollView } from './ScreenScrollView';
import { ToastHost } from './ToastHost';

export type ScreenPresentation = 'tab' | 'stack' | 'modal';

interface ScreenProps {
  /** How the navigator shows the screen, which decides the safe-area insets. */
  presentation: ScreenPresentation;
  header: ReactNode;
  /** The main buttons. They stay visible above the keyboard and the keypad. */
  footer?: ReactNode;
  /** Shown in the bar above the keypad. */
  keypadSummary?: ReactNode;
  /** The name of the keypad field that is active when the screen opens. */
  initialField?: string;
  /** False when the children scroll themselves; they then get no gutters either. */
  isScrollable?: boolean;
}

export function Screen(props: PropsWithChildren<ScreenProps>) {
  return (
    <KeypadProvider initialName={props.initialField}>
      <ScreenLayout {...props} />
    </KeypadProvider>
  );
}

function ScreenLayout({
  presentation,
  header,
  footer,
  keypadSummary,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeypadOpen = useIsKeypadOpen();
  const isDense = useContentSize().isShort && isKeypadOpen;
  const [footerHeight, setFooterHeight] = useState(0);

  // An iOS modal is a sheet that starts below the status bar; the tab bar covers the bottom inset.
  const topInset = presentation === 'modal' && Platform.OS === 'ios' ? SPACING.sm : insets.top;
  const bottomInset = presentation === 'tab' || isKeypadOpen ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: topInset, paddingBottom: bottomInset }]}>
      <View style={styles.column}>
        {!isDense && header}
        <View style={styles.body}>
          {isScrollable ? (
            <ScreenScrollView footerHeight={footerHeight}>{children}</ScreenScrollView>
          ) : (
            children
          )}
          {isFocused && <ToastHost />}
        </View>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              style={[styles.footer, isDense && styles.denseFooter]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
      {isKeypadOpen && <Keypad summary={keypadSummary} hasFooter={Boolean(footer)} />}
      {isFocused && <DialogHost />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    gap: BLOCK_GAP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: BLOCK_GAP,
    backgroundColor: colors.background,
  },
  denseFooter: { paddingVertical: SPACING.xs },
}));
