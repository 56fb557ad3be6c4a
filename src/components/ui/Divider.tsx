import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/providers/ThemeProvider';

export const Divider = memo(function Divider({
  color = 'border',
}: {
  color?: 'border' | 'cardBorder';
}) {
  const { colors, borderWidth } = useTheme();
  return <View style={{ height: borderWidth, backgroundColor: colors[color] }} />;
});
