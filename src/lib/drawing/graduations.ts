import { MM_PER_INCH, type Units } from '../length/units';

/** Intervals in inches or millimetres; `minor` divides `middle`, which divides `numbered`. */
export interface Graduations {
  numbered: number;
  middle: number;
  minor: number;
}

const IMPERIAL: Graduations[] = [
  { numbered: 1, middle: 1 / 2, minor: 1 / 8 },
  { numbered: 2, middle: 1, minor: 1 / 4 },
  { numbered: 4, middle: 1, minor: 1 / 2 },
  { numbered: 6, middle: 3, minor: 1 },
  { numbered: 12, middle: 6, minor: 1 },
  { numbered: 24, middle: 12, minor: 2 },
  { numbered: 48, middle: 12, minor: 6 },
  { numbered: 96, middle: 48, minor: 12 },
  { numbered: 192, middle: 96, minor: 24 },
  { numbered: 480, middle: 240, minor: 48 },
];

const METRIC: Graduations[] = [
  { numbered: 20, middle: 10, minor: 2 },
  { numbered: 50, middle: 10, minor: 5 },
  { numbered: 100, middle: 50, minor: 10 },
  { numbered: 200, middle: 100, minor: 20 },
  { numbered: 500, middle: 100, minor: 50 },
  { numbered: 1000, middle: 500, minor: 100 },
  { numbered: 2000, middle: 1000, minor: 200 },
  { numbered: 5000, middle: 1000, minor: 500 },
  { numbered: 10_000, middle: 5000, minor: 1000 },
];

const COARSEST: Record<Units, Graduations> = {
  imperial: { numbered: 1200, middle: 600, minor: 120 },
  metric: { numbered: 20_000, middle: 10_000, minor: 2000 },
};

export function getTapeUnitMm(units: Units): number {
  return units === 'metric' ? 1 : MM_PER_INCH;
}

/** Returns the finest graduations whose numbers are at least `minNumberedMm` apart. */
export function selectGraduations(units: Units, minNumberedMm: number): Graduations {
  const candidates = units === 'metric' ? METRIC : IMPERIAL;
  const minNumbered = minNumberedMm / getTapeUnitMm(units);
  return candidates.find(({ numbered }) => numbered >= minNumbered) ?? COARSEST[units];
}
