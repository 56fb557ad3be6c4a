import * as z from 'zod/mini';
import { MATERIALS, PROFILES } from '../catalog/types';
import type { BalusterSize } from '../layout/inputs';
import { isAtMost } from '../length/tolerance';
import { createLengthSchema, createRequiredTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export const balusterSizeShape = {
  widthMm: createLengthSchema('Width'),
  narrowestWidthMm: createLengthSchema('Narrowest width'),
};

export const narrowestWidthCheck = z.refine<BalusterSize>(
  (size) => isAtMost(size.narrowestWidthMm, size.widthMm),
  { path: ['narrowestWidthMm'], error: 'Narrowest width cannot be more than the width' },
);

export const styleSchema = z
  .object({
    name: createRequiredTextSchema('Style name', LIMITS.nameLength),
    material: z.enum(MATERIALS, 'Material is not one of the choices'),
    profile: z.enum(PROFILES, 'Profile must be square, round or flat'),
    ...balusterSizeShape,
    depthMm: createLengthSchema('Depth'),
    defaultLengthMm: createLengthSchema('Default length'),
  })
  .check(narrowestWidthCheck);

export const ruleSchema = z.object({
  name: createRequiredTextSchema('Rule name', LIMITS.nameLength),
  citation: createRequiredTextSchema('Citation', LIMITS.citationLength),
  appliesTo: z.enum(['flat', 'rake', 'both'], 'Rail type must be flat, stair or both'),
  maxOpeningMm: createLengthSchema('Maximum opening'),
  triangleLimitMm: z.nullable(createLengthSchema('Stair triangle limit')),
  triangleCitation: z.nullable(
    createRequiredTextSchema('Stair triangle citation', LIMITS.citationLength),
  ),
});
