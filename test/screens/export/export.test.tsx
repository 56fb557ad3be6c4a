import { fireEvent, screen } from '@testing-library/react-native';

import { readBranding, replaceLogo, updateBranding } from '@/lib/database/branding';
import { DISCLAIMER } from '@/lib/messages/disclaimer';

import { createFakeServices, createMetricServices } from '../../support/fakeServices';
import { LOGO_BASE64, seedProject } from '../../support/jobBuilders';
import { buildFlatInputs } from '../../support/layoutBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { advanceTime, enterText, pressControl, selectOption } from '../../support/userActions';

const SECTIONS = [{ label: 'House side', notes: 'Crown side out' }, { label: 'Yard side' }];
const LETTER = { widthPt: 612, heightPt: 792 };
const A4 = { widthPt: 595, heightPt: 842 };

async function seedBrandedProject({ name = 'Back deck', sections = SECTIONS, services } = {}) {
  const stores = await openStores(services);
  const { database, files } = stores;
  const { project } = await seedProject(database, { name }, sections);
  await updateBranding(database, {
    companyName: 'Sample Railing Co.',
    licenseLine: '',
    contactLine: '',
  });
  await replaceLogo(database, files, LOGO_BASE64);
  const projectUrl = `/projects/${project.id}`;
  return { ...stores, projectUrl, exportUrl: `${projectUrl}/export` };
}

async function openExport(options) {
  const seeded = await seedBrandedProject(options);
  const { restartApp } = await renderApp({
    services: seeded.services,
    initialUrl: seeded.exportUrl,
  });
  await advanceTime();
  return { ...seeded, restartApp };
}

const listExportPaths = ({ files }) =>
  files.listPaths().filter((path) => path.startsWith('exports/'));

async function sharePacket(services) {
  await pressControl('Share PDF');
  return services.files.readText(listExportPaths(services)[0]);
}

const readPreviewHtml = async () => (await screen.findByLabelText('PDF preview')).props.html;

test('acceptance check 8: two taps from a project share its branded packet', async () => {
  const { services, projectUrl } = await seedBrandedProject();
  await renderApp({ services, initialUrl: projectUrl });

  await pressControl('Export PDF');
  const html = await sharePacket(services);

  expect(services.sharing.shareFile.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:\/\/\/documents\/exports\/Back deck \d{4}-\d\d-\d\d\.pdf$/),
      'pdf',
    ],
  ]);
  expect(html).toContain(`data:image/png;base64,${LOGO_BASE64}`);
  const pages = html.split('<section class="page">').slice(1);
  expect(pages).toEqual([
    expect.stringContaining('Back deck'),
    expect.stringMatching(/House side.*72&quot; inside.*Crown side out/),
    expect.stringMatching(/Yard side.*72&quot; inside/),
    expect.stringContaining('Bill of materials'),
    expect.stringContaining('Cut list'),
  ]);
  for (const page of pages) {
    expect(page).toContain('href="#logo"');
    expect(page).toContain(DISCLAIMER);
  }
});

describe('choices', () => {
  test('the preview shows the HTML that is shared, with its page count', async () => {
    const { services } = await openExport();

    expect(await readPreviewHtml()).toBe(await sharePacket(services));
    expect(screen.getByText('5 pages · Letter · 2 sections')).toBeOnTheScreen();
  });

  test('an unchecked section is left out', async () => {
    await openExport();

    await selectOption('Options');
    await pressControl(/Yard side/, 'checkbox');
    await selectOption('Preview');

    expect(await readPreviewHtml()).not.toContain('Yard side');
    expect(screen.getByText('4 pages · Letter · 1 of 2 sections')).toBeOnTheScreen();
  });

  test.each([
    ['Include notes', 'Crown side out'],
    ['Include branding', 'Sample Railing Co.'],
  ])('turning off "%s" leaves out "%s"', async (switchName, text) => {
    const { services } = await openExport();

    await selectOption('Options');
    await pressControl(switchName, 'switch');

    expect(await sharePacket(services)).not.toContain(text);
  });

  test('nothing can be shared or printed until a section is chosen', async () => {
    await openExport();
    await selectOption('Options');

    await pressControl('Select none');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();

    await pressControl('Select all');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  test('a failing section is flagged above the preview and in the list', async () => {
    await openExport({
      sections: [{ label: 'Gate', inputs: buildFlatInputs({ overrideCount: 5 }) }],
    });

    expect(
      await screen.findByText('1 section fails. This is flagged in the PDF.'),
    ).toBeOnTheScreen();
    await selectOption('Options');
    expect(screen.getByRole('checkbox', { name: /Gate/ })).toHaveTextContent(/FAIL/);
  });

  test("the paper first follows the phone's region", async () => {
    const { services } = await openExport({ services: createMetricServices() });

    await pressControl('Print');

    expect(services.printer.print.mock.calls).toEqual([[await readPreviewHtml(), A4]]);
  });

  test('the chosen paper is remembered after a restart', async () => {
    const { services, restartApp, exportUrl } = await openExport();
    await selectOption('Options');
    await selectOption('A4');

    await restartApp(exportUrl);
    await pressControl('Share PDF');

    expect(services.printer.printToFile).toHaveBeenCalledWith(expect.any(String), A4);
  });

  test('branding edited from the options shows in the preview', async () => {
    await openExport();
    await selectOption('Options');

    await pressControl(/Edit branding/);
    await enterText('Company name', 'Example Ironworks');
    await pressControl('Save branding');
    await selectOption('Preview');

    expect(await readPreviewHtml()).toContain('Example Ironworks');
  });

  test('the preview offers branding until there is some', async () => {
    const { services, database } = await openStores();
    const { project } = await seedProject(database, {}, SECTIONS);
    await renderApp({ services, initialUrl: `/projects/${project.id}/export` });

    await pressControl('Add your logo');
    await enterText('Company name', 'Example Ironworks');
    await pressControl('Save branding');

    expect(await readPreviewHtml()).toContain('Example Ironworks');
    expect(screen.queryByText('Add your logo')).toBeNull();
  });

  test('a project without sections says what to do', async () => {
    await openExport({ sections: [] });

    expect(screen.getByText('Add a section to this project, then export it.')).toBeOnTheScreen();
  });
});

describe('the file', () => {
  test('a second export of the day replaces the first', async () => {
    const { services } = await openExport();
    await pressControl('Share PDF');

    await selectOption('Options');
    await pressControl('Include notes', 'switch');

    expect(await sharePacket(services)).not.toContain('Crown side out');
    expect(listExportPaths(services)).toHaveLength(1);
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });

  test("a slash in the project's name stays out of the path", async () => {
    const { services } = await openExport({ name: '../Deck/stairs' });

    await pressControl('Share PDF');

    expect(listExportPaths(services)).toEqual([
      expect.stringMatching(/^exports\/Deck stairs [^/]+$/),
    ]);
  });

  test('a double tap makes one PDF, and shows progress', async () => {
    const { services } = await openExport();
    services.printer.printToFile.mockReturnValue(new Promise(() => {}));

    const button = screen.getByRole('button', { name: 'Share PDF' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Making the PDF…' })).toBeBusy();
    expect(services.printer.printToFile.mock.calls).toEqual([[expect.any(String), LETTER]]);
  });

  test('a second tap while the share sheet opens does not share again', async () => {
    const { services } = await openExport();
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));

    await pressControl('Share PDF');
    await pressControl('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('failures', () => {
  test('a failure to make the PDF is shown, and the selection is kept', async () => {
    const { services } = await openExport();
    services.printer.printToFile.mockRejectedValueOnce(new Error('Renderer crashed'));
    await selectOption('Options');
    await pressControl(/Yard side/, 'checkbox');

    await pressControl('Share PDF');
    expect(screen.getByText('Could not make the PDF')).toBeOnTheScreen();
    await pressControl('OK');

    expect(await sharePacket(services)).not.toContain('Yard side');
  });

  test('a failure to print is shown', async () => {
    const { services } = await openExport();
    services.printer.print.mockRejectedValue(new Error('No print service'));

    await pressControl('Print');

    expect(screen.getByText('Could not print')).toBeOnTheScreen();
  });

  test('a full disk shows the save error, and shares nothing', async () => {
    const { services } = await openExport();
    jest.spyOn(services.files, 'moveFromUri').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Share PDF');

    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test.each([
    [/^Sharing is not available/, ({ isAvailable }) => isAvailable.mockResolvedValue(false)],
    [/^Sharing did not work/, ({ shareFile }) => shareFile.mockRejectedValue(new Error('Busy'))],
  ])('the file stays saved when the app says %s', async (message, breakSharing) => {
    const { services } = await openExport();
    breakSharing(services.sharing);

    await pressControl('Share PDF');

    expect(screen.getByText('PDF saved, but not shared')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listExportPaths(services)).toHaveLength(1);
  });

  test('a missing logo file leaves out only the logo', async () => {
    const { services, database } = await openExport();
    await services.files.deleteFile((await readBranding(database)).logoPath);

    const html = await sharePacket(services);

    expect(html).toContain('Sample Railing Co.');
    expect(html).not.toContain('data:image');
  });

  test('unreadable fonts do not stop an export', async () => {
    const services = createFakeServices();
    services.readAssetBase64.mockRejectedValue(new Error('Resource not found'));
    await openExport({ services });

    expect(await sharePacket(services)).not.toContain('@font-face');
    expect(services.sharing.shareFile).toHaveBeenCalled();
  });
});
