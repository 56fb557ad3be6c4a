import { type BalusterStyle, type Material, MATERIALS } from './types';

export interface StyleGroup {
  material: Material | 'custom';
  styles: BalusterStyle[];
}

/** Custom styles first, then the built-in ones by material. Empty groups are left out. */
export function groupStyles(styles: BalusterStyle[]): StyleGroup[] {
  return (['custom', ...MATERIALS] as const)
    .map((material) => ({
      material,
      styles: styles.filter((style) => (style.builtIn ? style.material : 'custom') === material),
    }))
    .filter((group) => group.styles.length > 0);
}
