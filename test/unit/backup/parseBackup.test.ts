import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseBackup, readBackupFile } from '@/lib/backup/parseBackup';
import { describeBackupError } from '@/lib/messages/describeBackupError';

const TEXT = readFileSync(join(__dirname, '../../fixtures/backup-v1.json'), 'utf8');
const INDENTED_TEXT = JSON.stringify(JSON.parse(TEXT), null, 2);
const IN_PROJECT = 'This backup has a problem in project “Back deck”';
const IN_SECTION = `${IN_PROJECT}, section “Front”.`;

function readErrorMessage(text: string) {
  const file = { sizeBytes: text.length, readText: async () => text };
  return readBackupFile(file).catch(describeBackupError);
}

/** The fixture with `value` at a dotted `path`. */
function replaceValue(path: string, value: unknown) {
  const json = JSON.parse(TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], json);
  parent[keys[keys.length - 1]] = value;
  return JSON.stringify(json);
}

test.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['indentation and unescaped accents', INDENTED_TEXT],
  ['CRLF line ends', `${INDENTED_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ['a stored result', replaceValue('projects.0.sections.0.snapshot', { status: 'pass' })],
])('reads the same with %s', (_variant, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});

test('refuses a file over 100 MB without reading it', async () => {
  const file = { sizeBytes: 100_000_001, readText: jest.fn() };
  expect(await readBackupFile(file).catch(describeBackupError)).toContain('over 100 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('No such file')) };
  expect(await readBackupFile(file).catch(describeBackupError)).toContain('could not be read');
});

test('reports a file that is truncated at any offset after the header', async () => {
  for (let length = TEXT.indexOf(','); length < TEXT.length; length += 13) {
    expect(await readErrorMessage(TEXT.slice(0, length))).toContain('cut short');
  }
});

test('reports an empty file', async () => {
  expect(await readErrorMessage('\n')).toContain('is empty');
});

test.each(['%PDF-1.7', 'null', '[]', '{"version":1}'])(
  'reports that %s is not a backup',
  async (text) => {
    expect(await readErrorMessage(text)).toContain('not an Evenrail backup');
  },
);

test('names a newer version before checking its contents', async () => {
  expect(await readErrorMessage('{"format":"evenrail-backup","version":2}')).toContain(
    'newer version',
  );
});

test.each([
  ['projects.0.sections.0.inputs.runLengthMm', -5, `${IN_SECTION} Run must be more than 0.`],
  ['projects.0.sections.0.inputs.runLengthMm', '72', `${IN_SECTION} Run must be a length.`],
  ['projects.0.sections.0.inputs.runLengthMm', 10_000, `${IN_SECTION} Run must be under 10 m`],
  ['projects.0.sections.0.inputs.kind', 'spiral', `${IN_SECTION} Rail type must be`],
  ['projects.0.sections.0.quantity', 1.5, `${IN_SECTION} Quantity must be a whole number`],
  [
    'projects.0.sections.0.baluster.styleId',
    'absent',
    `${IN_SECTION} Its style is not in the file.`,
  ],
  ['projects.0.sections.0.codeRuleId', 'absent', `${IN_SECTION} Its code rule is not in the file.`],
  ['projects.0.sections.1.inputs.slope', { kind: 'angle', angleDeg: 80 }, 'from 20° to 45°'],
  ['projects.0.sections', undefined, `${IN_PROJECT}. Some details are missing or not readable.`],
  ['projects.0.createdAt', 1e15, `${IN_PROJECT}. A date is not readable.`],
  ['projects.0.updatedAt', 1_778_760_000, `${IN_PROJECT}. A date is not readable.`],
  ['projects.0.id', '../settings', `${IN_PROJECT}. An ID is not readable.`],
  ['projects.1.name', '', 'in project number 2. Project name is required.'],
  ['projects.1', null, 'in project number 2. Some details are missing'],
  ['version', '1', 'This backup has a problem. Its version number is not readable.'],
  ['projects', {}, 'This backup has a problem. Some details are missing'],
  ['styles.0.narrowestWidthMm', 99, 'in style “Shop cedar”. Narrowest width cannot be more'],
  ['styles.0.id', 'wood-square-1-1-2', 'in style “Shop cedar”. It is listed twice.'],
  ['rules.0.maxOpeningMm', 0, 'in code rule “County rule”. Maximum opening must be more than 0.'],
  ['settings.precision', 7, 'in the settings. Precision must be 1/8 or 1/16.'],
  ['settings.defaultCodeRuleId', 'absent', 'in the settings. Its code rule is not in the file.'],
  ['branding.logoPngBase64', btoa('<svg/>'), 'in the branding. The logo is not a readable PNG'],
  ['branding.logoPngBase64', 'iVBORw0KGgo"><b>', 'in the branding. The logo is not a readable PNG'],
])('refuses %s = %j', async (path, value, expectedMessage) => {
  expect(await readErrorMessage(replaceValue(path, value))).toContain(expectedMessage);
});

describe('repeated records', () => {
  const [project] = JSON.parse(TEXT).projects;

  test('refuses two projects with one id', async () => {
    const text = replaceValue('projects.1.id', project.id);
    expect(await readErrorMessage(text)).toContain('project “Loft”. It is listed twice.');
  });

  test('refuses one section id in two projects', async () => {
    const text = replaceValue('projects.1.sections.0.id', project.sections[0].id);
    expect(await readErrorMessage(text)).toContain('section “Open stair”. It is listed twice.');
  });

  test('refuses more than 500 sections in a project', async () => {
    const text = replaceValue('projects.0.sections', Array(501).fill(project.sections[0]));
    expect(await readErrorMessage(text)).toContain('up to 500 sections');
  });
});
