import { memo } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorRole } from '@/lib/theme/types';
import { useTheme } from '@/providers/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors, typeScale } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={Math.round(size * typeScale)} color={colors[color]} />
  );
});
