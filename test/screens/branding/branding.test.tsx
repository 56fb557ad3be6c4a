import { screen } from '@testing-library/react-native';

import { readBranding, replaceLogo } from '@/lib/database/branding';

import { LOGO_BASE64 } from '../../support/jobBuilders';
import { openStores } from '../../support/openStores';
import { renderApp } from '../../support/renderApp';
import { advanceTime, enterText, pressControl } from '../../support/userActions';

/** An opaque pixel. */
const OTHER_LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==';

async function openBranding(seedStores = async () => {}) {
  const stores = await openStores();
  await seedStores(stores);
  await renderApp({ services: stores.services, initialUrl: '/settings' });
  await pressControl(/^Branding/);
  return stores;
}

const seedLogo = ({ database, files }) => replaceLogo(database, files, LOGO_BASE64);

async function readPreviewHtml() {
  await advanceTime(500);
  return screen.getByLabelText('PDF header preview').props.html;
}

describe('text', () => {
  test('the preview follows what is typed, before it is saved', async () => {
    await openBranding();
    await readPreviewHtml();

    await enterText('Company name', 'Sample Railing Co.');

    expect(await readPreviewHtml()).toContain('Sample Railing Co.');
  });

  test('Save stores all three fields and closes the screen', async () => {
    const { database } = await openBranding();
    await enterText('Company name', 'Sample Railing Co.');
    await enterText('License line', 'License 000000');
    await enterText('Contact details', '555-0100');

    await pressControl('Save branding');

    expect(await readBranding(database)).toMatchObject({
      companyName: 'Sample Railing Co.',
      licenseLine: 'License 000000',
      contactLine: '555-0100',
    });
    expect(screen.queryByLabelText('Company name')).toBeNull();
  });

  test('text over its limit is rejected beside the field', async () => {
    const { database } = await openBranding();
    await enterText('Company name', 'x'.repeat(81));

    await pressControl('Save branding');

    expect(screen.getByText('Company name must be 80 characters or fewer')).toBeOnTheScreen();
    expect((await readBranding(database)).companyName).toBe('');
  });

  test('leaving asks before it discards typed text', async () => {
    await openBranding();
    await enterText('Company name', 'Sample Railing Co.');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Sample Railing Co.');
  });

  test('a full disk shows the save error and keeps the text', async () => {
    const { services } = await openBranding();
    await enterText('Company name', 'Sample Railing Co.');
    const connection = await services.openDatabase();
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

    await pressControl('Save branding');
    expect(screen.getByText('Could not save — free up space')).toBeOnTheScreen();
    await pressControl('OK');

    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Sample Railing Co.');
  });
});

describe('logo', () => {
  test('the preview shows an added logo with the unsaved text', async () => {
    const { services } = await openBranding();
    services.logoPicker.pickLogo.mockResolvedValue({ status: 'picked', pngBase64: LOGO_BASE64 });
    await enterText('Company name', 'Sample Railing Co.');

    await pressControl('Add logo');

    const html = await readPreviewHtml();
    expect(html).toContain(LOGO_BASE64);
    expect(html).toContain('Sample Railing Co.');
  });

  test('a replaced logo leaves one file', async () => {
    const { services, files } = await openBranding(seedLogo);
    services.logoPicker.pickLogo.mockResolvedValue({
      status: 'picked',
      pngBase64: OTHER_LOGO_BASE64,
    });

    await pressControl('Replace logo');

    expect(await Promise.all(files.listPaths().map(files.readBase64))).toEqual([OTHER_LOGO_BASE64]);
  });

  test('a confirmed removal deletes the logo', async () => {
    const { files } = await openBranding(seedLogo);

    await pressControl('Remove logo');
    expect(screen.getByText('Remove your logo?')).toBeOnTheScreen();
    await pressControl('Remove logo');

    expect(await screen.findByRole('button', { name: 'Add logo' })).toBeOnTheScreen();
    expect(files.listPaths()).toEqual([]);
  });

  test('a denied permission offers Settings, and saves the text before it opens', async () => {
    const { services, database } = await openBranding();
    services.logoPicker.pickLogo.mockResolvedValue({ status: 'denied' });
    await enterText('Company name', 'Sample Railing Co.');

    await pressControl('Add logo');
    await pressControl('Open Settings');

    expect(services.logoPicker.openSystemSettings).toHaveBeenCalled();
    expect((await readBranding(database)).companyName).toBe('Sample Railing Co.');
  });

  test('an unreadable image is reported, and the saved logo stays', async () => {
    const { services } = await openBranding(seedLogo);
    services.logoPicker.pickLogo.mockRejectedValue(new Error('Could not decode image'));

    await pressControl('Replace logo');

    expect(screen.getByText(/^That picture could not be read/)).toBeOnTheScreen();
    expect(await readPreviewHtml()).toContain(LOGO_BASE64);
  });

  test('a missing logo file is reported', async () => {
    await openBranding(async (stores) => {
      await seedLogo(stores);
      await stores.files.deleteDirectory('logos');
    });

    expect(screen.getByText(/^Your logo is no longer on this phone/)).toBeOnTheScreen();
  });
});
