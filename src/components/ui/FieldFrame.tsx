import type { PropsWithChildren, Ref } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  /** Shown at the end of the label line, such as a character count. */
  labelDetail?: string;
  hint?: string;
  error?: string;
  isFocused: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

const FOCUS_BORDER_WIDTH = 2;

/** The box, label, hint and error that every field shares. */
export function FieldFrame({
  label,
  labelDetail,
  hint,
  error,
  isFocused,
  onPress,
  ref,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const styles = useStyles();
  const hasError = error !== undefined;
  useErrorAnnouncement(error);

  return (
    <View ref={ref} collapsable={false}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.box}>
        <View aria-hidden style={styles.labelRow}>
          <Text variant="label" color="mutedText" style={styles.label}>
            {label}
          </Text>
          {labelDetail !== undefined && (
            <Text variant="label" color="mutedText">
              {labelDetail}
            </Text>
          )}
        </View>
        {children}
        {(isFocused || hasError) && <View style={[styles.ring, hasError && styles.errorRing]} />}
      </Pressable>
      {(error ?? hint) !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="label"
          color={hasError ? 'failText' : 'mutedText'}
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth, outlineWidth }) => ({
  box: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An overlay, so that a thicker border does not move the content.
  ring: {
    position: 'absolute',
    inset: -borderWidth,
    pointerEvents: 'none',
    borderRadius: RADIUS.field,
    borderWidth: FOCUS_BORDER_WIDTH + outlineWidth,
    borderColor: colors.text,
  },
  errorRing: { borderColor: colors.failText },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  message: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
}));
