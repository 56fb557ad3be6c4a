import { MM_PER_FOOT, MM_PER_INCH, type Units } from './units';

export interface LengthUnit {
  system: Units;
  sizeMm: number;
  names: string[];
}

function listMetricNames(symbol: string, prefix: string): string[] {
  return [symbol, ...['meter', 'meters', 'metre', 'metres'].map((name) => prefix + name)];
}

export const INCH: LengthUnit = {
  system: 'imperial',
  sizeMm: MM_PER_INCH,
  names: ['"', 'in', 'ins', 'inch', 'inches'],
};
export const FOOT: LengthUnit = {
  system: 'imperial',
  sizeMm: MM_PER_FOOT,
  names: ["'", 'ft', 'foot', 'feet'],
};
export const MILLIMETER: LengthUnit = {
  system: 'metric',
  sizeMm: 1,
  names: listMetricNames('mm', 'milli'),
};

export const LENGTH_UNITS: LengthUnit[] = [
  INCH,
  FOOT,
  MILLIMETER,
  { system: 'metric', sizeMm: 10, names: listMetricNames('cm', 'centi') },
  { system: 'metric', sizeMm: 1000, names: listMetricNames('m', '') },
];
