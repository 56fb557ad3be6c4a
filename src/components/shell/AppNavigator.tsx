import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/providers/ThemeProvider';

/** Routes under `edit/` are modals, and those under `marking/` cover the whole screen. */
function getPresentation(routeName: string) {
  if (routeName.startsWith('edit/')) return 'modal';
  return routeName.startsWith('marking/') ? 'fullScreenModal' : 'card';
}

export function AppNavigator() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation: getPresentation(route.name),
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      })}
    />
  );
}
