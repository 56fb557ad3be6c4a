import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { RADIUS } from '@/lib/theme/metrics';
import { useServices } from '@/providers/ServicesProvider';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const KEY_LOOKS = {
  digit: { fill: 'raised', content: 'text', variant: 'key' },
  fraction: { fill: 'fractionKey', content: 'text', variant: 'keySmall' },
  eighth: { fill: 'eighthKey', content: 'text', variant: 'keySmall' },
  unit: { fill: 'eighthKey', content: 'text', variant: 'keyWord' },
  function: { fill: 'functionKey', content: 'text', variant: 'keyWord' },
  next: { fill: 'accent', content: 'onAccent', variant: 'keyWord' },
} as const;

interface KeyProps {
  look: keyof typeof KEY_LOOKS;
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Eight fraction keys share a row, so their text is bounded by the key's width. */
const FRACTION_SIZE_PER_CONTENT_WIDTH = 0.048;

export function Key({ look, label, icon, isDisabled = false, onPress }: KeyProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { contentWidth } = useContentSize();
  const { fill, content, variant } = KEY_LOOKS[look];

  const isFraction = variant === 'keySmall';
  const fractionSize = Math.min(contentWidth * FRACTION_SIZE_PER_CONTENT_WIDTH, 20);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        haptics.playKeyPress();
        onPress();
      }}
      style={[styles.key, { backgroundColor: colors[fill] }]}
    >
      {icon ? (
        <Icon name={icon} size={24} color={content} />
      ) : (
        <Text
          variant={variant}
          color={content}
          allowFontScaling={!isFraction}
          style={isFraction && { fontSize: fractionSize }}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: outlineWidth / 2,
    borderColor: colors.border,
    boxShadow: `0 1px 0 ${colors.shadow}`,
  },
}));
