import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { name: 'index', label: 'Quick Calc', icon: 'calculator' },
  { name: 'job-book', label: 'Job Book', icon: 'book' },
  { name: 'styles', label: 'Styles', icon: 'shapes' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

/** iOS has no accessibility trait for a tab, and VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const route = state.routes[state.index];
  // Only the keypad sets `tabBarStyle`, and only to hide the bar.
  const isHidden = route !== undefined && Boolean(descriptors[route.key]?.options.tabBarStyle);
  if (isHidden) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = name === route?.name;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={21}
                  color={isSelected ? 'onAccent' : 'mutedText'}
                />
              </View>
              <Text variant="tab" color={isSelected ? 'text' : 'mutedText'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth, outlineWidth }) => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.border, borderTopWidth: borderWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: SPACING.sm, paddingBottom: 6 },
  pill: {
    paddingHorizontal: 17,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: outlineWidth,
    borderColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.accent, borderColor: colors.border },
}));
