import * as z from 'zod/mini';
import { balusterSizeShape, narrowestWidthCheck } from './catalogSchemas';
import {
  createIntegerSchema,
  createLengthSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from './fieldSchemas';
import { LIMITS } from './limits';
import { sectionInputsSchema } from './sectionInputsSchema';

const balusterChoiceSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('style'), styleId: idSchema }),
    z.object({ kind: z.literal('custom'), ...balusterSizeShape }).check(narrowestWidthCheck),
  ],
  'A section needs a baluster style or a custom width',
);

/** The fields that the Section Editor adds to the calculator's. */
export const sectionDetailsSchema = z.object({
  label: createRequiredTextSchema('Label', LIMITS.nameLength),
  quantity: createIntegerSchema('Quantity', 1, LIMITS.quantity),
  balusterHeightMm: z.nullable(createLengthSchema('Baluster height')),
  postCount: z.nullable(createIntegerSchema('Post count', 0, LIMITS.postCount)),
  notes: createTextSchema('Notes', LIMITS.notesLength),
});

export const sectionSchema = z.extend(sectionDetailsSchema, {
  inputs: sectionInputsSchema,
  baluster: balusterChoiceSchema,
  codeRuleId: idSchema,
});
