import type { Material } from '../../catalog/types';
import type { Palette } from '../../drawing/shapes';

export const COLORS = {
  ink: '#17191C',
  muted: '#5B6068',
  mutedOnInk: '#C3C7CE',
  paper: '#FFFFFF',
  panel: '#F6F4EF',
  border: '#D9D5CB',
  accent: '#FFC629',
  accentTint: '#FFF6DA',
  pass: '#0B6334',
  passTint: '#DFF3E6',
  fail: '#B3160C',
} as const;

/** Each is darker than the failing tint, so that it stands out against it in greyscale. */
const MATERIAL_COLORS: Record<Material, string> = {
  wood: '#C9A062',
  iron: '#24272C',
  steel: '#5F6874',
  aluminum: '#8B939E',
  composite: '#96765A',
  vinyl: '#ABA79B',
  glass: '#7DB2C4',
};

export function getPrintPalette(material: Material): Palette {
  return {
    frame: '#454A53',
    step: '#E6E2D8',
    baluster: MATERIAL_COLORS[material],
    markedBaluster: COLORS.ink,
    pendingBaluster: COLORS.border,
    currentMark: COLORS.ink,
    failingOpening: '#FBCFC9',
    dimension: COLORS.ink,
    tape: COLORS.accent,
    tapeInk: COLORS.ink,
    pointer: COLORS.ink,
  };
}
