import {
  readBranding,
  readLogoBase64,
  removeLogo,
  replaceLogo,
  updateBranding,
} from '@/lib/database/branding';
import { createTestStores, LOGO_BASE64 } from '../../support/jobBuilders';

async function createStoresWithLogo() {
  const stores = await createTestStores();
  await replaceLogo(stores.database, stores.files, LOGO_BASE64);
  return stores;
}

test('updating the text keeps the logo', async () => {
  const { database, files } = await createStoresWithLogo();
  const fields = { companyName: 'Sample Railing Co.', licenseLine: '', contactLine: '555-0100' };
  await updateBranding(database, fields);
  const branding = await readBranding(database);
  expect(branding).toMatchObject(fields);
  expect(await readLogoBase64(files, branding)).toBe(LOGO_BASE64);
});

test('replacing the logo leaves one file, under another name', async () => {
  const { database, files } = await createStoresWithLogo();
  const previous = await readBranding(database);
  await replaceLogo(database, files, LOGO_BASE64);
  const { logoPath } = await readBranding(database);
  expect(logoPath).not.toBe(previous.logoPath);
  expect(files.listPaths()).toEqual([logoPath]);
});

test('removing the logo deletes its file', async () => {
  const { database, files } = await createStoresWithLogo();
  await removeLogo(database, files);
  expect((await readBranding(database)).logoPath).toBeNull();
  expect(files.listPaths()).toEqual([]);
});

test('a logo that is not a PNG is refused', async () => {
  const { database, files } = await createTestStores();
  await expect(replaceLogo(database, files, btoa('GIF89a'))).rejects.toThrow('PNG');
  expect(files.listPaths()).toEqual([]);
});
