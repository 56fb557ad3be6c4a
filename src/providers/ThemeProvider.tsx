import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, WORKSITE_THEME } from '@/lib/theme/themes';
import type { Theme } from '@/lib/theme/types';

import { createRequiredContext } from './createRequiredContext';
import { useWorksite } from './WorksiteProvider';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { isWorksiteOn } = useWorksite();
  return (
    <ThemeContext value={isWorksiteOn ? WORKSITE_THEME : systemTheme}>{children}</ThemeContext>
  );
}
