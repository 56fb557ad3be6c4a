import type { Backup } from '../../src/lib/backup/backupSchema';
import { parseBackup } from '../../src/lib/backup/parseBackup';
import { serializeBackup } from '../../src/lib/backup/serializeBackup';
import { LIMITS } from '../../src/lib/jobs/limits';
import { createSampleBackup } from '../sampleData/createSampleBackup';

interface Fixture {
  locale: string;
  /** Restored through the app's own backup screen. */
  backupText?: string;
}

const LONG_TEXT =
  'Wraparound porch between the kitchen door and the lakeside stairs, upper level. ';

export const SAMPLE_BACKUP_TEXT = createSampleBackup(12, 8);

function createLongText(length: number): string {
  return ''.padEnd(length, LONG_TEXT).trim();
}

function createLongTextBackup(backup: Backup): Backup {
  const name = createLongText(LIMITS.nameLength);
  const siteAddress = createLongText(LIMITS.addressLength);
  const notes = createLongText(LIMITS.notesLength);
  return {
    ...backup,
    styles: backup.styles.map((style) => ({ ...style, name })),
    rules: backup.rules.map((rule) => ({ ...rule, name, citation: name })),
    projects: backup.projects.map((project) => ({
      ...project,
      name,
      clientName: name,
      siteAddress,
      notes,
      sections: project.sections.map((section) => ({
        ...section,
        label: name,
        notes,
        quantity: LIMITS.quantity,
      })),
    })),
  };
}

/** Each run is shorter than a post, so that no section with a run has a layout. */
function createInvalidRunBackup(backup: Backup): Backup {
  const run = { runLengthMm: 50, runMode: 'centerToCenter' } as const;
  return {
    ...backup,
    projects: backup.projects.map((project) => ({
      ...project,
      sections: project.sections.map((section) =>
        section.inputs.kind === 'treads'
          ? section
          : { ...section, inputs: { ...section.inputs, ...run } },
      ),
    })),
  };
}

function createMetricBackup(backup: Backup): Backup {
  return { ...backup, settings: { ...backup.settings, units: 'metric', paperSize: 'a4' } };
}

function createUnbrandedBackup(backup: Backup): Backup {
  const branding = { companyName: '', licenseLine: '', contactLine: '', logoPngBase64: null };
  return { ...backup, branding };
}

function transformSample(transform: (backup: Backup) => Backup): string {
  return serializeBackup(transform(parseBackup(SAMPLE_BACKUP_TEXT)));
}

const FIXTURES = {
  empty: { locale: 'en-US' },
  sample: { locale: 'en-US', backupText: SAMPLE_BACKUP_TEXT },
  shortJobs: { locale: 'en-US', backupText: createSampleBackup(6, 4) },
  longJob: { locale: 'en-US', backupText: createSampleBackup(1, 12) },
  fullJob: { locale: 'en-US', backupText: createSampleBackup(1, LIMITS.sectionsPerProject) },
  noSections: { locale: 'en-US', backupText: createSampleBackup(1, 0) },
  longText: { locale: 'en-US', backupText: transformSample(createLongTextBackup) },
  invalidRuns: { locale: 'en-US', backupText: transformSample(createInvalidRunBackup) },
  unbranded: { locale: 'en-US', backupText: transformSample(createUnbrandedBackup) },
  metric: { locale: 'en-AU', backupText: transformSample(createMetricBackup) },
} satisfies Record<string, Fixture>;

export type FixtureName = keyof typeof FIXTURES;

export function getFixture(name: FixtureName): Fixture {
  return FIXTURES[name];
}
