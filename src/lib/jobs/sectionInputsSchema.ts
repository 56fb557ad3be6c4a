import * as z from 'zod/mini';
import {
  MAX_ANGLE_DEG,
  MAX_BALUSTER_COUNT,
  MAX_TREAD_COUNT,
  MIN_ANGLE_DEG,
} from '../layout/limits';
import {
  createIntegerSchema,
  createLengthSchema,
  createNonNegativeLengthSchema,
} from './fieldSchemas';

const ANGLE_MESSAGE = `Stair angle must be from ${MIN_ANGLE_DEG}° to ${MAX_ANGLE_DEG}°`;

const commonShape = {
  postWidthMm: createLengthSchema('Post width'),
  overrideCount: z.nullable(createIntegerSchema('Baluster count', 0, MAX_BALUSTER_COUNT)),
  markReference: z.enum(['center', 'nearEdge', 'farEdge'], 'Marks must be to a center or an edge'),
};

const runShape = {
  ...commonShape,
  runLengthMm: createLengthSchema('Run'),
  runMode: z.enum(['inside', 'centerToCenter'], 'Run must be inside or center to center'),
  fixedOnCenterMm: z.nullable(createLengthSchema('On-center spacing')),
  bracketAllowanceMm: createNonNegativeLengthSchema('Bracket allowance'),
};

const stepsShape = {
  riseMm: createLengthSchema('Rise'),
  treadMm: createLengthSchema('Tread'),
  nosingMm: createNonNegativeLengthSchema('Nosing'),
};

const slopeSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({
      kind: z.literal('steps'),
      ...stepsShape,
      railClearanceMm: z.nullable(createNonNegativeLengthSchema('Bottom rail clearance')),
    }),
    z.object({
      kind: z.literal('angle'),
      angleDeg: z
        .number(ANGLE_MESSAGE)
        .check(z.gte(MIN_ANGLE_DEG, ANGLE_MESSAGE), z.lte(MAX_ANGLE_DEG, ANGLE_MESSAGE)),
    }),
  ],
  'A stair needs a rise and tread, or an angle',
);

/** Checks each value alone. Whether the values make a layout is for `evaluateSpec` to decide. */
export const sectionInputsSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('flat'), ...runShape }),
    z.object({
      kind: z.literal('rake'),
      ...runShape,
      runAxis: z.enum(['slope', 'horizontal'], 'Run must be measured on the slope or level'),
      slope: slopeSchema,
    }),
    z.object({
      kind: z.literal('treads'),
      ...commonShape,
      ...stepsShape,
      treadCount: createIntegerSchema('Number of treads', 1, MAX_TREAD_COUNT),
    }),
  ],
  'Rail type must be flat, stair rake or on the treads',
);
