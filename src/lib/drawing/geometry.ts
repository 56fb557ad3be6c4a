export type Point = readonly [x: number, y: number];

/** Maps local coordinates, with y pointing up, to drawing coordinates. */
export type Transform = (x: number, y: number) => Point;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

const HUNDREDTHS = Array.from({ length: 100 }, (_, index) => `${index / 100}`.slice(1));

/** Rounds as roundCoordinate does. Converts only integers to text, which is much faster. */
export function formatCoordinate(value: number): string {
  const hundredths = Math.round(value * 100);
  const magnitude = Math.abs(hundredths);
  return `${hundredths < 0 ? '-' : ''}${Math.floor(magnitude / 100)}${HUNDREDTHS[magnitude % 100]}`;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Local x is horizontal and local y is plumb, measured from a line that climbs at `angleDeg`. */
export function createShear([originX, originY]: Point, angleDeg: number): Transform {
  const gradient = Math.tan(convertToRadians(angleDeg));
  return (x, y) => [originX + x, originY - x * gradient - y];
}

/** Local x runs along a line that climbs at `angleDeg`, and local y is perpendicular to it. */
export function createRotation([originX, originY]: Point, angleDeg: number): Transform {
  const cos = Math.cos(convertToRadians(angleDeg));
  const sin = Math.sin(convertToRadians(angleDeg));
  return (x, y) => [originX + x * cos - y * sin, originY - x * sin - y * cos];
}
