import { TextInput, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useTextStyle } from '@/hooks/useTextStyle';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 200;

export function SearchField({
  accessibilityLabel,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps) {
  const styles = useStyles();
  const { colors, keyboardAppearance } = useTheme();
  const { textStyle, maxFontSizeMultiplier } = useTextStyle('body', 'text');

  return (
    <View style={styles.box}>
      <Icon name="search" color="mutedText" />
      <TextInput
        aria-label={accessibilityLabel}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.text}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={keyboardAppearance}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[textStyle, styles.input]}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="close-circle" color="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, minTouchSize, outlineWidth }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.field,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minTouchSize + 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
