import type { Material, Profile } from '../catalog/types';
import type { StyleFields } from '../jobs/types';
import type { BalusterSize } from '../layout/inputs';
import { formatExactLength, formatTapeLength } from '../length/formatLength';
import { isBelow } from '../length/tolerance';
import type { Units } from '../length/units';
import type { LabeledValue } from './types';

export const PROFILE_LABELS: Record<Profile, string> = {
  square: 'Square',
  round: 'Round',
  flat: 'Flat',
};

export const MATERIAL_LABELS: Record<Material, string> = {
  wood: 'Wood',
  iron: 'Iron',
  steel: 'Steel',
  aluminum: 'Aluminum',
  composite: 'Composite',
  vinyl: 'Vinyl',
  glass: 'Glass',
};

/** Takes a style or a custom size: `1 1/2" square`, `1 1/4" to 5/8" round`, `1 1/2" wide`. */
export function describeBaluster(
  baluster: BalusterSize & { profile?: Profile },
  units: Units,
): string {
  return `${describeWidth(baluster, units)} ${baluster.profile ?? 'wide'}`;
}

/** `Square · 1 1/2" × 1 1/2" · 36" long`, `Round · 1 1/4" to 5/8" · 36" long`. */
export function describeStyle(style: StyleFields, units: Units): string {
  const width = describeWidth(style, units);
  const hasDepth = style.profile !== 'round' && !isTapered(style);
  const size = hasDepth ? `${width} × ${formatExactLength(style.depthMm, units)}` : width;
  // Two metric sizes share one unit, which shortens a list row.
  const shortSize = size.replace(' mm ', ' ');
  const length = formatTapeLength(style.defaultLengthMm, { units, precision: 16 });
  return `${PROFILE_LABELS[style.profile]} · ${shortSize} · ${length} long`;
}

export function describeStyleFigures(style: StyleFields, units: Units): LabeledValue[] {
  const createFigure = (label: string, lengthMm: number) => ({
    label,
    value: formatExactLength(lengthMm, units),
  });
  return [
    createFigure('Width', style.widthMm),
    ...(isTapered(style) ? [createFigure('Narrowest width', style.narrowestWidthMm)] : []),
    createFigure('Depth', style.depthMm),
    createFigure('Default length', style.defaultLengthMm),
  ];
}

function describeWidth(size: BalusterSize, units: Units): string {
  const width = formatExactLength(size.widthMm, units);
  return isTapered(size) ? `${width} to ${formatExactLength(size.narrowestWidthMm, units)}` : width;
}

function isTapered(size: BalusterSize): boolean {
  return isBelow(size.narrowestWidthMm, size.widthMm);
}
