import { useMemo } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type KeypadFieldOptions, useKeypadField } from '@/hooks/useKeypadField';
import { FIELD_VALUE_HEIGHT, SPACING } from '@/lib/theme/metrics';

import { FieldFrame } from '../ui/FieldFrame';
import { LengthText } from '../ui/LengthText';
import { memoizeControl } from '../ui/memoizeControl';
import { Text } from '../ui/Text';

export interface KeypadFieldProps extends KeypadFieldOptions {
  label: string;
  /** The implied unit, shown after the text. */
  suffix?: string;
  /** What the empty field means, such as "None". */
  placeholder?: string;
  /** Replaces the placeholder while the field is not active. */
  prompt?: string;
  hint?: string;
  error?: string;
  /** True while the text is the start of a valid entry; its error waits until the field is left. */
  isPartial?: boolean;
}

/** The first digits of a long run are often invalid on their own, so an error waits for a pause. */
const ERROR_DELAY_MS = 700;

/**
 * A number field on the app's keypad. The text is drawn, to set fractions smaller, over a real
 * input that takes paste, a hardware keyboard and screen readers.
 */
export const KeypadField = memoizeControl(function KeypadField({
  label,
  suffix = '',
  placeholder = '',
  prompt = placeholder,
  hint,
  error,
  isPartial = false,
  ...options
}: KeypadFieldProps) {
  const styles = useStyles();
  const { text } = options;
  const { isActive, isSelected, frameRef, inputRef, activateField, activateNextField, changeText } =
    useKeypadField(options);

  const isTyping = useDebouncedValue(text, ERROR_DELAY_MS) !== text;
  const shownError = isActive && (isPartial || isTyping) ? undefined : error;
  const selection = useMemo(
    () => (isSelected ? { start: 0, end: text.length } : undefined),
    [isSelected, text],
  );

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      error={shownError}
      isFocused={isActive}
      onPress={activateField}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={shownError ?? hint}
        value={text}
        selection={selection}
        onChangeText={changeText}
        onFocus={activateField}
        onSubmitEditing={activateNextField}
        submitBehavior="submit"
        showSoftInputOnFocus={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        style={styles.input}
      />
      <View aria-hidden style={styles.display}>
        {text !== '' && (
          <LengthText style={[styles.text, isSelected && styles.selectedText]}>
            {text + suffix}
          </LengthText>
        )}
        {isActive && (text === '' || !isSelected) && <View style={styles.caret} />}
        {text === '' && (
          <Text color="placeholder" style={styles.text}>
            {isActive ? placeholder : prompt}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
});

const useStyles = createStylesHook(({ colors, typeScale }) => ({
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.surface },
  display: {
    minHeight: Math.ceil(FIELD_VALUE_HEIGHT * typeScale),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  selectedText: { backgroundColor: colors.selection, borderRadius: SPACING.xs },
  caret: { width: 2, height: 26 * typeScale, backgroundColor: colors.text },
}));
