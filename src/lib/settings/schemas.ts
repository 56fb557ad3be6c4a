import * as z from 'zod/mini';
import { createTextSchema, idSchema } from '../jobs/fieldSchemas';
import { LIMITS } from '../jobs/limits';

/** The first 66 bits of every PNG file. */
const PNG_BASE64_PREFIX = 'iVBORw0KGgo';
const MAX_LOGO_BASE64_LENGTH = Math.ceil((LIMITS.logoMegabytes * 1_000_000) / 3) * 4;
const NOT_PNG_MESSAGE = 'The logo is not a readable PNG image';

export const settingsSchema = z.object({
  units: z.nullable(z.enum(['imperial', 'metric'], 'Units must be imperial or metric')),
  precision: z.nullable(z.literal([8, 16], 'Precision must be 1/8 or 1/16')),
  defaultCodeRuleId: z.nullable(idSchema),
  paperSize: z.nullable(z.enum(['letter', 'a4'], 'Paper size must be Letter or A4')),
});

export const brandingSchema = z.object({
  companyName: createTextSchema('Company name', LIMITS.nameLength),
  licenseLine: createTextSchema('License line', LIMITS.nameLength),
  contactLine: createTextSchema('Contact details', LIMITS.contactLength),
});

export const logoSchema = z
  .base64(NOT_PNG_MESSAGE)
  .check(
    z.startsWith(PNG_BASE64_PREFIX, NOT_PNG_MESSAGE),
    z.maxLength(MAX_LOGO_BASE64_LENGTH, `The logo must be ${LIMITS.logoMegabytes} MB or smaller`),
  );
