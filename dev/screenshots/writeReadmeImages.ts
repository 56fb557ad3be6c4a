import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { captureScene, openFixture, type CaptureTarget } from './captureScenes';
import { getScene } from './scenes/allScenes';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');
const OVERVIEW_SCREENS = [
  { sceneName: 'quick-calc-pass', theme: 'light' },
  { sceneName: 'quick-calc-rake', theme: 'light' },
  { sceneName: 'marking-mark', theme: 'worksite' },
  { sceneName: 'project-detail', theme: 'light' },
  { sceneName: 'job-book-list', theme: 'dark' },
] as const;
const PACKET_PAGE_INDEXES = [0, 2, 3];

async function captureScreen(target: CaptureTarget, sceneName: string, theme: Variant['theme']) {
  const page = await openFixture(target, { theme, size: 'phone' }, 'shortJobs');
  const image = await captureScene(page, getScene(sceneName));
  await page.context().close();
  return image;
}

async function capturePacketPages(target: CaptureTarget): Promise<Buffer[]> {
  const appPage = await openFixture(target, { theme: 'light', size: 'phone' }, 'shortJobs');
  await appPage.goto(getScene('export-preview').path);
  const html = await appPage.getByTitle('PDF preview').getAttribute('srcdoc');
  await appPage.context().close();
  if (html === null) throw new Error('The PDF preview has no srcdoc attribute.');

  const page = await target.browser.newPage({ deviceScaleFactor: 2 });
  await page.setContent(html);
  // A sheet's edge falls between pixels, where the preview's dark background would show.
  await page.addStyleTag({ content: 'html, body { background: white !important; }' });
  const images = [];
  for (const index of PACKET_PAGE_INDEXES) {
    images.push(await page.locator('.page').nth(index).screenshot());
  }
  await page.close();
  return images;
}

async function writeImageRow(
  { browser }: CaptureTarget,
  fileName: string,
  images: Buffer[],
  { width, radius }: { width: number; radius: number },
): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; width: max-content; gap: 30px; padding: 30px; background: #CFCAC1; }
      img { width: ${width}px; border-radius: ${radius}px; }
    </style>
    <main>
      ${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}
    </main>`);
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await page.locator('main').screenshot({ path: filePath });
  await page.close();
  console.log(`Wrote ${path.relative('.', filePath)}`);
}

export async function writeReadmeImages(target: CaptureTarget): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const screens = [];
  for (const { sceneName, theme } of OVERVIEW_SCREENS) {
    screens.push(await captureScreen(target, sceneName, theme));
  }
  await writeImageRow(target, 'overview.png', screens, { width: 390, radius: 44 });

  const pages = await capturePacketPages(target);
  await writeImageRow(target, 'packet.png', pages, { width: 670, radius: 6 });
}
