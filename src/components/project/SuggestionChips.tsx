import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useContentSize } from '@/hooks/useContentSize';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SuggestionChipsProps {
  suggestions: string[];
  icon: IconName;
  onSelect: (suggestion: string) => void;
}

/** One scrolling line under a field, so that the form stays short above the keyboard. */
export function SuggestionChips({ suggestions, icon, onSelect }: SuggestionChipsProps) {
  const styles = useStyles();
  const { contentWidth } = useContentSize();
  const isTablet = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  if (suggestions.length === 0) return null;

  const chips = suggestions.map((suggestion) => (
    <Touchable
      key={suggestion}
      aria-label={`Use ${suggestion}`}
      onPress={() => onSelect(suggestion)}
      style={[styles.chip, { maxWidth: contentWidth - SPACING.xl }]}
    >
      <Icon name={icon} size={16} color="mutedText" />
      <Text variant="detailStrong" numberOfLines={1} style={styles.label}>
        {suggestion}
      </Text>
    </Touchable>
  ));

  // On a tablet, a scrolling line would be clipped at the column's edge, inside the screen.
  if (isTablet) return <View style={styles.wrappedChips}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, minTouchSize, outlineWidth }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  label: { flexShrink: 1 },
}));
