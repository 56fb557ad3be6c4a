export const THEMES = {
  light: { colorScheme: 'light', isWorksite: false },
  dark: { colorScheme: 'dark', isWorksite: false },
  worksite: { colorScheme: 'light', isWorksite: true },
} as const;

/** `insets` are the safe-area insets of a device of that size. */
export const SIZES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
} as const;

export interface Variant {
  theme: keyof typeof THEMES;
  size: keyof typeof SIZES;
}

export function listVariants(): Variant[] {
  const themes = Object.keys(THEMES) as Variant['theme'][];
  const sizes = Object.keys(SIZES) as Variant['size'][];
  return sizes.flatMap((size) => themes.map((theme) => ({ theme, size })));
}
