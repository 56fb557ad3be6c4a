import * as z from 'zod/mini';
import { ruleSchema, styleSchema } from '../jobs/catalogSchemas';
import { idSchema } from '../jobs/fieldSchemas';
import { LIMITS } from '../jobs/limits';
import { projectSchema } from '../jobs/projectSchema';
import { sectionSchema } from '../jobs/sectionSchema';
import { brandingSchema, logoSchema, settingsSchema } from '../settings/schemas';

export const BACKUP_FORMAT = 'evenrail-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1_000_000;

/** A timestamp in seconds falls below this, and would otherwise be shown as a date in 1970. */
const MIN_TIMESTAMP = Date.UTC(2000, 0, 1);
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
const DATE_MESSAGE = 'A date is not readable';

const timestampSchema = z
  .int(DATE_MESSAGE)
  .check(z.gte(MIN_TIMESTAMP, DATE_MESSAGE), z.lte(MAX_TIMESTAMP, DATE_MESSAGE));

/** Identifies a file of any version, even one whose `version` is damaged. */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.catch(z.int(), 0),
});

const backupSectionSchema = z.extend(sectionSchema, { id: idSchema, updatedAt: timestampSchema });

const backupProjectSchema = z.extend(projectSchema, {
  id: idSchema,
  archivedAt: z.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sections: z
    .array(backupSectionSchema)
    .check(
      z.maxLength(
        LIMITS.sectionsPerProject,
        `A project holds up to ${LIMITS.sectionsPerProject} sections`,
      ),
    ),
});

export const backupSchema = z.extend(headerSchema, {
  version: z.literal(BACKUP_VERSION, 'Its version number is not readable'),
  createdAt: timestampSchema,
  settings: z.extend(settingsSchema, { worksiteDefault: z.nullable(z.boolean()) }),
  branding: z.extend(brandingSchema, { logoPngBase64: z.nullable(logoSchema) }),
  styles: z.array(z.safeExtend(styleSchema, { id: idSchema })),
  rules: z.array(z.extend(ruleSchema, { id: idSchema })),
  projects: z.array(backupProjectSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupProject = z.infer<typeof backupProjectSchema>;
export type BackupSection = z.infer<typeof backupSectionSchema>;
