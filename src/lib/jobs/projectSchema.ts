import * as z from 'zod/mini';
import { createRequiredTextSchema, createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export const projectSchema = z.object({
  name: createRequiredTextSchema('Project name', LIMITS.nameLength),
  clientName: createTextSchema('Client name', LIMITS.nameLength),
  siteAddress: createTextSchema('Site address', LIMITS.addressLength),
  notes: createTextSchema('Notes', LIMITS.notesLength),
});
