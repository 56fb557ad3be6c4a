import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/hooks/createStylesHook';
import { BLOCK_GAP, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** A title comes with a close button. */
  title?: string;
  footer?: ReactNode;
  /** Called by the close button, the scrim and Android's back button. Omit it to ignore them. */
  onRequestClose?: () => void;
  /** Called once the sheet has left the screen: iOS presents nothing else before then. */
  onClosed?: () => void;
}

export function Sheet({
  isOpen,
  title,
  footer,
  onRequestClose = () => {},
  onClosed,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The content's bottom padding may overflow without hiding anything.
  const isOverflowing = viewportHeight > 0 && contentHeight - viewportHeight > SPACING.lg;

  // Android's Modal has no onDismiss, and closes synchronously.
  const wasOpen = useRef(false);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) reportClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
      onDismiss={onClosed}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + SPACING.xl }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.sheet,
            { paddingBottom: footer ? insets.bottom + SPACING.lg : insets.bottom },
          ]}
        >
          {title !== undefined && (
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onRequestClose} />
            </View>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && isOverflowing ? <Divider /> : null}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderColor: colors.border,
    borderTopWidth: outlineWidth,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
  content: { gap: BLOCK_GAP, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: BLOCK_GAP, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
