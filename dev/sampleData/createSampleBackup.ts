import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupProject,
} from '../../src/lib/backup/backupSchema';
import { serializeBackup } from '../../src/lib/backup/serializeBackup';
import { createSampleSections, SAMPLE_RULE_ID, SAMPLE_STYLE_ID } from './sampleSections';

const LOGO_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAIAAAACAAQMAAAD58POIAAAABlBMVEX///8fPVxKjWJSAAAAAXRSTlMAQObYZgAAADdJREFUeNpjYBhZ4P8fBNv+/xAXQAGDWuAPgz0D/wHmDwx/4H4ZFRgVGBUYAQKDpwwaNiX/8AEAzBC9IzHbc7gAAAAASUVORK5CYII=';

const BACKUP_TIME = Date.UTC(2026, 9, 30, 16);
const HOUR_MS = 3_600_000;
const PROJECT_INTERVAL_MS = 29 * HOUR_MS;

const NAMES = [
  'Back deck',
  'Front porch',
  'Lake house stairs',
  'Café terrace',
  'Loft guard',
  'Pool deck',
  'Garage landing',
  'Second-floor balcony',
  'Basement stairs',
];
const CLIENTS = ['Sample Client', 'Example Builders', 'Demo Homes', 'Test Property Group'];
const STREETS = ['Example Road', 'Sample Street', 'Demo Lane', 'Test Avenue', 'Model Court'];
const NOTES = ['Cedar top rail. Owner supplies the stain.', '', 'Park on the street side.'];

/** The text of a backup file. The same arguments always give the same text. */
export function createSampleBackup(projectCount: number, sectionCount: number): string {
  return serializeBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: BACKUP_TIME,
    settings: {
      units: 'imperial',
      precision: 16,
      defaultCodeRuleId: null,
      paperSize: 'letter',
      worksiteDefault: false,
    },
    branding: {
      companyName: 'Sample Railing Co.',
      licenseLine: 'License 000000',
      contactLine: '555-0100 · office@example.com',
      logoPngBase64: LOGO_PNG_BASE64,
    },
    styles: [
      {
        id: SAMPLE_STYLE_ID,
        name: 'Shop-turned oak',
        material: 'wood',
        profile: 'round',
        widthMm: 44.45,
        narrowestWidthMm: 25.4,
        depthMm: 44.45,
        defaultLengthMm: 863.6,
      },
    ],
    rules: [
      {
        id: SAMPLE_RULE_ID,
        name: 'Daycare openings',
        citation: 'Sample specification 5.2',
        appliesTo: 'both',
        maxOpeningMm: 88.9,
        triangleLimitMm: null,
        triangleCitation: null,
      },
    ],
    projects: Array.from({ length: projectCount }, (_, index) =>
      createProject(index, sectionCount),
    ),
  });
}

function createProject(index: number, sectionCount: number): BackupProject {
  const id = `sample-project-${index + 1}`;
  const name = selectValue(NAMES, index);
  const clientName = selectValue(CLIENTS, index);
  const clientGroup = Math.floor(index / 20);
  const updatedAt = BACKUP_TIME - index * PROJECT_INTERVAL_MS;
  return {
    id,
    name: index < NAMES.length ? name : `${name}, lot ${index + 1}`,
    clientName: clientGroup === 0 ? clientName : `${clientName} ${clientGroup + 1}`,
    siteAddress: `${14 + ((index * 37) % 900)} ${selectValue(STREETS, index)}`,
    notes: selectValue(NOTES, index),
    archivedAt: index % 10 === 9 ? updatedAt + HOUR_MS : null,
    createdAt: updatedAt - 48 * HOUR_MS,
    updatedAt,
    sections: createSampleSections(index, sectionCount).map((fields, sectionIndex) => ({
      id: `${id}-section-${sectionIndex + 1}`,
      updatedAt,
      ...fields,
    })),
  };
}

function selectValue(values: string[], index: number): string {
  return values[index % values.length] ?? '';
}
