import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTextStyle } from '@/hooks/useTextStyle';
import { FIELD_VALUE_HEIGHT } from '@/lib/theme/metrics';
import { MIXED_NUMBER_SPACE } from '@/lib/theme/typography';
import { useKeypadStore } from '@/providers/KeypadProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { FieldFrame } from './FieldFrame';
import { memoizeControl } from './memoizeControl';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shown as a count. Longer text is kept, for validation to refuse, so a paste loses nothing. */
  characterLimit?: number;
  hint?: string;
  error?: string;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** Shown inside a mixed number. It is one character, so that the caret does not move. */
const WIDE_SPACE = '\u2002';

export const TextField = memoizeControl(function TextField({
  label,
  value,
  characterLimit,
  hint,
  error,
  ref,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, keyboardAppearance, typeScale } = useTheme();
  const { textStyle, maxFontSizeMultiplier } = useTextStyle('bodyMedium', 'text');
  const keypadStore = useKeypadStore();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  const isCountShown = characterLimit !== undefined && (isFocused || value.length > characterLimit);

  return (
    <FieldFrame
      label={label}
      labelDetail={isCountShown ? `${value.length} of ${characterLimit}` : undefined}
      hint={hint}
      error={error}
      isFocused={isFocused}
      onPress={() => inputRef.current?.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value.replace(MIXED_NUMBER_SPACE, `$1${WIDE_SPACE}`)}
        onChangeText={(text) => onChangeText?.(text.replaceAll(WIDE_SPACE, ' '))}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.text}
        keyboardAppearance={keyboardAppearance}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[
          textStyle,
          styles.input,
          { minHeight: Math.ceil(FIELD_VALUE_HEIGHT * typeScale) },
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={(event) => {
          keypadStore.getState().closeKeypad();
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 4, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
