export const RAIL_TYPE_SEGMENTS = [
  { value: 'flat', label: 'Flat' },
  { value: 'rake', label: 'Stair rake' },
] as const;

export const MOUNTING_SEGMENTS = [
  { value: 'rake', label: 'On a bottom rail' },
  { value: 'treads', label: 'On the treads' },
] as const;

export const RUN_AXIS_SEGMENTS = [
  { value: 'slope', label: 'Measured on the slope' },
  { value: 'horizontal', label: 'Measured level' },
] as const;

export const RUN_MODE_SEGMENTS = [
  { value: 'inside', label: 'Inside run' },
  { value: 'centerToCenter', label: 'Center to center' },
] as const;
