import { createStylesHook } from '@/hooks/createStylesHook';
import type { ColorRole } from '@/lib/theme/types';

/** `primary` is the one main action of a screen; `card` sits on the result card. */
export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'card';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'onFail',
  card: 'cardText',
};

export const useButtonVariantStyles = createStylesHook(({ colors, borderWidth, outlineWidth }) => {
  const outline = { borderColor: colors.border, borderWidth: outlineWidth };
  return {
    primary: { ...outline, backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface, borderColor: colors.buttonBorder, borderWidth },
    destructive: { ...outline, backgroundColor: colors.fail },
    card: { ...outline, backgroundColor: colors.cardControl },
  };
});
