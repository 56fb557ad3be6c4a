import { MM_PER_INCH } from '../length/units';
import type { SectionInputs } from './inputs';

/** Exclusive. */
export const MAX_LENGTH_MM = 10_000;
export const MIN_ANGLE_DEG = 20;
export const MAX_ANGLE_DEG = 45;
export const MAX_BALUSTER_COUNT = 500;
export const MAX_TREAD_COUNT = 50;
export const MAX_OVERALL_LENGTH_MM = 100_000;
export const MAX_BAY_COUNT = 99;

/** The automatic count keeps every opening at least this far below the limit. */
export const SAFETY_MARGIN_MM = 1;
/** A passing opening at most this far below the limit is reported as tight. */
export const TIGHT_MARGIN_MM = MM_PER_INCH / 16;

/** The largest projection that the IRC allows, since a nosing enlarges the stair triangle. */
export const DEFAULT_NOSING_MM = 31.75;

export const MIN_MANUAL_COUNT: Record<SectionInputs['kind'], number> = {
  flat: 0,
  rake: 0,
  treads: 1,
};
